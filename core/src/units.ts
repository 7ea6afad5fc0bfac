import type { Language } from './contract/fields';
import { formatAmount } from './dose';

interface Unit extends Record<Language, readonly [one: string, many?: string]> {
  aliases: readonly string[];
}

const UNITS: Record<string, Unit> = {
  units: {
    nl: ['eenheid', 'eenheden'],
    en: ['unit', 'units'],
    aliases: ['ie', 'iu', 'e', 'eh', 'u'],
  },
  mg: { nl: ['mg'], en: ['mg'], aliases: ['milligram', 'milligrams'] },
  microgram: {
    nl: ['microgram'],
    en: ['microgram'],
    aliases: ['µg', 'μg', 'ug', 'mcg', 'microg', 'micrograms'],
  },
  g: { nl: ['gram'], en: ['gram'], aliases: ['gr', 'grams'] },
  ml: { nl: ['ml'], en: ['ml'], aliases: ['milliliter', 'millilitre'] },
  mmol: { nl: ['mmol'], en: ['mmol'], aliases: [] },
  tablet: { nl: ['tablet', 'tabletten'], en: ['tablet', 'tablets'], aliases: ['tab', 'tabl'] },
  capsule: { nl: ['capsule', 'capsules'], en: ['capsule', 'capsules'], aliases: ['caps'] },
  drop: { nl: ['druppel', 'druppels'], en: ['drop', 'drops'], aliases: [] },
  patch: { nl: ['pleister', 'pleisters'], en: ['patch', 'patches'], aliases: [] },
  piece: { nl: ['stuk', 'stuks'], en: ['piece', 'pieces'], aliases: ['st'] },
};

export const KNOWN_UNITS = Object.keys(UNITS);

const bySpelling = new Map(
  Object.entries(UNITS).flatMap(([name, { nl, en, aliases }]) =>
    [name, ...nl, ...en, ...aliases].map((spelling) => [spelling, name] as const)
  )
);

/** The one name of a unit, however it was spelled. */
export function knownUnit(text: string): string | undefined {
  // An upper-cased micro sign looks like an M, so nobody can tell what was meant.
  if (text.includes('\u039c')) return undefined;
  return bySpelling.get(text.toLowerCase().replace(/[.\s]/g, ''));
}

export function isSameUnit(a: string, b: string): boolean {
  return formatUnit(a, 'en') === formatUnit(b, 'en');
}

export function formatUnit(unit: string, language: Language, amount?: number): string {
  const [one, many = one] = UNITS[knownUnit(unit) ?? '']?.[language] ?? [
    unit.replace(/(^|[\s/])(µg|μg|ug|mcg)\b/g, '$1microgram'),
  ];
  return amount === 1 ? one : many;
}

export function formatDose(
  { dose, maxDose, unit }: { dose: number; maxDose?: number | null; unit: string },
  language: Language
): string {
  const upTo = maxDose
    ? ` ${language === 'nl' ? 'tot' : 'to'} ${formatAmount(maxDose, language)}`
    : '';
  return `${formatAmount(dose, language)}${upTo} ${formatUnit(unit, language, maxDose ?? dose)}`;
}
