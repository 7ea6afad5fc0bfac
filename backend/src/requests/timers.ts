import { TIMING, toIso } from '@duovink/core';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { perConnection, type Db } from '../database/database';
import { isPassing } from '../database/errors';
import { startLoop, type Loop } from '../loop';
import { lockDueRequests, lockRequests, nextDueTime, type LockedRequest } from './repository';
import { requests } from './schema';
import { runOnLocked } from './service';

const BATCH = 100;
// Another replica may set an earlier timer while this one sleeps.
const LONGEST_SLEEP_MS = 250;

// Noted here and not in the row, because writing that row may be the very thing that fails.
const recentFailures = perConnection(
  () => new LRUCache<string, true>({ max: 1000, ttl: TIMING.lookAgain })
);
const setAside = ({ db }: Context): string[] => [...recentFailures(db).keys()];

function tick(
  context: Context,
  lock: (tx: Db) => Promise<LockedRequest[]>
): Promise<LockedRequest[]> {
  return runOnLocked(context, lock, { type: 'tick' });
}

/** Even a request on which the rules throw must end at its deadline. */
async function expireWithoutRules({ db, clock }: Context, id: string): Promise<void> {
  await db.execute(sql`update requests
    set status = 'expired', resolved_at = deadline_at, due_at = null, revision = revision + 1
    where id = ${id} and resolved_at is null and deadline_at <= ${toIso(clock.now())}`);
}

/** After a batch failed, so that one bad row cannot jam the others. */
async function tickOneByOne(context: Context): Promise<void> {
  const { db, clock, log } = context;
  const due = await db
    .select({ id: requests.id })
    .from(requests)
    .where(sql`due_at <= ${toIso(clock.now())} and id <> all(${sql.param(setAside(context))})`)
    .orderBy(requests.dueAt)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  for (const { id } of due) {
    const report = (err: unknown): void => log.error({ err, requestId: id }, 'a timer failed');
    try {
      await tick(context, (tx) => lockRequests(tx, [id], clock.now()));
    } catch (error) {
      if (isPassing(error)) throw error;
      report(error);
      recentFailures(db).set(id, true);
      await expireWithoutRules(context, id).catch(report);
    }
  }
}

/** Applies one batch of what has fallen due, and says whether it found any. */
export async function fireDueTimers(
  context: Context,
  onFired?: (lateMs: number) => void
): Promise<boolean> {
  try {
    const rows = await tick(context, (tx) =>
      lockDueRequests(tx, context.clock.now(), BATCH, setAside(context))
    );
    for (const { request } of rows)
      onFired?.(context.clock.now() - Date.parse(String(request.dueAt)));
    return rows.length > 0;
  } catch (error) {
    if (isPassing(error)) throw error;
    await tickOneByOne(context);
    return true;
  }
}

export function startTimers(context: Context, onFired: (lateMs: number) => void): Loop {
  let dueAt = Infinity;
  return startLoop('timers', context.log, async () => {
    const fired = dueAt > context.clock.now() || (await fireDueTimers(context, onFired));
    dueAt = await nextDueTime(context.db, setAside(context));
    const wait = dueAt - context.clock.now();
    // Due but locked: someone else is on it. The longer they take, the less often we look.
    if (!fired && wait <= 0) return Math.min(1 - wait / 4, 20);
    return Math.min(wait, LONGEST_SLEEP_MS);
  });
}
