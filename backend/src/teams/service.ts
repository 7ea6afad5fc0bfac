import {
  keepACoordinator,
  LIMITS,
  Refusal,
  requireEveryMember,
  type Answer,
  type Membership,
  type Parsed,
  type Role,
  type Team,
} from '@duovink/core';
import { eq } from 'drizzle-orm';
import { accountFor, inviteIfNew } from '../accounts/invitations';
import { audit, type AuditEvent } from '../audit/repository';
import type { Caller } from '../auth/repository';
import type { Context, Store } from '../context';
import { transaction, type Db } from '../database/database';
import { found } from '../database/errors';
import { notify } from '../push/notices';
import { reconsiderFor } from '../requests/service';
import * as members from './member-repository';
import { teams } from './schema';
import { deleteShift, insertShift } from './shift-repository';

/** A coordinator at work on one of their teams. */
export interface TeamScope {
  caller: Caller;
  teamId: string;
}

function withMembers<Result>(
  { db, clock }: Store,
  teamId: string,
  work: (tx: Db, current: Membership[]) => Promise<Result>
): Promise<Result> {
  return transaction(db, async (tx) => {
    await members.lockTeam(tx, teamId);
    return work(tx, await members.listMembers(tx, teamId, clock.now()));
  });
}

/** What follows any change to a person's place in a team. */
async function announce(
  store: Store,
  tx: Db,
  { caller, teamId }: TeamScope,
  userId: string,
  event: Pick<AuditEvent, 'action' | 'detail'>
): Promise<void> {
  await audit(tx, store.clock.now(), [{ ...event, actorId: caller.user.id, teamId }]);
  await notify(tx, [userId], { type: 'profile' });
  await reconsiderFor(store, tx, userId);
}

const pick = (list: Membership[], userId: string): Membership =>
  found(list.filter((member) => member.userId === userId));

export function changeTeam(
  store: Store,
  teamId: string,
  change: Parsed<'changeTeam'>
): Promise<Team> {
  return withMembers(store, teamId, async (tx, current) => {
    await notify(
      tx,
      current.map(({ userId }) => userId),
      { type: 'profile' }
    );
    return found(
      await tx
        .update(teams)
        .set({ id: teamId, ...change })
        .where(eq(teams.id, teamId))
        .returning(members.TEAM_COLUMNS)
    );
  });
}

export async function addMember(
  context: Context,
  scope: TeamScope,
  input: Parsed<'addMember'>
): Promise<Answer<'addMember'>> {
  const { caller, teamId } = scope;
  const now = context.clock.now();
  const member = await withMembers(context, teamId, async (tx, current) => {
    const existing = current.find(({ email }) => email === input.email);
    // Adding someone who is still only invited sends their invitation again.
    if (existing?.account === 'invited') return existing;
    if (existing) throw new Refusal('already_member', 'email');
    if (current.length >= LIMITS.teamSize) throw new Refusal('team_full');
    const { id } = await accountFor(context, tx, caller, input);
    await members.insertMember(tx, teamId, id, input.role, now);
    await announce(context, tx, scope, id, {
      action: 'member_added',
      detail: `${input.email} (${input.role})`,
    });
    return pick(await members.listMembers(tx, teamId, now), id);
  });
  return { ...member, ...(await inviteIfNew(context, caller, input.email, 'always')) };
}

export function changeRole(
  store: Store,
  scope: TeamScope,
  userId: string,
  role: Role
): Promise<Membership> {
  return withMembers(store, scope.teamId, async (tx, current) => {
    const member = pick(current, userId);
    if (role !== 'coordinator') keepACoordinator(current, member);
    await members.updateRole(tx, scope.teamId, userId, role);
    await announce(store, tx, scope, userId, {
      action: 'member_changed',
      detail: `${member.email} (${role})`,
    });
    return { ...member, role };
  });
}

export function removeMember(store: Store, scope: TeamScope, userId: string): Promise<void> {
  return withMembers(store, scope.teamId, async (tx, current) => {
    const member = pick(current, userId);
    keepACoordinator(current, member);
    await members.deleteMember(tx, scope.teamId, userId);
    await announce(store, tx, scope, userId, { action: 'member_removed', detail: member.email });
  });
}

export function reorder(store: Store, teamId: string, userIds: string[]): Promise<Membership[]> {
  return withMembers(store, teamId, async (tx, current) => {
    requireEveryMember(current, userIds);
    await members.updateOrder(tx, teamId, userIds);
    return members.listMembers(tx, teamId, store.clock.now());
  });
}

export async function addShift(
  context: Context,
  scope: TeamScope,
  input: Parsed<'addShift'>
): Promise<Answer<'addShift'>> {
  const { email, startsAt, endsAt } = input;
  const shift = await transaction(context.db, async (tx) => {
    await members.lockTeam(tx, scope.teamId);
    const { id } = await accountFor(context, tx, scope.caller, input);
    const added = await insertShift(tx, { teamId: scope.teamId, userId: id, startsAt, endsAt });
    await announce(context, tx, scope, id, {
      action: 'shift_added',
      detail: `${email} ${startsAt} – ${endsAt}`,
    });
    return added;
  });
  return { ...shift, ...(await inviteIfNew(context, scope.caller, email, 'unless_pending')) };
}

export function removeShift(store: Store, scope: TeamScope, shiftId: string): Promise<void> {
  return transaction(store.db, async (tx) => {
    const { userId, email, startsAt, endsAt } = await deleteShift(tx, scope.teamId, shiftId);
    await announce(store, tx, scope, userId, {
      action: 'shift_removed',
      detail: `${email} ${startsAt} – ${endsAt}`,
    });
  });
}
