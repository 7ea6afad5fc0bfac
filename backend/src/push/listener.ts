import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions } from '../database/database';
import { startLoop, type Loop } from '../loop';
import { CHANNEL, type Notice } from './notices';

export interface Receiver {
  receive(notice: Notice): void;
  /** Notices are lost while nobody listens, so this runs after each reconnect. */
  catchUp(): Promise<void>;
}

const PROBE_EVERY_MS = 2000;

/** Resolves once it listens. */
export async function startListener(url: string, log: Logger, receiver: Receiver): Promise<Loop> {
  let client: pg.Client | undefined;
  let loop: Loop | undefined = undefined;

  async function listen(): Promise<void> {
    client = new pg.Client({
      ...connectionOptions(url),
      application_name: 'duovink listener',
      query_timeout: PROBE_EVERY_MS,
    });
    client.on('error', () => loop?.wake());
    client.on('notification', ({ payload = '' }) => {
      try {
        for (const notice of JSON.parse(payload) as Notice[]) receiver.receive(notice);
      } catch (err) {
        log.error({ err }, 'a notice could not be delivered');
      }
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    await receiver.catchUp();
  }

  await listen();
  const probing = startLoop('listener', log, async () => {
    try {
      // A connection that died silently would otherwise look like a quiet night.
      await (client ? client.query('select 1') : listen());
      return PROBE_EVERY_MS;
    } catch (error) {
      void client?.end();
      client = undefined;
      throw error;
    }
  });
  loop = probing;
  return { ...probing, stop: () => probing.stop().then(() => client?.end()) };
}
