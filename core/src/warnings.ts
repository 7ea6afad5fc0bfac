import { clockDistance, wallClock } from './calendar';
import type { Prescription } from './contract/clients';
import type { Route } from './contract/fields';
import {
  warningSchema,
  type Pack,
  type Recent,
  type Right,
  type Warning,
} from './contract/requests';
import { DAY, HOUR, LIMITS, TIMING } from './limits';
import { isExpired } from './pack';

/** What is true around a request at this moment, and may differ the next. */
export interface Circumstances {
  /** The prescription or client was edited, stopped or archived since the request copied them. */
  changed: boolean;
  recent: Recent;
  timeZone: string;
}

export const NOTHING_RECENT: Recent = { lastDose: null, lastRejection: null, otherOpen: null };

/** A dose as prepared: a sent request, or a form that is still being filled in. */
export interface PreparedDose {
  requesterId: string;
  prescription: Prescription;
  dose: number | null;
  route: Route;
  plannedAt: string;
  packs: (Pack | null)[];
}

/** With these, nobody can approve. */
export const BLOCKING_WARNINGS = [
  'prescription_changed',
  'pack_expired',
] as const satisfies Warning[];

/** An approval must name these as seen. */
export const WARNINGS_TO_CONFIRM: readonly Warning[] = [
  'different_product',
  'too_soon',
  'other_request_open',
];

/** The warnings that mean "this differs from the prescription", for each thing that is ticked. */
export const WARNINGS_ABOUT: Record<Right, readonly Warning[]> = {
  client: [],
  medicine: ['different_product'],
  dose: ['dose_tenfold_high', 'dose_tenfold_low', 'dose_out_of_range', 'dose_differs'],
  route: ['route_differs'],
  time: ['far_from_prescribed_time', 'planned_for_another_time'],
};

export function isInForce(
  { active, endsOn }: Pick<Prescription, 'active' | 'endsOn'>,
  today: string
): boolean {
  return active && (endsOn === null || today <= endsOn);
}

function doseWarning(prepared: number, { dose, maxDose }: Prescription): Warning | null {
  // In whole ten-thousandths, since 10 × 0.07 is not 0.7 in floating point.
  const exact = (amount: number): number => Math.round(amount * 10 ** LIMITS.doseDecimals);
  const [given, least, most] = [exact(prepared), exact(dose), exact(maxDose ?? dose)];
  if (given >= least && given <= most) return null;
  // Just outside a wide range is a miss, not a slipped decimal point.
  if (given >= 10 * least && given >= 2 * most) return 'dose_tenfold_high';
  if (10 * given <= most && 2 * given <= least) return 'dose_tenfold_low';
  return maxDose === null ? 'dose_differs' : 'dose_out_of_range';
}

function timeWarning(
  { prescription: { times }, plannedAt }: PreparedDose,
  timeZone: string,
  now: number
): Warning | null {
  if (times.length === 0) return null;
  const planned = Date.parse(plannedAt);
  const { time } = wallClock(planned, timeZone);
  if (times.every((each) => clockDistance(each, time) > TIMING.timeTolerance))
    return 'far_from_prescribed_time';
  // Otherwise typing the prescribed time would hide a late dose.
  return Math.abs(planned - now) > TIMING.timeTolerance ? 'planned_for_another_time' : null;
}

export function gravestFirst(found: (Warning | null | false)[]): Warning[] {
  return warningSchema.options.filter((warning) => found.includes(warning));
}

export function packWarnings(packs: (Pack | null)[], today: string): Warning[] {
  return gravestFirst([
    packs.some((pack) => isExpired(pack, today)) && 'pack_expired',
    packs.some((pack) => pack?.match === 'different') && 'different_product',
  ]);
}

/** Every warning that applies. The form, the checker's screen and the record entry all use this. */
export function findWarnings(
  prepared: PreparedDose,
  { changed, recent, timeZone }: Circumstances,
  now: number
): Warning[] {
  const { prescription, dose } = prepared;
  const { minIntervalHours, editedBy } = prescription;
  const today = wallClock(now, timeZone).date;
  const editedAt = Date.parse(prescription.editedAt);
  const isWithin = (event: { at: string } | null, span: number): boolean =>
    event !== null && now - Date.parse(event.at) < span;
  return gravestFirst([
    (changed || !isInForce(prescription, today)) && 'prescription_changed',
    ...packWarnings(prepared.packs, today),
    dose !== null && doseWarning(dose, prescription),
    prepared.route !== prescription.route && 'route_differs',
    timeWarning(prepared, timeZone, now),
    isWithin(
      recent.lastDose,
      minIntervalHours ? minIntervalHours * HOUR : TIMING.defaultInterval
    ) && 'too_soon',
    recent.otherOpen && 'other_request_open',
    isWithin(recent.lastRejection, TIMING.recentRejection) && 'recently_rejected',
    editedBy === prepared.requesterId &&
      now - editedAt < 2 * DAY &&
      wallClock(editedAt, timeZone).date === today &&
      'edited_by_requester',
  ]);
}
