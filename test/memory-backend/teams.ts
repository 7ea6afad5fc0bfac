import {
  keepACoordinator,
  reachFor,
  Refusal,
  requireEveryMember,
  toIso,
  wholeList,
  type Membership,
  type Role,
  type Shift,
} from '@duovink/core';
import { found, type Handlers, type Memory } from './memory';
import { rosterOf } from './rules';

function personOf(
  memory: Memory,
  userId: string
): Pick<Membership, 'displayName' | 'email' | 'phone' | 'account' | 'reachable'> {
  const { displayName, email, phone, password } = found(memory.users.get(userId));
  return {
    displayName,
    email,
    phone,
    account: password ? 'active' : 'invited',
    reachable: memory.devicesOf(userId).some(({ line }) => line),
  };
}

export function comingShifts(memory: Memory): Shift[] {
  return memory.shifts
    .filter(({ endsAt }) => Date.parse(endsAt) > memory.now())
    .map((shift) => describeShift(memory, shift));
}

function describeShift(memory: Memory, shift: Memory['shifts'][number]): Shift {
  return {
    ...shift,
    ...personOf(memory, shift.userId),
    teamName: found(memory.teams.get(shift.teamId)).name,
  };
}

export function addPlace(memory: Memory, teamId: string, userId: string, role: Role): void {
  if (memory.placeOf(teamId, userId)) throw new Refusal('already_member', 'email');
  memory.places.push({
    teamId,
    userId,
    role,
    availability: 'busy',
    availabilityUpdatedAt: toIso(memory.now()),
  });
}

export function teamHandlers(memory: Memory): Handlers {
  const membersOf = (id: string): Membership[] =>
    memory.places
      .filter(({ teamId }) => teamId === id)
      .map((place, index) => ({ ...place, ...personOf(memory, place.userId), order: index + 1 }));
  const memberOf = (id: string, userId: string): Membership =>
    found(membersOf(id).find((member) => member.userId === userId));

  return {
    getReach: ({ id, session }) => reachFor(rosterOf(memory, id), session.user.id, memory.now()),
    changeTeam: ({ id, body }) => Object.assign(found(memory.teams.get(id)), body),
    listMembers: ({ id }) => wholeList(membersOf(id)),
    addMember: ({ id, body }) => {
      const account = memory.accountFor(body.email);
      addPlace(memory, id, account.id, body.role);
      return { ...memberOf(id, account.id), invitation: account.password ? null : 'not_sent' };
    },
    changeMember: ({ id, userId, body }) => {
      if (body.role !== 'coordinator') keepACoordinator(membersOf(id), memberOf(id, userId));
      Object.assign(found(memory.placeOf(id, userId)), body);
      return memberOf(id, userId);
    },
    removeMember: ({ id, userId }) => {
      keepACoordinator(membersOf(id), memberOf(id, userId));
      memory.places = memory.places.filter((place) => place !== memory.placeOf(id, userId));
    },
    setOrder: ({ id, body: { userIds } }) => {
      requireEveryMember(membersOf(id), userIds);
      memory.places = [
        ...memory.places.filter(({ teamId }) => teamId !== id),
        ...userIds.map((userId) => found(memory.placeOf(id, userId))),
      ];
      return wholeList(membersOf(id));
    },
    listShifts: ({ id }) => wholeList(comingShifts(memory).filter(({ teamId }) => teamId === id)),
    addShift: ({ id, body: { email, startsAt, endsAt } }) => {
      const shift = {
        id: memory.newId(),
        teamId: id,
        userId: memory.accountFor(email).id,
        startsAt,
        endsAt,
      };
      memory.shifts.push(shift);
      return { ...describeShift(memory, shift), invitation: null };
    },
    removeShift: ({ id, shiftId }) => {
      memory.shifts = memory.shifts.filter((shift) => shift.id !== shiftId || shift.teamId !== id);
    },
  };
}
