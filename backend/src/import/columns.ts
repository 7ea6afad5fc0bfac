import {
  fold,
  knownUnit,
  orBlank,
  typedDateSchema,
  typedDoseSchema,
  typedTimesSchema,
  type Language,
  type Route,
} from '@duovink/core';
import * as z from 'zod';
import type { Column } from '../spreadsheet';

const ROUTES: Record<Route, string[]> = {
  oral: ['oral', 'oraal', 'po', 'peros'],
  sc: ['sc', 'subcutaan', 'subcutaneous', 'subcut', 'onderhuids'],
  im: ['im', 'intramusculair', 'intramuscular'],
  iv: ['iv', 'intraveneus', 'intravenous'],
  other: ['other', 'otherroute', 'overig', 'overige', 'anders'],
};
const YES = ['ja', 'j', 'yes', 'y', 'true', 'waar', '1'];
const NO = ['nee', 'n', 'no', 'false', 'onwaar', '0'];

const filled = z.string().min(1, 'required');
const word = <Value>(
  read: (text: string) => Value | undefined,
  cause: string
): z.ZodType<unknown, string> =>
  filled.transform(read).refine((value) => value !== undefined, cause);
// As 8,71235E+12, 100231.0 or 100.231.
const code = z
  .string()
  .refine(
    (text) => !/^(\d([.,]\d+)?e\+\d+|\d[.,]\d+e\d+|\d+[.,]0+|\d{1,3}([.,]\d{3})+)$/i.test(text),
    'number_damaged'
  );

const amount = z
  .string()
  .refine((text) => !/\de[+-]\d+$/i.test(text), 'number_damaged')
  .pipe(typedDoseSchema);
// A date cell that lost its format is a count of days, from either 1900 or 1904.
const date = z
  .string()
  .refine((text) => !/^\d{5}$/.test(text), 'number_damaged')
  .pipe(typedDateSchema);

interface ImportColumn extends Record<Language, string> {
  also: string[];
  cell: z.ZodType<unknown, string>;
  optional?: true;
}

/** Each column's headers, and how its text is read. The contract's own rules then judge the values. */
export const COLUMNS: Record<string, ImportColumn> = {
  recordId: {
    en: 'record_id',
    nl: 'dossiernummer',
    also: ['dossier', 'dossiernr', 'dossier id', 'cliëntnummer', 'cliëntnr', 'cliënt id'],
    cell: code,
  },
  initials: { en: 'initials', nl: 'initialen', also: ['voorletters'], cell: z.string() },
  birthDate: {
    en: 'birth_date',
    nl: 'geboortedatum',
    also: ['date of birth', 'geb. datum'],
    cell: date,
  },
  medicineName: {
    en: 'medicine',
    nl: 'medicijn',
    also: ['medicine name', 'geneesmiddel', 'medicatie', 'middel'],
    cell: z.string(),
  },
  dose: { en: 'dose', nl: 'dosis', also: ['dosering'], cell: amount },
  unit: { en: 'unit', nl: 'eenheid', also: [], cell: word(knownUnit, 'unit_unknown') },
  route: {
    en: 'route',
    nl: 'toedieningsweg',
    also: ['toedienweg', 'toedieningswijze', 'toediening'],
    cell: word(
      (text) => Object.entries(ROUTES).find(([, names]) => names.includes(fold(text)))?.[0],
      'route_unknown'
    ),
  },
  highRisk: {
    en: 'high_risk',
    nl: 'risicovol',
    also: ['hoog risico', 'risico', 'risicovolle medicatie', 'dubbele controle'],
    cell: word(
      (text) => YES.includes(fold(text)) || (NO.includes(fold(text)) ? false : undefined),
      'yes_or_no'
    ),
  },
  barcode: {
    en: 'barcode',
    nl: 'barcode',
    also: ['streepjescode', 'gtin', 'ean'],
    cell: code,
    optional: true,
  },
  maxDose: {
    en: 'max_dose',
    nl: 'hoogste dosis',
    also: ['highest dose', 'max dosis', 'maximale dosis', 'maximumdosis'],
    cell: orBlank(amount),
    optional: true,
  },
  times: {
    en: 'times',
    nl: 'tijden',
    also: ['time', 'times of day', 'tijd', 'tijdstip', 'tijdstippen', 'toedientijden'],
    cell: typedTimesSchema,
    optional: true,
  },
  minIntervalHours: {
    en: 'min_interval_hours',
    nl: 'minimale tussentijd (uur)',
    also: ['least interval (hours)', 'interval (hours)', 'interval (uur)', 'tussentijd (uur)'],
    cell: orBlank(amount),
    optional: true,
  },
  endsOn: {
    en: 'end_date',
    nl: 'einddatum',
    also: ['ends on', 'last day', 'laatste dag'],
    cell: orBlank(date),
    optional: true,
  },
  instruction: {
    en: 'instruction',
    nl: 'instructie',
    also: ['instructions', 'gebruiksinstructie'],
    cell: z.string(),
    optional: true,
  },
};

const BY_HEADER = new Map(
  Object.entries(COLUMNS).flatMap(([field, { en, nl, also }]) =>
    [en, nl, ...also].map((header) => [fold(header), field])
  )
);

export function fieldNamed(header: string): string | undefined {
  return BY_HEADER.get(fold(header));
}

/** A title above the header does not name three of our columns. */
export function isHeader(row: string[]): boolean {
  return row.filter(fieldNamed).length >= 3;
}

/** All text, so that Excel leaves leading zeros and long barcodes alone. */
export function templateColumns(language: Language): Column[] {
  return Object.values(COLUMNS).map((column) => ({
    title: column[language],
    width: 24,
    format: 'text',
  }));
}
