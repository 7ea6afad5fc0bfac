import { isGivenAtInRange } from '../administration';
import { toIso } from '../calendar';
import { isFinal, type Administration, type Approval, type Rejection } from '../contract/requests';
import { comparePack } from '../pack';
import type { RefusalCode } from '../refusal';
import { BLOCKING_WARNINGS, WARNINGS_TO_CONFIRM } from '../warnings';
import { close, endOffer, withdrawOffers } from './offers';
import {
  offerHeldBy,
  warningsOf,
  type Actor,
  type Progress,
  type RequestState,
  type World,
} from './state';

type Decision = ({ type: 'approve' } & Approval) | ({ type: 'reject' } & Rejection);

/** Something that a person does to a request. */
export type Action =
  | Decision
  | { type: 'accept' | 'cancel' | 'retry_record' }
  | { type: 'decline'; offerId?: string | null }
  | ({ type: 'administer' } & Administration);

export type Command =
  | { type: 'act'; actor: Actor; action: Action }
  | { type: 'confirm'; userId: string; deviceId: string }
  | { type: 'signed_out'; userId: string }
  | { type: 'tick' };

/** A refusal, or nothing: the action was carried out, or had been already. */
type Outcome = RefusalCode | void;

const isSendingDevice = (request: RequestState, { deviceId }: { deviceId: string }): boolean =>
  deviceId === request.particulars.deviceId;

function confirm(draft: RequestState, device: { userId: string; deviceId: string }): Outcome {
  const offer = offerHeldBy(draft, device.userId);
  if (offer && !isSendingDevice(draft, device)) offer.confirmed = true;
}

function accept(draft: RequestState, actor: Actor, now: number): Outcome {
  const { user } = actor;
  if (user.id === draft.requesterId) return 'own_request';
  if (isSendingDevice(draft, actor)) return 'same_device';
  if (draft.checkerId) return draft.checkerId === user.id ? undefined : 'already_taken';
  if (isFinal(draft.status)) return 'request_closed';
  const offer = offerHeldBy(draft, user.id);
  if (!offer) return 'offer_ended';

  endOffer(draft, offer, 'accepted', now);
  withdrawOffers(draft, now);
  draft.status = 'accepted';
  draft.checkerId = user.id;
  draft.progress.checker = user;
  draft.progress.recipientRole = offer.role;
}

function decline(
  draft: RequestState,
  actor: Actor,
  offerId: string | null | undefined,
  now: number
): Outcome {
  const { user } = actor;
  if (user.id === draft.requesterId) return 'own_request';
  if (isSendingDevice(draft, actor)) return 'same_device';
  if (user.id === draft.checkerId) return 'already_taken';
  if (!draft.progress.offers.some(({ userId }) => userId === user.id)) return 'offer_ended';
  const offer = offerHeldBy(draft, user.id);
  if (offer && (offerId ?? offer.id) === offer.id) endOffer(draft, offer, 'declined', now);
}

function cancel(draft: RequestState, { user }: Actor, now: number): Outcome {
  if (user.id !== draft.requesterId) return 'requester_only';
  if (isFinal(draft.status)) return draft.status === 'cancelled' ? undefined : 'request_closed';
  if (draft.checkerId) return 'already_taken';
  close(draft, 'cancelled', now);
}

function objectionTo(
  { seen, seenLastDoseId }: Approval,
  { warnings, recent }: NonNullable<Progress['verdict']>
): Outcome {
  const blocking = BLOCKING_WARNINGS.find((warning) => warnings.includes(warning));
  if (blocking) return blocking;
  const missedOne = warnings.some(
    (warning) => WARNINGS_TO_CONFIRM.includes(warning) && !seen.includes(warning)
  );
  const sawOlderDose =
    warnings.includes('too_soon') &&
    seenLastDoseId &&
    seenLastDoseId !== recent.lastDose?.requestId;
  if (missedOne || sawOlderDose) return 'warning_unseen';
}

function decide(draft: RequestState, actor: Actor, decision: Decision, world: World): Outcome {
  const status = decision.type === 'approve' ? 'approved' : 'rejected';
  if (actor.user.id === draft.requesterId) return 'own_request';
  const isChecker = actor.user.id === draft.checkerId;
  if (isFinal(draft.status))
    return isChecker && draft.status === status ? undefined : 'request_closed';
  if (!isChecker) return 'checker_only';
  if (isSendingDevice(draft, actor)) return 'same_device';

  const pack = decision.packCode
    ? comparePack(decision.packCode, draft.particulars.prescription.barcode)
    : null;
  const text = (decision.type === 'reject' && decision.text) || null;
  const verdict = {
    warnings: warningsOf(draft, world, pack),
    recent: world.circumstances.recent,
    pack,
    text,
  };
  const objection = decision.type === 'approve' && objectionTo(decision, verdict);
  if (objection) return objection;

  close(draft, status, world.now);
  draft.progress.verdict = verdict;
  draft.rejectReason = decision.type === 'reject' ? decision.reason : null;
  draft.recordSync = 'pending';
}

function recordAdministration(
  draft: RequestState,
  { user }: Actor,
  { given, reason, givenAt }: Administration,
  now: number
): Outcome {
  if (user.id !== draft.requesterId) return 'requester_only';
  const approvedAt = draft.resolvedAt;
  if (draft.status !== 'approved' || !approvedAt) return 'not_approved';
  if (draft.administration)
    return draft.administration.given === given ? undefined : 'already_recorded';

  let effectiveTime = now;
  if (given && givenAt) {
    if (!isGivenAtInRange(givenAt, approvedAt, now)) return 'given_at_out_of_range';
    effectiveTime = Math.max(Date.parse(givenAt), Date.parse(approvedAt));
  }
  draft.administration = {
    given,
    reason: given ? null : (reason ?? null),
    at: toIso(effectiveTime),
    recordedAt: toIso(now),
  };
  draft.administrationSync = 'pending';
}

function retryRecord(draft: RequestState): Outcome {
  if (!draft.recordSync) return 'nothing_to_store';
  if (draft.recordSync === 'failed') draft.recordSync = 'pending';
  if (draft.administrationSync === 'failed') draft.administrationSync = 'pending';
  draft.recordFailure = null;
}

/** A checker who signs out frees the requester to send it again. */
function signOut(draft: RequestState, userId: string, now: number): Outcome {
  if (draft.status === 'accepted' && draft.checkerId === userId) close(draft, 'expired', now);
}

export function carryOut(
  draft: RequestState,
  command: Exclude<Command, { type: 'tick' }>,
  world: World
): Outcome {
  const { now } = world;
  if (command.type === 'confirm') return confirm(draft, command);
  if (command.type === 'signed_out') return signOut(draft, command.userId, now);
  const { actor, action } = command;
  switch (action.type) {
    case 'accept':
      return accept(draft, actor, now);
    case 'decline':
      return decline(draft, actor, action.offerId, now);
    case 'cancel':
      return cancel(draft, actor, now);
    case 'approve':
    case 'reject':
      return decide(draft, actor, action, world);
    case 'administer':
      return recordAdministration(draft, actor, action, now);
    case 'retry_record':
      return retryRecord(draft);
  }
}
