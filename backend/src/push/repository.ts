import { toIso } from '@duovink/core';
import { eq, or, sql } from 'drizzle-orm';
import type { Caller } from '../auth/repository';
import { batched } from '../database/batch';
import type { Db } from '../database/database';
import { connections, registrations, replicas } from './schema';

/** SQL for the connections of the surrounding query's registration, on replicas that are alive. */
export const LIVE_CONNECTIONS = sql`connections where registration_id = registrations.id
  and replica_id = any(array(select id from replicas where seen_at > now() - interval '5 seconds'))`;

export const USER_IS_REACHABLE = sql<boolean>`exists (select from registrations
  where registrations.user_id = users.id and exists (select from ${LIVE_CONNECTIONS}))`;

/** Gives the token to this session, and returns who lost a registration by that. */
export async function replaceRegistration(
  tx: Db,
  { sessionId, user, deviceId }: Caller,
  pushToken: string | null
): Promise<string[]> {
  // Two calls for one session or one token take turns.
  await tx.execute(
    sql`select pg_advisory_xact_lock(1, hashtext(${sessionId})), pg_advisory_xact_lock(2, hashtext(${pushToken}))`
  );
  const dropped = await tx
    .delete(registrations)
    .where(
      or(
        eq(registrations.sessionId, sessionId),
        pushToken ? eq(registrations.pushToken, pushToken) : undefined
      )
    )
    .returning({ userId: registrations.userId });
  if (pushToken) {
    await tx.execute(sql`insert into registrations (push_token, session_id, user_id, device_id)
      select ${pushToken}, id, ${user.id}, ${deviceId} from sessions where id = ${sessionId} for key share`);
  }
  return dropped.map(({ userId }) => userId);
}

/** False if the registration is gone. */
export const insertConnection = batched(
  async (db, rows: readonly (typeof connections.$inferInsert)[]) => {
    const inserted = await db.$client.query<{ id: string }>({
      name: 'connect',
      text: `insert into connections (id, registration_id, replica_id, heard_at)
      select opened.* from json_to_recordset($1)
        as opened (id uuid, "registrationId" uuid, "replicaId" uuid, "heardAt" timestamptz)
      join registrations on registrations.id = opened."registrationId"
      for key share of registrations returning id`,
      values: [JSON.stringify(rows)],
    });
    const ids = new Set(inserted.rows.map(({ id }) => id));
    return rows.map(({ id }) => ids.has(id));
  }
);

export async function markHeard(db: Db, ids: string[], now: number): Promise<void> {
  await db
    .update(connections)
    .set({ heardAt: toIso(now) })
    .where(sql`id = any(${sql.param(ids)})`);
}

export async function deleteConnections(db: Db, ids: string[]): Promise<void> {
  await db.delete(connections).where(sql`id = any(${sql.param(ids)})`);
}

export async function listConnectionIds(db: Db, replicaId: string): Promise<Set<string>> {
  const rows = await db
    .select({ id: connections.id })
    .from(connections)
    .where(eq(connections.replicaId, replicaId));
  return new Set(rows.map(({ id }) => id));
}

/** Says that this replica is alive. False if the database did not know it any more. */
export async function touchReplica(db: Db, id: string): Promise<boolean> {
  const { rowCount } = await db
    .update(replicas)
    .set({ seenAt: sql`now()` })
    .where(eq(replicas.id, id));
  if (!rowCount) await db.insert(replicas).values({ id, seenAt: sql`now()` });
  return !!rowCount;
}

export async function deleteReplica(db: Db, id: string): Promise<void> {
  await db.delete(replicas).where(eq(replicas.id, id));
}
