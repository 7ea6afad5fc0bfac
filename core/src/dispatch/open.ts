import { toIso, wallClock } from '../calendar';
import type { Client, Prescription } from '../contract/clients';
import type { NewRequest, Pack } from '../contract/requests';
import { TIMING } from '../limits';
import { comparePack } from '../pack';
import { Refusal } from '../refusal';
import { isSameUnit } from '../units';
import { isInForce } from '../warnings';
import { dispatch, type Transition } from './dispatch';
import type { Actor, RequestState, World } from './state';

/** What was sent, and whatever its ids turned out to name. */
export interface Submission {
  id: string;
  actor: Actor;
  input: NewRequest;
  client: Client | undefined;
  prescription: Prescription | undefined;
  repeated: RequestState | undefined;
}

function packOf({ input, actor, repeated }: Submission, prescription: Prescription): Pack | null {
  if (input.packCode) return comparePack(input.packCode, prescription.barcode);
  if (!input.repeats) return null;
  if (repeated?.requesterId !== actor.user.id || repeated.prescriptionId !== prescription.id)
    throw new Refusal('not_found', 'repeats');
  // One tap must not send a dose that was prepared from an older prescription.
  if (repeated.particulars.prescription.version !== prescription.version)
    throw new Refusal('prescription_changed');
  return repeated.particulars.pack;
}

/** Makes a request and its first offer. Throws a refusal if it may not be made. */
export function openRequest(submission: Submission, world: World): Transition {
  const { id, actor, input, client, prescription } = submission;
  const { teamId, dose, route, plannedAt, photoIds } = input;
  const { roster, circumstances, now } = world;
  const isMember = roster.people.some(
    ({ userId, role }) => userId === actor.user.id && role !== null
  );
  if (!isMember || client?.teamId !== teamId || prescription?.clientId !== client.id)
    throw new Refusal('not_found');
  if (
    client.archived ||
    !prescription.highRisk ||
    !isInForce(prescription, wallClock(now, circumstances.timeZone).date)
  ) {
    throw new Refusal('prescription_unavailable');
  }
  if (!isSameUnit(input.unit, prescription.unit)) throw new Refusal('unit_mismatch', 'unit');

  const request: RequestState = {
    id,
    teamId,
    clientId: client.id,
    prescriptionId: prescription.id,
    requesterId: actor.user.id,
    checkerId: null,
    status: 'pending',
    escalated: false,
    createdAt: toIso(now),
    deadlineAt: toIso(now + TIMING.deadline),
    resolvedAt: null,
    dueAt: toIso(now),
    rejectReason: null,
    recordSync: null,
    administration: null,
    administrationSync: null,
    recordFailure: null,
    revision: 1,
    particulars: {
      dose,
      unit: prescription.unit,
      route,
      plannedAt,
      note: input.note || null,
      client,
      prescription,
      photoIds,
      pack: packOf(submission, prescription),
      requester: actor.user,
      deviceId: actor.deviceId,
    },
    progress: { offers: [], steps: [], recipientRole: null, checker: null, verdict: null },
  };
  return dispatch(request, { type: 'tick' }, world);
}
