import { toIso } from '../calendar';
import type { FinalStatus, RecipientRole, Step } from '../contract/requests';
import { SECOND } from '../limits';
import type { RosterPerson } from '../roster';
import { openOffers, type Offer, type OfferEnd, type RequestState, type World } from './state';

// These change the draft that they are given. dispatch() makes that draft.

const STEP_AT_END: Record<OfferEnd, Step['kind'] | null> = {
  accepted: 'accepted',
  declined: 'declined',
  timed_out: 'timed_out',
  undelivered: 'timed_out',
  escalation: 'timed_out',
  withdrawn: null,
};

function addStep(
  { id, progress }: RequestState,
  offer: Offer,
  kind: Step['kind'],
  now: number
): void {
  const { userId, displayName, role } = offer;
  const step: Step = {
    id: `${id}.s${progress.steps.length + 1}`,
    requestId: id,
    userId,
    displayName,
    role,
    kind,
    at: toIso(now),
  };
  progress.steps.push(offer.ended === 'undelivered' ? { ...step, undelivered: true } : step);
}

export function makeOffer(
  draft: RequestState,
  { userId, displayName }: RosterPerson,
  role: RecipientRole,
  { roster, now }: World
): void {
  const offer: Offer = {
    id: `${draft.id}.o${draft.progress.offers.length + 1}`,
    userId,
    displayName,
    role,
    offeredAt: now,
    answerBy: now + roster.timeoutSec * SECOND,
    endsAt: Date.parse(draft.deadlineAt),
    confirmed: false,
    ended: null,
  };
  draft.progress.offers.push(offer);
  draft.status = 'offered';
  draft.escalated ||= role !== 'colleague';
  addStep(draft, offer, role === 'colleague' ? 'offered' : 'escalated', now);
}

export function endOffer(draft: RequestState, offer: Offer, why: OfferEnd, now: number): void {
  offer.ended = why;
  offer.endsAt = now;
  const kind = STEP_AT_END[why];
  if (kind) addStep(draft, offer, kind, now);
}

export function withdrawOffers(draft: RequestState, now: number): void {
  for (const offer of openOffers(draft)) endOffer(draft, offer, 'withdrawn', now);
}

export function close(draft: RequestState, status: FinalStatus, now: number): void {
  withdrawOffers(draft, now);
  draft.status = status;
  draft.resolvedAt = toIso(now);
  draft.dueAt = null;
  draft.progress.recipientRole = null;
}
