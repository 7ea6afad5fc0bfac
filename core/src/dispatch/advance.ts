import { toIso } from '../calendar';
import { isFinal } from '../contract/requests';
import { TIMING } from '../limits';
import { mayKeep, nextColleague, nextEscalation, standingOf } from './eligibility';
import { close, endOffer, makeOffer } from './offers';
import { openOffers, type Offer, type OfferEnd, type RequestState, type World } from './state';

const escalationTime = (request: RequestState): number =>
  Date.parse(request.createdAt) + TIMING.escalation;
const confirmBy = (offer: Offer): number => offer.offeredAt + TIMING.confirmation;
const isUnheard = (offer: Offer, now: number): boolean =>
  !offer.confirmed && now >= confirmBy(offer);
const colleagueOffer = (request: RequestState): Offer | undefined =>
  openOffers(request).find(({ role }) => role === 'colleague');

/** An escalated offer is open and has not stalled. */
function awaitsEscalated(request: RequestState, now: number): boolean {
  return openOffers(request).some(
    (offer) => offer.role !== 'colleague' && !isUnheard(offer, now) && now < offer.answerBy
  );
}

/** Escalation will end this colleague's offer no later than their timeout does. */
function isCutShort(offer: Offer, request: RequestState, world: World): boolean {
  return (
    !request.escalated &&
    escalationTime(request) <= offer.answerBy &&
    !!nextEscalation(request, world)
  );
}

function endThatIsDue(offer: Offer, request: RequestState, world: World): OfferEnd | null {
  if (!mayKeep(offer, request, world)) return 'declined';
  if (offer.role !== 'colleague') return null;
  if (isUnheard(offer, world.now)) return 'undelivered';
  if (world.now >= escalationTime(request) && isCutShort(offer, request, world))
    return 'escalation';
  return world.now >= offer.answerBy ? 'timed_out' : null;
}

function askNext(draft: RequestState, world: World): void {
  if (awaitsEscalated(draft, world.now)) return;
  const running = colleagueOffer(draft);
  const colleague = running ? undefined : nextColleague(draft, world);
  const teamHadItsTurn =
    draft.escalated || world.now >= escalationTime(draft) || !(running || colleague);
  const escalation = teamHadItsTurn ? nextEscalation(draft, world) : undefined;
  if (escalation) {
    for (const person of escalation.people) {
      if (running?.userId === person.userId) endOffer(draft, running, 'escalation', world.now);
      makeOffer(draft, person, escalation.role, world);
    }
  } else if (colleague) {
    makeOffer(draft, colleague, 'colleague', world);
  }
}

function nextDue(request: RequestState, now: number): number {
  const onlyWaitsForColleague =
    !request.escalated && now < escalationTime(request) && colleagueOffer(request);
  const moments = [
    Date.parse(request.deadlineAt),
    request.escalated ? Infinity : escalationTime(request),
    onlyWaitsForColleague || awaitsEscalated(request, now) ? Infinity : now + TIMING.lookAgain,
    ...openOffers(request).map((offer) => (offer.confirmed ? offer.answerBy : confirmBy(offer))),
  ];
  return Math.min(...moments.filter((moment) => moment > now));
}

/** Applies whatever has fallen due or changed in the roster, and goes on from the present. */
export function advance(draft: RequestState, world: World): void {
  if (isFinal(draft.status)) return;
  const { now } = world;
  const deadline = Date.parse(draft.deadlineAt);
  if (now >= deadline) return close(draft, 'expired', deadline);

  const accepted = draft.progress.offers.find(({ ended }) => ended === 'accepted');
  if (accepted) {
    draft.dueAt = draft.deadlineAt;
    if (!standingOf(accepted, world)) close(draft, 'expired', now);
    return;
  }

  for (const offer of openOffers(draft)) {
    const end = endThatIsDue(offer, draft, world);
    if (end) endOffer(draft, offer, end, now);
  }
  askNext(draft, world);

  const running = colleagueOffer(draft);
  if (running) {
    running.endsAt = isCutShort(running, draft, world)
      ? escalationTime(draft)
      : Math.min(running.answerBy, deadline);
  }
  draft.progress.recipientRole =
    openOffers(draft)
      .filter((offer) => !isUnheard(offer, now))
      .at(-1)?.role ?? null;
  draft.dueAt = toIso(nextDue(draft, now));
}
