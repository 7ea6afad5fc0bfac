import { DAY, HOUR, toIso, type Actor, type Role, type User, type Viewer } from '@duovink/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { batched, inOrderOf } from '../database/batch';
import { perConnection, type Db } from '../database/database';
import { found } from '../database/errors';
import { registrations } from '../push/schema';
import { sessions, users } from './schema';

export const SESSION_IDLE_MS = 30 * DAY;

export type Account = typeof users.$inferSelect;

/** Whoever made a call, as the database has them at that moment. */
export interface Caller extends Actor {
  sessionId: string;
  roles: Record<string, Role | undefined>;
  registration: { id: string; pushToken: string } | null;
}

export function asViewer({ user, deviceId, roles }: Caller, teamId: string): Viewer {
  return { user, deviceId, coordinates: roles[teamId] === 'coordinator' };
}

export function toUser(
  { id, displayName, email, language, phone }: Account,
  pushToken: string | null = null
): User {
  return { id, displayName, email, language: language ?? 'nl', phone, pushToken };
}

const selectCallers = perConnection((db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      usedAt: sessions.usedAt,
      sessionId: sessions.id,
      deviceId: sessions.deviceId,
      user: {
        id: users.id,
        displayName: users.displayName,
        email: users.email,
        invitedBy: users.invitedBy,
      },
      roles: sql<
        Caller['roles']
      >`(select coalesce(json_object_agg(team_id, role), '{}') from memberships where user_id = users.id)`,
      registration: { id: registrations.id, pushToken: registrations.pushToken },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(registrations, eq(registrations.sessionId, sessions.id))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')}) and not ${users.disabled}`)
    .prepare('callers')
);

const loadCaller = batched(async (db, hashes: readonly string[]) =>
  inOrderOf(hashes, await selectCallers(db).execute({ hashes }), (row) => row.tokenHash)
);

export async function findCaller(db: Db, token: string, now: number): Promise<Caller | null> {
  const caller = await loadCaller(db, hash('sha256', token));
  if (!caller) return null;
  const idle = now - Date.parse(caller.usedAt);
  if (idle >= SESSION_IDLE_MS) return null;
  if (idle >= HOUR)
    await db
      .update(sessions)
      .set({ usedAt: toIso(now) })
      .where(eq(sessions.id, caller.sessionId));
  return caller;
}

export async function findAccount(db: Db, email: string): Promise<Account | undefined> {
  const [account] = await db.select().from(users).where(eq(users.email, email));
  return account;
}

export async function getAccount(db: Db, id: string): Promise<Account> {
  return found(await db.select().from(users).where(eq(users.id, id)));
}

/** Holds the account until commit, so that a reset cannot pass a sign-in with the old password. */
export async function lockAccount(tx: Db, id: string): Promise<Account | undefined> {
  const [account] = await tx.select().from(users).where(eq(users.id, id)).for('no key update');
  return account;
}

export async function insertSession(
  tx: Db,
  userId: string,
  now: number,
  deviceId: string = randomUUID()
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insert(sessions)
    .values({ tokenHash: hash('sha256', token), userId, deviceId, usedAt: toIso(now) });
  // Whoever had this device before may have signed out while offline.
  await tx
    .delete(registrations)
    .where(and(eq(registrations.deviceId, deviceId), ne(registrations.userId, userId)));
  return token;
}

export async function deleteSession(tx: Db, sessionId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteSessionsOf(
  tx: Db,
  userId: string,
  keepSessionId?: string
): Promise<void> {
  await tx
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), keepSessionId ? ne(sessions.id, keepSessionId) : undefined)
    );
}
