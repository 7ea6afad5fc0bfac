import { isAvailable, isOnShift, type RegisteredDevice, type RosterPerson } from '../roster';
import type { Offer, RequestState, World } from './state';

/** Two people means two devices, so the one that sent the request never counts. */
function devicesOf(person: RosterPerson, request: RequestState): RegisteredDevice[] {
  if (person.userId === request.requesterId) return [];
  return person.devices.filter(({ deviceId }) => deviceId !== request.particulars.deviceId);
}

function offersTo(person: RosterPerson, request: RequestState): Offer[] {
  return request.progress.offers.filter(({ userId }) => userId === person.userId);
}

export function nextColleague(
  request: RequestState,
  { roster, now }: World
): RosterPerson | undefined {
  return roster.people.find((person) => {
    const live = devicesOf(person, request).filter(({ connected }) => connected);
    const hadNoFairChance = ({ ended, endsAt }: Offer): boolean =>
      ended === 'escalation' ||
      (ended === 'undelivered' && live.some(({ heardAt }) => heardAt >= endsAt));
    return (
      isAvailable(person, now) &&
      live.length > 0 &&
      offersTo(person, request).every(hadNoFairChance)
    );
  });
}

export interface Escalation {
  role: 'backup' | 'coordinator';
  people: RosterPerson[];
}

/** The backups who have not had an escalated offer yet, or else such coordinators. */
export function nextEscalation(
  request: RequestState,
  { roster, now }: World
): Escalation | undefined {
  const unasked = roster.people.filter(
    (person) =>
      devicesOf(person, request).length > 0 &&
      offersTo(person, request).every(({ role }) => role === 'colleague')
  );
  const backups = unasked.filter((person) => isOnShift(person, now));
  if (backups.length > 0) return { role: 'backup', people: backups };
  const coordinators = unasked.filter(({ role }) => role === 'coordinator');
  return coordinators.length > 0 ? { role: 'coordinator', people: coordinators } : undefined;
}

/** The person, while the membership or shift that brought them the offer still exists. */
export function standingOf(offer: Offer, { roster }: World): RosterPerson | undefined {
  return roster.people.find(
    (person) =>
      person.userId === offer.userId &&
      (offer.role === 'backup' ? isOnShift(person, offer.offeredAt) : person.role !== null)
  );
}

export function mayKeep(offer: Offer, request: RequestState, world: World): boolean {
  const person = standingOf(offer, world);
  if (!person || devicesOf(person, request).length === 0) return false;
  return offer.role !== 'colleague' || person.availableSince !== null;
}
