import { reachFor, wholeList } from '@duovink/core';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { listMembers } from './member-repository';
import { loadRoster } from './roster-repository';
import * as service from './service';
import { listShifts } from './shift-repository';

type Names =
  | 'getReach'
  | 'changeTeam'
  | 'listMembers'
  | 'addMember'
  | 'changeMember'
  | 'removeMember'
  | 'setOrder'
  | 'listShifts'
  | 'addShift'
  | 'removeShift';

export function teamRoutes(context: Context): Handlers<Names> {
  const { db, clock } = context;
  return {
    getReach: async ({ caller, teamId }) =>
      reachFor(await loadRoster(db, teamId, clock.now()), caller.user.id, clock.now()),
    changeTeam: ({ teamId, body }) => service.changeTeam(context, teamId, body),
    listMembers: async ({ teamId }) => wholeList(await listMembers(db, teamId, clock.now())),
    addMember: (call) => service.addMember(context, call, call.body),
    changeMember: (call) => service.changeRole(context, call, call.params.userId, call.body.role),
    removeMember: (call) => service.removeMember(context, call, call.params.userId),
    setOrder: async ({ teamId, body }) =>
      wholeList(await service.reorder(context, teamId, body.userIds)),
    listShifts: async ({ teamId }) => wholeList(await listShifts(db, { teamId }, clock.now())),
    addShift: (call) => service.addShift(context, call, call.body),
    removeShift: (call) => service.removeShift(context, call, call.params.shiftId),
  };
}
