import { and, eq, sql } from 'drizzle-orm';
import { withSearchKey } from '../clients/repository';
import { clients, prescriptions } from '../clients/schema';
import { givenRows, insertGivenRows } from '../database/bulk';
import type { Db } from '../database/database';
import { announceEdits } from '../requests/writer';
import type { Plan, Stamp } from './plan';

/** Locks these clients (see lockClient), and returns their prescriptions. */
export async function lockListed(
  tx: Db,
  teamId: string,
  recordIds: string[]
): Promise<(typeof prescriptions.$inferSelect)[]> {
  // Planning a large file takes longer than a transaction may otherwise stay idle.
  await tx.execute(
    sql`select set_config('idle_in_transaction_session_timeout', '30s', true), pg_advisory_xact_lock(3, hashtext(${teamId}))`
  );
  const isListed = and(
    eq(clients.teamId, teamId),
    sql`${clients.recordId} = any(${sql.param(recordIds)})`
  );
  const locked = await tx
    .select({ id: clients.id })
    .from(clients)
    .where(isListed)
    .for('no key update');
  return tx
    .select()
    .from(prescriptions)
    .where(sql`client_id = any(${sql.param(locked.map(({ id }) => id))})`);
}

export async function applyPlan(
  tx: Db,
  { newClients, changedClients, added, stopped }: Plan,
  { editedBy, editedAt }: Stamp
): Promise<void> {
  const withRows = (statement: string, rows: object[]): Promise<unknown> =>
    tx.$client.query(statement, [JSON.stringify(rows)]);
  await withRows(insertGivenRows(clients), newClients.map(withSearchKey));
  await withRows(
    `update clients set initials = given.initials, search_key = given."searchKey",
      archived = false, version = version + 1
    from ${givenRows(clients, ['id', 'initials', 'searchKey'])} where clients.id = given.id`,
    changedClients.map(withSearchKey)
  );
  await tx
    .update(prescriptions)
    .set({ active: false, version: sql`version + 1`, editedBy, editedAt })
    .where(sql`id = any(${sql.param(stopped.map(({ id }) => id))})`);
  await withRows(insertGivenRows(prescriptions), added);
  await announceEdits(tx, [
    ...changedClients.map(({ id }) => id),
    ...stopped.map(({ clientId }) => clientId),
  ]);
}
