import { listOf } from '../fields';
import * as people from '../people';
import type { Endpoint } from './endpoint';

const members = listOf(people.membershipSchema);
const invitation = people.invitationSchema.shape;

export const teamEndpoints = {
  getReach: {
    summary: 'Who can be reached or phoned now',
    route: 'GET /teams/:id/reach',
    access: 'member',
    answer: people.reachSchema,
  },
  changeTeam: {
    summary: 'Set the name or the timeout',
    route: 'PATCH /teams/:id',
    access: 'coordinator',
    body: people.teamChangeSchema,
    answer: people.teamSchema,
  },
  listMembers: {
    summary: 'The forwarding list',
    route: 'GET /teams/:id/members',
    access: 'member',
    answer: members,
  },
  addMember: {
    summary: 'Add a member, and invite an unknown address',
    route: 'POST /teams/:id/members',
    access: 'coordinator',
    body: people.newMemberSchema,
    answer: people.membershipSchema.extend(invitation),
    creates: true,
  },
  changeMember: {
    summary: "Set a member's role",
    route: 'PATCH /teams/:id/members/:userId',
    access: 'coordinator',
    body: people.memberChangeSchema,
    answer: people.membershipSchema,
  },
  removeMember: {
    summary: 'Remove a member',
    route: 'DELETE /teams/:id/members/:userId',
    access: 'coordinator',
  },
  setOrder: {
    summary: 'Reorder the forwarding list',
    route: 'PUT /teams/:id/order',
    access: 'coordinator',
    body: people.orderSchema,
    answer: members,
  },
  listShifts: {
    summary: 'Backup shifts that have not ended',
    route: 'GET /teams/:id/shifts',
    access: 'member',
    answer: listOf(people.shiftSchema),
  },
  addShift: {
    summary: 'Add a backup shift, and invite an unknown address',
    route: 'POST /teams/:id/shifts',
    access: 'coordinator',
    body: people.newShiftSchema,
    answer: people.shiftSchema.extend(invitation),
    creates: true,
  },
  removeShift: {
    summary: 'Delete a backup shift',
    route: 'DELETE /teams/:id/shifts/:shiftId',
    access: 'coordinator',
  },
} as const satisfies Record<string, Endpoint>;
