import { findLaterDose, isUnrecordedApproval } from './administration';
import { toIso } from './calendar';
import type { Role } from './contract/people';
import { isFinal, type CheckRequest, type LostOffer, type RequestView } from './contract/requests';
import type { Action } from './dispatch/commands';
import {
  involvedIn,
  offerHeldBy,
  openOffers,
  warningsOf,
  type Actor,
  type Offer,
  type RequestState,
  type World,
} from './dispatch/state';
import { Refusal } from './refusal';
import { NOTHING_RECENT } from './warnings';

export interface Viewer extends Actor {
  /** Is a coordinator of the request's team. */
  coordinates: boolean;
}

type Moment = Omit<World, 'roster'>;

/** For someone outside a team, its things do not exist. */
export function requireRole(needed: 'member' | 'coordinator', role: Role | undefined): void {
  if (!role) throw new Refusal('not_found');
  if (needed === 'coordinator' && role !== 'coordinator') throw new Refusal('coordinator_only');
}

export function maySee(request: RequestState, { user, coordinates }: Viewer): boolean {
  return coordinates || involvedIn(request).includes(user.id);
}

/** May learn that the request exists: those who see it, and those who once held an offer. */
function mayKnowOf(request: RequestState, viewer: Viewer): boolean {
  return (
    maySee(request, viewer) ||
    request.progress.offers.some(({ userId }) => userId === viewer.user.id)
  );
}

/** A former holder may still try to answer the offer, and is told why that is too late. */
export function mayAct(request: RequestState, viewer: Viewer, { type }: Action): boolean {
  return (type === 'accept' || type === 'decline' ? mayKnowOf : maySee)(request, viewer);
}

function whyLost({ status, checkerId }: RequestState): LostOffer['lost'] {
  if (checkerId) return 'taken';
  return status === 'cancelled' || status === 'expired' ? status : 'moved_on';
}

function currentOffer(request: RequestState): Offer | undefined {
  const { recipientRole } = request.progress;
  const offers = openOffers(request).filter(({ role }) => role === (recipientRole ?? role));
  return offers.find(({ confirmed }) => confirmed) ?? offers[0];
}

/** While open, as things are now. Afterwards, as they were: later events never change history. */
function evidenceOf(
  request: RequestState,
  moment: Moment
): Pick<CheckRequest, 'warnings' | 'recent'> {
  if (request.progress.verdict) return request.progress.verdict;
  const then = isFinal(request.status)
    ? {
        circumstances: { ...moment.circumstances, changed: false, recent: NOTHING_RECENT },
        now: Date.parse(request.createdAt),
      }
    : moment;
  return { warnings: warningsOf(request, then), recent: then.circumstances.recent };
}

/** The whole request, for a viewer who is known to be allowed to see it. */
export function fullView(request: RequestState, viewer: Actor, moment: Moment): CheckRequest {
  const { particulars, progress } = request;
  const { requester, deviceId } = particulars;
  const { checker, verdict } = progress;
  const { warnings, recent } = evidenceOf(request, moment);
  const own = viewer.deviceId === deviceId ? undefined : offerHeldBy(request, viewer.user.id);
  const shown = own ?? currentOffer(request);
  const isRequester = viewer.user.id === request.requesterId;
  const laterDose = isRequester ? findLaterDose(request, moment.circumstances.recent) : null;
  // Field by field: spreading these objects took a fifth of a poll's time.
  return {
    id: request.id,
    teamId: request.teamId,
    clientId: request.clientId,
    prescriptionId: request.prescriptionId,
    requesterId: request.requesterId,
    checkerId: request.checkerId,
    status: request.status,
    escalated: request.escalated,
    createdAt: request.createdAt,
    deadlineAt: request.deadlineAt,
    resolvedAt: request.resolvedAt,
    rejectReason: request.rejectReason,
    recordSync: request.recordSync,
    administration: request.administration,
    administrationSync: request.administrationSync,
    recordFailure: request.recordFailure,
    revision: request.revision,
    dose: particulars.dose,
    unit: particulars.unit,
    route: particulars.route,
    plannedAt: particulars.plannedAt,
    note: particulars.note,
    client: particulars.client,
    prescription: particulars.prescription,
    photoIds: particulars.photoIds,
    pack: particulars.pack,
    warnings,
    recent,
    outdated: isUnrecordedApproval(request) && (moment.circumstances.changed || laterDose !== null),
    laterDose,
    requesterName: requester.displayName,
    steps: progress.steps,
    recipientRole: progress.recipientRole,
    currentRecipientId: request.status === 'accepted' ? request.checkerId : (shown?.userId ?? null),
    offeredAt: shown ? toIso(shown.offeredAt) : null,
    offerEndsAt: shown ? toIso(shown.endsAt) : null,
    offerId: own?.id ?? null,
    checkerName: checker?.displayName ?? null,
    checkerInvitedBy: checker?.invitedBy ?? null,
    checkerPack: verdict?.pack ?? null,
    rejectText: verdict?.text ?? null,
    now: toIso(moment.now),
  };
}

/** What this person may see of a request. For a stranger, it does not exist. */
export function viewFor(request: RequestState, viewer: Viewer, moment: Moment): RequestView {
  if (maySee(request, viewer)) return fullView(request, viewer, moment);
  if (!mayKnowOf(request, viewer)) throw new Refusal('not_found');
  return {
    id: request.id,
    lost: whyLost(request),
    revision: request.revision,
    now: toIso(moment.now),
  };
}
