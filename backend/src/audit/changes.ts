import { formatDose, type Terms } from '@duovink/core';

/** As "dose: 8 → 10", or empty if nothing differs. */
export function describeChanges<Row>(
  before: Row,
  after: Row,
  fields: readonly (keyof Row & string)[]
): string {
  const show = (value: unknown): string => String(value ?? '') || '–';
  return fields
    .filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]))
    .map((field) => `${field}: ${show(before[field])} → ${show(after[field])}`)
    .join('; ');
}

export function describeTerms(terms: Terms): string {
  return `${terms.medicineName}, ${formatDose(terms, 'nl')}`;
}
