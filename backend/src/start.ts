import { SECOND } from '@duovink/core';
import { accountRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import { clientRoutes } from './clients/routes';
import type { Context, Dependencies } from './context';
import { openPool, PLAN_ONCE } from './database/database';
import { rootCause } from './database/errors';
import { migrateDatabase } from './database/migrate';
import { startHousekeeping } from './housekeeping';
import { createHttpApp } from './http/app';
import type { Handlers } from './http/handlers';
import { createMetrics, registerHealth } from './http/health';
import { importRoutes } from './import/routes';
import type { Jobs } from './jobs/jobs';
import { startLoop, type Loop } from './loop';
import { meRoutes } from './me/routes';
import { OperatorError } from './operator-error';
import { oversightRoutes } from './oversight/routes';
import { photoRoutes } from './photos/routes';
import { openGateway, type Heartbeat } from './push/gateway';
import { startListener } from './push/listener';
import { Presence } from './push/presence';
import { startOutbox } from './record/outbox';
import { requestRoutes } from './requests/routes';
import { startTimers } from './requests/timers';
import { teamRoutes } from './teams/routes';

export interface BackendOptions extends Dependencies {
  /** The web build to serve, if there is one. */
  webFolder?: string;
  jobs: Jobs;
  heartbeat?: Heartbeat;
}

export interface Backend {
  url: string;
  context: Context;
  stop(): Promise<void>;
}

const CALLS_GET_TO_FINISH_MS = 10 * SECOND;

/** Starts one replica. Production, development and the tests all come through here. */
export async function startBackend({
  webFolder,
  jobs,
  heartbeat,
  ...dependencies
}: BackendOptions): Promise<Backend> {
  const { settings, log, clock } = dependencies;
  const { DATABASE_URL, HOST, PORT } = settings;
  await migrateDatabase(DATABASE_URL);

  const context: Context = {
    ...dependencies,
    db: openPool(DATABASE_URL, log, { planning: PLAN_ONCE, max: 10, query_timeout: 30 * SECOND }),
  };
  // Connections of their own, so that a flood of calls cannot make a timer wait.
  const punctual: Context = {
    ...dependencies,
    db: openPool(DATABASE_URL, log, { planning: PLAN_ONCE, max: 2, query_timeout: 5 * SECOND }),
  };
  await clock.follow?.(punctual.db);

  const presence = new Presence(context, () => pulse.wake());
  await presence.sync(punctual.db);
  const pulse: Loop = startLoop('heartbeat', log, async () => {
    await presence.sync(punctual.db);
    await clock.follow?.(punctual.db);
    return SECOND;
  });
  const metrics = createMetrics(context.db);
  const listener = await startListener(DATABASE_URL, log, presence);
  const outbox = startOutbox(context);
  const vital = [pulse, listener, outbox, startTimers(punctual, metrics.timerFired)];
  const housekeeping = startHousekeeping(context);

  const handlers: Handlers = {
    ...authRoutes(context),
    ...meRoutes(context),
    ...teamRoutes(context),
    ...clientRoutes(context),
    ...requestRoutes(context, outbox.wake),
    ...photoRoutes(context),
    ...accountRoutes(context),
    ...importRoutes(context, jobs),
    ...oversightRoutes(context, jobs),
  };
  const app = await createHttpApp(context, handlers, webFolder);
  registerHealth(app, context.db, vital, metrics);
  const closeGateway = openGateway(context, app.server, presence, heartbeat);

  async function stop(): Promise<void> {
    closeGateway();
    const impatience = setTimeout(() => app.server.closeAllConnections(), CALLS_GET_TO_FINISH_MS);
    await app.close();
    clearTimeout(impatience);
    await Promise.all([...vital, housekeeping].map((loop) => loop.stop()));
    await presence
      .retire()
      .catch((err: unknown) =>
        log.warn({ err }, 'the other replicas must find out by themselves that this one left')
      );
    await Promise.all([context.db.$client.end(), punctual.db.$client.end()]);
  }

  try {
    return { url: await app.listen({ host: HOST, port: PORT }), context, stop };
  } catch (error) {
    await stop();
    throw new OperatorError(
      `Cannot listen on ${HOST}:${PORT} (${rootCause(error).code}). Set HOST and PORT to a free address.`
    );
  }
}
