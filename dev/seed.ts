import { createUser } from '@duovink/backend/accounts/administration';
import { findAccount, type Caller } from '@duovink/backend/auth/repository';
import { addPrescription } from '@duovink/backend/clients/prescription-service';
import { addClient } from '@duovink/backend/clients/service';
import type { Context } from '@duovink/backend/context';
import { changeProfile } from '@duovink/backend/me/service';
import { createTeam } from '@duovink/backend/teams/administration';
import { listTeamsOf, setAvailability } from '@duovink/backend/teams/member-repository';
import { addMember, addShift, reorder } from '@duovink/backend/teams/service';
import { listShifts } from '@duovink/backend/teams/shift-repository';
import { DAY, HOUR, newPrescriptionSchema, rosterGaps, toIso, toSpan } from '@duovink/core';
import {
  SAMPLE_CLIENTS,
  SAMPLE_COORDINATOR,
  SAMPLE_PASSWORD,
  SAMPLE_PEOPLE,
  SAMPLE_TEAM,
  type SamplePerson,
} from './sample-data';

async function callerFor(context: Context, { email, name, phone }: SamplePerson): Promise<Caller> {
  const known = await findAccount(context.db, email);
  const { id } = known ?? (await createUser(context, { email, name, password: SAMPLE_PASSWORD }));
  const caller = {
    user: { id, email, displayName: name, invitedBy: null },
    deviceId: '',
    sessionId: '',
    roles: {},
    registration: null,
  };
  if (!known) await changeProfile(context, caller, { phone });
  return caller;
}

async function createSampleTeam(context: Context, caller: Caller): Promise<string> {
  const { id: teamId } = await createTeam(context, SAMPLE_TEAM, caller.user.id);
  const scope = { caller, teamId };
  const order: string[] = [];
  for (const { email, role } of SAMPLE_PEOPLE) {
    if (role === 'worker') order.push((await addMember(context, scope, { email, role })).userId);
  }
  await reorder(context, teamId, [...order, caller.user.id]);
  for (const { prescriptions, ...identity } of SAMPLE_CLIENTS) {
    const client = await addClient(context, scope, identity);
    for (const terms of prescriptions)
      await addPrescription(context, scope, client.id, newPrescriptionSchema.parse(terms));
  }
  return teamId;
}

/** Makes the sample team once. At every start, its workers turn available and its backup is on shift. */
export async function seed(context: Context): Promise<string> {
  const { db, clock } = context;
  const people = await Promise.all(
    SAMPLE_PEOPLE.map(async (person) => ({
      ...person,
      id: (await callerFor(context, person)).user.id,
    }))
  );
  const caller = await callerFor(context, SAMPLE_COORDINATOR);
  const now = clock.now();
  const teamId =
    (await listTeamsOf(db, caller.user.id, now))[0]?.id ??
    (await createSampleTeam(context, caller));

  const thisHour = Math.floor(now / HOUR) * HOUR;
  for (const { id, email, role } of people) {
    if (role === 'worker') await setAvailability(db, id, { availability: 'available' }, now);
    if (role !== null) continue;
    const covered = (await listShifts(db, { teamId }, now)).map(toSpan);
    for (const gap of rosterGaps(covered, { startsAt: thisHour, endsAt: thisHour + 2 * DAY })) {
      await addShift(
        context,
        { caller, teamId },
        { email, startsAt: toIso(gap.startsAt), endsAt: toIso(gap.endsAt) }
      );
    }
  }
  return teamId;
}
