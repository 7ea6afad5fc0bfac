import * as z from 'zod';
import { doseProblem } from '../dose';
import { LIMITS } from '../limits';

// A rule's message is a refusal code, so that the server and the forms name the same cause.

export const languageSchema = z.enum(['nl', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const routeSchema = z.enum(['oral', 'sc', 'im', 'iv', 'other'], {
  error: ({ input }) => (input ? 'invalid_input' : 'required'),
});
export type Route = z.infer<typeof routeSchema>;

export const idSchema = z.guid().toLowerCase();

const inOurEra = (text: string): boolean => text >= '1900' && text < '2200';

export const dateSchema = z.iso.date('date_invalid').refine(inOurEra, 'date_invalid');

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'date_invalid', abort: true })
  .refine(inOurEra, 'date_invalid')
  .overwrite((text) => new Date(text).toISOString());

export const doseSchema = z.number('dose_not_a_number').superRefine((value, context) => {
  const problem = doseProblem(value);
  if (problem) context.addIssue(problem);
});

// Control characters, half an emoji, and the overrides that show digits in another order.
const UNSAFE =
  /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\u202a-\u202e\u2066-\u2069\ufffe\uffff\ud800-\udfff]/u;

export function textSchema(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .refine((text) => [...text].length <= most, 'too_long')
    .refine((text) => !UNSAFE.test(text), 'text_invalid')
    .meta({ maxLength: most });
}

export function lineSchema(most: number = LIMITS.nameLength): z.ZodString {
  return textSchema(most)
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .min(1, 'required');
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, { error: 'too_long', abort: true })
  .regex(z.regexes.html5Email, 'email_invalid');

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,13}_\d{1,15}$/, 'cursor_invalid')
    .optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize.most)
    .default(LIMITS.pageSize.usual),
});

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function listOf<Item>(item: z.ZodType<Item>): z.ZodType<List<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list that is short enough to need no second page. */
export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}
