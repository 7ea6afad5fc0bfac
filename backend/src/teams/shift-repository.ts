import { toIso, type Shift } from '@duovink/core';
import { and, asc, eq, gt, type SQL } from 'drizzle-orm';
import { users } from '../auth/schema';
import type { Db } from '../database/database';
import { found } from '../database/errors';
import { PERSON_COLUMNS } from './member-repository';
import { shifts, teams } from './schema';

function selectShifts(db: Db, condition: SQL | undefined): Promise<Shift[]> {
  return db
    .select({
      ...PERSON_COLUMNS,
      id: shifts.id,
      teamId: teams.id,
      teamName: teams.name,
      startsAt: shifts.startsAt,
      endsAt: shifts.endsAt,
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.userId))
    .innerJoin(teams, eq(teams.id, shifts.teamId))
    .where(condition)
    .orderBy(asc(shifts.startsAt), asc(shifts.id));
}

/** Those that have not ended. */
export function listShifts(
  db: Db,
  of: { teamId: string } | { userId: string },
  now: number
): Promise<Shift[]> {
  const owner = 'teamId' in of ? eq(shifts.teamId, of.teamId) : eq(shifts.userId, of.userId);
  return selectShifts(db, and(owner, gt(shifts.endsAt, toIso(now))));
}

/** Adding the same shift again, as after a lost reply, gives the one that is there. */
export async function insertShift(tx: Db, shift: typeof shifts.$inferInsert): Promise<Shift> {
  const same = and(
    eq(shifts.teamId, shift.teamId),
    eq(shifts.userId, shift.userId),
    eq(shifts.startsAt, shift.startsAt),
    eq(shifts.endsAt, shift.endsAt)
  );
  if ((await tx.$count(shifts, same)) === 0) await tx.insert(shifts).values(shift);
  return found(await selectShifts(tx, same));
}

export async function deleteShift(tx: Db, teamId: string, shiftId: string): Promise<Shift> {
  const shift = found(
    await selectShifts(tx, and(eq(shifts.teamId, teamId), eq(shifts.id, shiftId)))
  );
  await tx.delete(shifts).where(eq(shifts.id, shiftId));
  return shift;
}
