import {
  amountAsTyped,
  dateAsTyped,
  knownUnit,
  orBlank,
  TERM_NAMES,
  termsSchema,
  typedDateSchema,
  typedDoseSchema,
  typedTimesSchema,
  type Language,
  type Terms,
} from '@duovink/core';
import type * as z from 'zod';

export const typedTermsSchema = termsSchema.extend({
  dose: typedDoseSchema,
  maxDose: orBlank(typedDoseSchema),
  times: typedTimesSchema,
  minIntervalHours: orBlank(typedDoseSchema),
  endsOn: orBlank(typedDateSchema),
});

/** A new prescription starts without a unit or route, so that neither is saved by oversight. */
export function termsAsTyped(
  terms: Partial<Terms> = {},
  language: Language
): Partial<z.input<typeof typedTermsSchema>> {
  const {
    medicineName = '',
    unit = '',
    route,
    highRisk = true,
    barcode = null,
    instruction = null,
    times = [],
  } = terms;
  const amount = (value?: number | null): string => (value ? amountAsTyped(value, language) : '');
  return {
    medicineName,
    route,
    highRisk,
    barcode,
    instruction,
    unit: knownUnit(unit) ?? unit,
    dose: amount(terms.dose),
    maxDose: amount(terms.maxDose),
    minIntervalHours: amount(terms.minIntervalHours),
    times: times.join(', '),
    endsOn: dateAsTyped(terms.endsOn ?? ''),
  };
}

/** Only what this form changed, so that it cannot undo a colleague's edit to another field. */
export function changedTerms(opened: Terms, saved: Terms): Partial<Terms> {
  const before = { ...opened, unit: knownUnit(opened.unit) ?? opened.unit };
  return Object.fromEntries(
    TERM_NAMES.filter((name) => String(before[name]) !== String(saved[name])).map((name) => [
      name,
      saved[name],
    ])
  );
}
