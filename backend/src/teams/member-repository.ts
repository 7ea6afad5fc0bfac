import {
  TIMING,
  toIso,
  type Availability,
  type Membership,
  type MyTeam,
  type Parsed,
  type Role,
} from '@duovink/core';
import { and, asc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { users } from '../auth/schema';
import type { Db } from '../database/database';
import { notify } from '../push/notices';
import { USER_IS_REACHABLE } from '../push/repository';
import { memberships, teams } from './schema';

export const TEAM_COLUMNS = {
  ...getTableColumns(teams),
  totalDeadlineSec: sql<number>`${TIMING.deadline / 1000}::int`,
};

export const PERSON_COLUMNS = {
  userId: users.id,
  displayName: users.displayName,
  email: users.email,
  phone: users.phone,
  account: sql<Membership['account']>`case when users.disabled then 'disabled'
    when users.password_hash is null then 'invited' else 'active' end`,
  reachable: USER_IS_REACHABLE,
};

const hasLapsed = (now: number): SQL =>
  sql`(availability = 'available' and availability_updated_at <= ${toIso(now - TIMING.availability)})`;
const availabilityAt = (now: number): SQL<Availability> =>
  sql`case when ${hasLapsed(now)} then 'busy' else availability end`;
const isMember = (teamId: string, userId: string): SQL | undefined =>
  and(eq(memberships.teamId, teamId), eq(memberships.userId, userId));

export function listMembers(db: Db, teamId: string, now: number): Promise<Membership[]> {
  return db
    .select({
      ...PERSON_COLUMNS,
      teamId: memberships.teamId,
      role: memberships.role,
      order: memberships.position,
      availability: availabilityAt(now),
      availabilityUpdatedAt: memberships.availabilityUpdatedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.teamId, teamId))
    .orderBy(asc(memberships.position));
}

export function listTeamsOf(db: Db, userId: string, now: number): Promise<MyTeam[]> {
  return db
    .select({
      ...TEAM_COLUMNS,
      role: memberships.role,
      availability: availabilityAt(now),
      availabilityLapsed: sql<boolean>`availability_lapsed or ${hasLapsed(now)}`,
    })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(eq(memberships.userId, userId))
    .orderBy(asc(teams.name));
}

/** Changes to one team's people take turns, so that two cannot each remove "the other" coordinator. */
export async function lockTeam(tx: Db, teamId: string): Promise<void> {
  await tx.select({ id: teams.id }).from(teams).where(eq(teams.id, teamId)).for('no key update');
}

export async function insertMember(
  tx: Db,
  teamId: string,
  userId: string,
  role: Role,
  now: number
): Promise<void> {
  const position = sql`(select coalesce(max(position), 0) + 1 from memberships where team_id = ${teamId})`;
  await tx
    .insert(memberships)
    .values({ teamId, userId, role, position, availabilityUpdatedAt: toIso(now) });
}

export async function updateRole(
  tx: Db,
  teamId: string,
  userId: string,
  role: Role
): Promise<void> {
  await tx.update(memberships).set({ role }).where(isMember(teamId, userId));
}

export async function deleteMember(tx: Db, teamId: string, userId: string): Promise<void> {
  await tx.delete(memberships).where(isMember(teamId, userId));
}

export async function updateOrder(tx: Db, teamId: string, userIds: string[]): Promise<void> {
  await tx
    .update(memberships)
    .set({ position: sql`array_position(${sql.param(userIds)}::uuid[], user_id)` })
    .where(eq(memberships.teamId, teamId));
}

export async function setAvailability(
  tx: Db,
  userId: string,
  { availability, teamId }: Parsed<'setAvailability'>,
  now: number
): Promise<void> {
  await tx
    .update(memberships)
    .set({ availability, availabilityUpdatedAt: toIso(now), availabilityLapsed: false })
    .where(teamId ? isMember(teamId, userId) : eq(memberships.userId, userId));
  // Their other devices show the same toggle.
  await notify(tx, [userId], { type: 'profile' });
}

export async function lapseAvailability(tx: Db, now: number): Promise<void> {
  const lapsed = await tx
    .update(memberships)
    .set({ availability: 'busy', availabilityUpdatedAt: toIso(now), availabilityLapsed: true })
    .where(hasLapsed(now))
    .returning({ userId: memberships.userId });
  await notify(
    tx,
    lapsed.map(({ userId }) => userId),
    { type: 'lapsed' }
  );
}
