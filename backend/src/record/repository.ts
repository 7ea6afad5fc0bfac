import { toIso, type Client, type RecordFailure, type RequestState } from '@duovink/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { CLIENT_COLUMNS } from '../clients/repository';
import { clients } from '../clients/schema';
import { transaction, type Db, type Pool } from '../database/database';
import { found } from '../database/errors';
import { notify } from '../push/notices';
import { STATE_COLUMNS } from '../requests/repository';
import { requests } from '../requests/schema';
import { outbox, SYNC_FIELD } from './schema';

export type Lease = typeof outbox.$inferSelect;

/** Nobody else has taken the entry over since. */
const isStillHeld = ({ requestId, leaseId }: Lease): SQL | undefined =>
  and(eq(outbox.requestId, requestId), eq(outbox.leaseId, String(leaseId)));

// On real time, and longer than one call to the record, so that one replica writes at a time.
const LEASE_END = sql`now() + interval '12 seconds'`;

export async function renewLease(db: Db, lease: Lease): Promise<void> {
  const { rowCount } = await db
    .update(outbox)
    .set({ leasedUntil: LEASE_END })
    .where(isStillHeld(lease));
  if (!rowCount) throw new Error('another replica has taken this entry over');
}

export function leaseDueEntries(db: Db, now: number, limit: number): Promise<Lease[]> {
  return db
    .update(outbox)
    .set({ leaseId: sql`gen_random_uuid()`, leasedUntil: LEASE_END })
    .where(
      sql`ctid = any(array(select ctid from outbox
      where due_at <= ${toIso(now)} and (leased_until is null or leased_until < now())
      order by due_at limit ${limit} for update skip locked))`
    )
    .returning();
}

export async function loadEntrySource(
  db: Db,
  requestId: string
): Promise<{ request: RequestState; client: Client }> {
  return found(
    await db
      .select({ request: STATE_COLUMNS, client: CLIENT_COLUMNS })
      .from(requests)
      .innerJoin(clients, eq(clients.id, requests.clientId))
      .where(eq(requests.id, requestId))
  );
}

export async function markVerified(db: Db, { id, recordId, birthDate }: Client): Promise<void> {
  await db
    .update(clients)
    .set({ recordCheck: 'match' })
    .where(
      and(eq(clients.id, id), eq(clients.recordId, recordId), eq(clients.birthDate, birthDate))
    );
}

export async function retryLater(db: Db, lease: Lease, at: number): Promise<void> {
  await db
    .update(outbox)
    .set({ failures: lease.failures + 1, dueAt: toIso(at), leaseId: null, leasedUntil: null })
    .where(isStillHeld(lease));
}

/** Ends a round: stored without a failure, else failed. */
export function finishEntry(pool: Pool, lease: Lease, failure?: RecordFailure): Promise<void> {
  return transaction(pool, async (tx) => {
    const { rowCount } = await tx.delete(outbox).where(isStillHeld(lease));
    if (!rowCount) return;
    const { requestId, kind } = lease;
    const { involved } = found(
      await tx
        .update(requests)
        .set({
          [SYNC_FIELD[kind]]: failure ? 'failed' : 'stored',
          recordFailure: failure,
          revision: sql`revision + 1`,
        })
        .where(eq(requests.id, requestId))
        .returning({ involved: requests.involved })
    );
    await notify(tx, involved, { type: 'changed', requestId });
  });
}
