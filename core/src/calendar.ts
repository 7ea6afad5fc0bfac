import { DAY, MINUTE } from './limits';

export interface WallClock {
  /** As 2027-01-31. */
  date: string;
  /** As 08:00. */
  time: string;
}

interface Zone {
  format: Intl.DateTimeFormat;
  last?: { minute: number; clock: WallClock };
}

// Intl is slow, and nearly every call asks for the current minute.
const zones = new Map<string, Zone>();

/** What a calendar and a clock on the wall show at an instant. */
export function wallClock(instant: number, timeZone: string): WallClock {
  const zone: Zone = zones.get(timeZone) ?? {
    format: new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
  };
  zones.set(timeZone, zone);
  const minute = Math.floor(instant / MINUTE);
  if (zone.last?.minute !== minute) {
    const [day, month, year, hours, minutes] = zone.format.format(instant).split(/\D+/);
    zone.last = { minute, clock: { date: `${year}-${month}-${day}`, time: `${hours}:${minutes}` } };
  }
  return zone.last.clock;
}

/** The instant at which the wall shows this. Of an hour that comes twice, it gives the later. */
export function instantOf({ date, time }: WallClock, timeZone: string): number {
  const asUtc = (clock: WallClock): number => Date.parse(`${clock.date}T${clock.time}:00Z`);
  const wanted = asUtc({ date, time });
  const correct = (guess: number): number => guess + wanted - asUtc(wallClock(guess, timeZone));
  // Twice, because the first guess may lie across a clock change.
  return correct(correct(wanted));
}

export function floorToMinute(instant: number): number {
  return Math.floor(instant / MINUTE) * MINUTE;
}

export function toIso(instant: number): string {
  return new Date(instant).toISOString();
}

/** The calendar date, or null where there is no such day. */
export function calendarDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}

export function addDays(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

/** The shorter way round the clock between two times of day, in milliseconds. */
export function clockDistance(a: string, b: string): number {
  const sinceMidnight = (time: string): number => Date.parse(`1970-01-01T${time}:00Z`);
  const apart = Math.abs(sinceMidnight(a) - sinceMidnight(b));
  return Math.min(apart, DAY - apart);
}

/** Reads times of day as people list them ("8:00, 17.30 en 22u"), or gives null. */
export function readTimes(text: string): string[] | null {
  const words = text
    .toLowerCase()
    .replace(/\s([ap]m)\b/g, '$1')
    .split(/[\s,;/+&|]+/);
  const times = new Set<string>();
  for (const word of words.filter((each) => !['', 'en', 'and', 'uur', 'u'].includes(each))) {
    const [, hours, minutes = '00', half] =
      /^(\d{1,2})(?:[:.u]([0-5]\d)(?::00)?)?(?:u|uur|([ap])m)?$/.exec(word) ?? [];
    // A bare number may be a count ("2" a day) or half of "8,15".
    if (hours === undefined || (word === hours && !words.includes('uur'))) return null;
    if (Number(hours) > (half ? 12 : 23)) return null;
    const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
    times.add(`${String(hour).padStart(2, '0')}:${minutes}`);
  }
  return [...times].sort();
}
