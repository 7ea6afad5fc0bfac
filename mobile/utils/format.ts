import {
  addDays,
  formatAmount,
  formatDose,
  HOUR,
  MINUTE,
  wallClock,
  type Language,
} from '@duovink/core';
import type { Translate } from '../locales';

const LOCALES = { nl: 'nl-NL', en: 'en-GB' };
const STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
} as const;
const formats = new Map<string, Intl.DateTimeFormat>();

/** Read and shown in UTC, so that no time zone can move it a day. */
function formatDate(date: string, language: Language, style: keyof typeof STYLES = 'long'): string {
  const format =
    formats.get(language + style) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...STYLES[style], timeZone: 'UTC' });
  formats.set(language + style, format);
  return format.format(Date.parse(date));
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export interface Formatter {
  date(date: string, style?: keyof typeof STYLES): string;
  time(instant: string | number): string;
  /** As "today 08:00". */
  moment(instant: string | number): string;
  age(milliseconds: number): string;
  amount(value: number): string;
  dose(dose: Parameters<typeof formatDose>[0]): string;
  client(client: { initials: string; birthDate: string }): string;
}

/** Times are the organisation's, like the prescribed ones, whatever zone the phone is set to. */
export function createFormatter(
  language: Language,
  t: Translate,
  timeZone: string,
  now: () => number
): Formatter {
  const onWall = (instant: string | number): { date: string; time: string } =>
    wallClock(new Date(instant).getTime(), timeZone);

  function day(date: string): string {
    const today = onWall(now()).date;
    if (date === today) return t('time.today');
    if (date === addDays(today, -1)) return t('time.yesterday');
    return formatDate(date, language, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  }

  return {
    date: (date, style) => formatDate(date, language, style),
    time: (instant) => onWall(instant).time,
    moment: (instant) => {
      const { date, time } = onWall(instant);
      return `${day(date)} ${time}`;
    },
    age: (age) => {
      if (age < 2 * HOUR) return t('time.minutesAgo', { n: Math.floor(age / MINUTE) });
      return age < 48 * HOUR
        ? t('time.hoursAgo', { n: Math.floor(age / HOUR) })
        : t('time.daysAgo', { n: Math.floor(age / HOUR / 24) });
    },
    amount: (value) => formatAmount(value, language),
    dose: (dose) => formatDose(dose, language),
    client: ({ initials, birthDate }) => `${initials} · ${formatDate(birthDate, language)}`,
  };
}
