import { SECOND, type Client } from '@duovink/core';
import type { Context } from '../context';
import { startLoop, type Loop } from '../loop';
import { RecordError } from './care-record';
import { administrationEntry, checkEntry } from './entries';
import {
  finishEntry,
  leaseDueEntries,
  loadEntrySource,
  markVerified,
  renewLease,
  retryLater,
  type Lease,
} from './repository';

const RETRY_AFTER_MS = [2 * SECOND, 4 * SECOND, 8 * SECOND];
const LONGEST_RETRY_AFTER_MS = 60 * SECOND;
const CALL_MS = 10 * SECOND;
const RECHECK_MS = 2 * SECOND;
const MOST_AT_ONCE = 32;
const LOOK_EVERY_MS = 250;

/** A corrected record id or birth date is followed. With both changed it may be someone else. */
function addressee(copy: Client, current: Client): Client {
  return current.recordId === copy.recordId || current.birthDate === copy.birthDate
    ? current
    : copy;
}

async function write({ db, careRecord, settings }: Context, lease: Lease): Promise<void> {
  const { requestId, kind } = lease;
  const { request, client: current } = await loadEntrySource(db, requestId);
  const client = addressee(request.particulars.client, current);
  const check = await careRecord
    .checkPatient(
      client,
      AbortSignal.timeout(client.recordCheck === 'match' ? RECHECK_MS : CALL_MS)
    )
    .catch((error: unknown) => {
      // An earlier match stands while the record cannot say otherwise.
      if (client.recordCheck !== 'match') throw error;
    });
  if (check === 'differs')
    throw new RecordError('birth_date_differs', 'the record has another birth date');
  if (check === 'match' && client.recordCheck !== 'match') await markVerified(db, client);
  const entry = kind === 'check' ? checkEntry : administrationEntry;
  await renewLease(db, lease);
  await careRecord.write(
    entry(request, client.recordId, settings.TIME_ZONE),
    AbortSignal.timeout(CALL_MS)
  );
}

async function attempt(context: Context, lease: Lease): Promise<void> {
  const { db, clock, log } = context;
  try {
    await write(context, lease);
  } catch (err) {
    const { failure, retryAfterMs } =
      err instanceof RecordError ? err : new RecordError('unreachable', 'not tried');
    log.warn({ err, failure, requestId: lease.requestId }, 'a record entry was not stored');
    const backoff = RETRY_AFTER_MS[lease.failures];
    if (backoff === undefined || failure === 'birth_date_differs')
      return finishEntry(db, lease, failure);
    return retryLater(
      db,
      lease,
      clock.now() + Math.min(retryAfterMs ?? backoff, LONGEST_RETRY_AFTER_MS)
    );
  }
  await finishEntry(db, lease);
}

/** Writes due entries side by side, so that a slow one holds up no other. */
export function startOutbox(context: Context): Loop {
  const { db, clock, log } = context;
  const running = new Set<Promise<void>>();
  let hasBacklog = false;

  const loop: Loop = startLoop('outbox', log, async () => {
    const room = MOST_AT_ONCE - running.size;
    const leases = await leaseDueEntries(db, clock.now(), room);
    hasBacklog = leases.length === room;
    for (const lease of leases) {
      const task: Promise<void> = attempt(context, lease)
        .catch((err: unknown) =>
          log.error({ err, requestId: lease.requestId }, 'an entry waits for its lease to end')
        )
        .finally(() => {
          running.delete(task);
          if (hasBacklog) loop.wake();
        });
      running.add(task);
    }
    return LOOK_EVERY_MS;
  });

  async function stop(): Promise<void> {
    await loop.stop();
    await Promise.all(running);
  }
  return { ...loop, stop };
}
