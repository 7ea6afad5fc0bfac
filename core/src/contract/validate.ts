import type * as z from 'zod';
import { isRefusalCode, Refusal, type RefusalCode } from '../refusal';

export function causeOf(issue: z.core.$ZodIssue): RefusalCode {
  if ('input' in issue && issue.input === undefined) return 'required';
  return isRefusalCode(issue.message) ? issue.message : 'invalid_input';
}

/** The parsed input. Throws a refusal that names the first wrong field and why. */
export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue ? causeOf(issue) : 'invalid_input', issue?.path.join('.') || undefined);
}
