import * as z from 'zod';
import { calendarDate, readTimes } from './calendar';
import { dateSchema } from './contract/fields';
import { readDose } from './dose';
import type { RefusalCode } from './refusal';

// Values as people type them, in a form or in a spreadsheet cell.

type Reading<Value> = { value: Value } | { problem: RefusalCode };

const MONTHS = [
  /^jan/,
  /^feb/,
  /^(maa|mrt|mar)/,
  /^apr/,
  /^(mei|may)/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^dec/,
];

/** With dashes, dots or spaces the day comes first. With slashes, either order is in use. */
export function readDate(typed: string): Reading<string> {
  const text = typed
    .trim()
    .toLowerCase()
    .replace(/[ t]0?0:00(:00(\.0+)?)?z?$/, '');
  if (text === '') return { problem: 'required' };
  const parts = /^(19|20)\d{6}$/.test(text)
    ? [text.slice(0, 4), text.slice(4, 6), text.slice(6)]
    : text.split(/[\s,./\p{Pd}]+/u);
  if (parts.length !== 3 || !parts.every((part) => /^(\d+|[a-z]+)$/.test(part)))
    return { problem: 'date_invalid' };
  const [first = 0, second = 0, third = 0] = parts.map((part) =>
    /\d/.test(part) ? Number(part) : MONTHS.findIndex((month) => month.test(part)) + 1
  );
  const [start = '', middle = '', end = ''] = parts;

  let candidates = [calendarDate(third, second, first)];
  if (/^\d{4}$/.test(start)) candidates = [calendarDate(first, second, third)];
  else if (/^\d\d$/.test(end)) return { problem: 'year_two_digits' };
  else if (/\D/.test(start)) candidates = [calendarDate(third, first, second)];
  else if (text.includes('/') && /\d/.test(middle))
    candidates.push(calendarDate(third, first, second));

  const [value, other] = new Set(candidates.filter((date) => date !== null));
  if (other) return { problem: 'date_ambiguous' };
  return value ? { value } : { problem: 'date_invalid' };
}

export function dateAsTyped(date: string): string {
  return date.split('-').reverse().join('-');
}

function typed<Value>(read: (text: string) => Reading<Value>): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if ('value' in reading) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
}

export const typedDoseSchema = typed(readDose);
export const typedDateSchema = typed(readDate).pipe(dateSchema);
export const typedTimesSchema = typed((text): Reading<string[]> => {
  const value = readTimes(text);
  return value ? { value } : { problem: 'time_invalid' };
});

/** An empty field means "none". */
export function orBlank<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
