import type { Reach, Role } from './contract/people';
import { TIMING } from './limits';

/** From the start up to, but not including, the end. */
export interface Span {
  startsAt: number;
  endsAt: number;
}

/** A device with a push token. */
export interface RegisteredDevice {
  deviceId: string;
  connected: boolean;
  heardAt: number;
}

/** A member of the team, or someone with a backup shift around now. */
export interface RosterPerson {
  userId: string;
  displayName: string;
  phone: string | null;
  /** Null for a backup from outside the team. */
  role: Role | null;
  /** When they chose Available; null while busy. */
  availableSince: number | null;
  shifts: Span[];
  devices: RegisteredDevice[];
}

export interface Roster {
  timeoutSec: number;
  /** Members in forwarding order, then outsiders. */
  people: RosterPerson[];
}

export function isAvailable(
  { availableSince }: Pick<RosterPerson, 'availableSince'>,
  now: number
): boolean {
  return availableSince !== null && now < availableSince + TIMING.availability;
}

export function isOnShift({ shifts }: Pick<RosterPerson, 'shifts'>, instant: number): boolean {
  return shifts.some(({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt);
}

export function toSpan({ startsAt, endsAt }: { startsAt: string; endsAt: string }): Span {
  return { startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt) };
}

/** Who could answer a request that this person sent now, and whom to phone otherwise. */
export function reachFor(roster: Roster, userId: string, now: number): Reach {
  const others = roster.people.filter((person) => person.userId !== userId);
  const isReachable = (person: RosterPerson): boolean =>
    person.devices.some((device) => device.connected);
  return {
    colleagues: others.filter((person) => isAvailable(person, now) && isReachable(person)).length,
    contacts: others
      .filter((person) => isOnShift(person, now) || person.role === 'coordinator')
      .map((person): Reach['contacts'][number] => ({
        userId: person.userId,
        displayName: person.displayName,
        role: isOnShift(person, now) ? 'backup' : 'coordinator',
        phone: person.phone,
        reachable: isReachable(person),
      }))
      .sort((a, b) => a.role.localeCompare(b.role)),
  };
}

/** The parts of a period that no shift covers. */
export function rosterGaps(shifts: Span[], period: Span): Span[] {
  const gaps: Span[] = [];
  let coveredUntil = period.startsAt;
  const end = { startsAt: period.endsAt, endsAt: Infinity };
  for (const { startsAt, endsAt } of [...shifts, end].sort((a, b) => a.startsAt - b.startsAt)) {
    if (startsAt > coveredUntil) gaps.push({ startsAt: coveredUntil, endsAt: startsAt });
    coveredUntil = Math.max(coveredUntil, endsAt);
  }
  return gaps;
}
