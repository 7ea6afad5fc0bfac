import {
  dispatch,
  involvedIn,
  toSpan,
  type Command,
  type Recent,
  type RequestState,
  type Roster,
  type Transition,
  type Viewer,
  type World,
} from '@duovink/core';
import { found, type Memory, type Session } from './memory';

// Gathers what core's rules take, and keeps what they give back.

export const TIME_ZONE = 'Europe/Amsterdam';

export function rosterOf(memory: Memory, teamId: string): Roster {
  const shifts = memory.shifts.filter((shift) => shift.teamId === teamId);
  const userIds = new Set(
    [...memory.places.filter((place) => place.teamId === teamId), ...shifts].map(
      ({ userId }) => userId
    )
  );
  return {
    timeoutSec: found(memory.teams.get(teamId)).perRecipientTimeoutSec,
    people: [...userIds].map((userId) => {
      const { displayName, phone } = found(memory.users.get(userId));
      const place = memory.placeOf(teamId, userId);
      return {
        userId,
        displayName,
        phone,
        role: place?.role ?? null,
        availableSince:
          place?.availability === 'available' ? Date.parse(place.availabilityUpdatedAt) : null,
        shifts: shifts.filter((shift) => shift.userId === userId).map(toSpan),
        devices: memory.devicesOf(userId).map(({ deviceId, line }) => ({
          deviceId,
          connected: !!line,
          heardAt: line?.heardAt ?? 0,
        })),
      };
    }),
  };
}

export function recentOf(memory: Memory, prescriptionId: string, ownId?: string): Recent {
  const others = [...memory.requests.values()]
    .filter((other) => other.prescriptionId === prescriptionId && other.id !== ownId)
    .reverse();
  const dosed = others.find(
    ({ status, administration }) => status === 'approved' && administration?.given !== false
  );
  const rejected = others.find(({ rejectReason }) => rejectReason);
  const open = others.find(({ resolvedAt }) => !resolvedAt);
  const requester = ({ particulars }: RequestState): string => particulars.requester.displayName;
  const checker = ({ progress }: RequestState): string => progress.checker?.displayName ?? '';
  return {
    lastDose: dosed?.resolvedAt
      ? {
          requestId: dosed.id,
          at: dosed.administration?.at ?? dosed.resolvedAt,
          given: !!dosed.administration,
          dose: dosed.particulars.dose,
          unit: dosed.particulars.unit,
          requesterName: requester(dosed),
          checkerName: checker(dosed),
        }
      : null,
    lastRejection:
      rejected?.resolvedAt && rejected.rejectReason
        ? {
            at: rejected.resolvedAt,
            reason: rejected.rejectReason,
            text: rejected.progress.verdict?.text ?? null,
            checkerName: checker(rejected),
          }
        : null,
    otherOpen: open ? { at: open.createdAt, requesterName: requester(open) } : null,
  };
}

export function worldOf(
  memory: Memory,
  {
    id,
    teamId,
    clientId,
    prescriptionId,
    particulars,
  }: Pick<RequestState, 'teamId' | 'clientId' | 'prescriptionId'> & Partial<RequestState>
): World {
  // An edit stores a new object, so the request's copy is no longer the stored one.
  const changed =
    !!particulars &&
    (particulars.client !== memory.clients.get(clientId) ||
      particulars.prescription !== memory.prescriptions.get(prescriptionId));
  return {
    roster: rosterOf(memory, teamId),
    circumstances: { changed, recent: recentOf(memory, prescriptionId, id), timeZone: TIME_ZONE },
    now: memory.now(),
  };
}

export function viewerOf(memory: Memory, session: Session, { teamId }: RequestState): Viewer {
  return {
    ...session,
    coordinates: memory.placeOf(teamId, session.user.id)?.role === 'coordinator',
  };
}

function writeRecord(memory: Memory, id: string): void {
  const request = { ...found(memory.requests.get(id)) };
  for (const field of ['recordSync', 'administrationSync'] as const) {
    if (request[field] === 'pending') request[field] = memory.isRecordDown ? 'failed' : 'stored';
  }
  memory.requests.set(id, {
    ...request,
    revision: request.revision + 1,
    recordFailure: memory.isRecordDown ? 'unreachable' : request.recordFailure,
  });
  for (const userId of involvedIn(request))
    memory.deliver({ userId, message: { type: 'changed', requestId: id } });
}

export function keep(memory: Memory, transition: Transition): Transition {
  const { request, deliveries } = transition;
  memory.requests.set(request.id, request);
  for (const delivery of deliveries) memory.deliver(delivery);
  if ([request.recordSync, request.administrationSync].includes('pending'))
    setTimeout(() => writeRecord(memory, request.id));
  return transition;
}

export function run(memory: Memory, request: RequestState, command: Command): Transition {
  return keep(memory, dispatch(request, command, worldOf(memory, request)));
}

export function runOnOpenRequests(memory: Memory, command: Command = { type: 'tick' }): void {
  for (const request of memory.requests.values()) {
    if (!request.resolvedAt) run(memory, request, command);
  }
}
