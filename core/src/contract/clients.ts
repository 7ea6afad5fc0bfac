import * as z from 'zod';
import { toGtin } from '../pack';
import {
  dateSchema,
  doseSchema,
  idSchema,
  instantSchema,
  lineSchema,
  routeSchema,
  textSchema,
} from './fields';

export const clientSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  initials: z.string(),
  birthDate: dateSchema,
  recordId: z.string(),
  archived: z.boolean(),
  recordCheck: z
    .enum(['match', 'not_found', 'unchecked'])
    .describe('What the care record said of this record id and birth date.'),
  version: z.int(),
});
export type Client = z.infer<typeof clientSchema>;

export const listedClientSchema = clientSchema.extend({
  lookAlike: z
    .boolean()
    .describe('Another client of the team has these initials or this birth date.'),
});
export type ListedClient = z.infer<typeof listedClientSchema>;

export const newClientSchema = z.object({
  initials: lineSchema(20),
  birthDate: dateSchema,
  // FHIR's own rule for an id, less the "." and ".." that a URL would read as a folder.
  recordId: z
    .string()
    .trim()
    .min(1, 'required')
    .regex(/^(?!\.+$)[A-Za-z0-9.-]{1,64}$/, 'record_id_invalid'),
});
export type NewClient = z.infer<typeof newClientSchema>;

export const clientChangeSchema = newClientSchema.extend({ archived: z.boolean() }).partial();

const terms = {
  medicineName: lineSchema(200),
  dose: doseSchema,
  unit: lineSchema(30),
  route: routeSchema,
  highRisk: z.boolean(),
  barcode: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .refine((code) => code === '' || toGtin(code), 'barcode_invalid')
    .nullable()
    .overwrite((code) => code || null),
  instruction: textSchema(1000)
    .nullable()
    .overwrite((text) => text || null),
  maxDose: doseSchema.nullable().describe('Makes the dose a range.'),
  times: z
    .array(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_invalid'))
    .max(24, 'too_long')
    .overwrite((times) => [...new Set(times)].sort()),
  minIntervalHours: z
    .number('interval_invalid')
    .min(0.01, 'interval_invalid')
    .max(366 * 24, 'interval_invalid')
    .nullable(),
  endsOn: dateSchema.nullable().describe('The last day on which it is valid.'),
};

const termsSchema = z.object(terms);
/** What the prescriber decided, without our bookkeeping. */
export type Terms = z.infer<typeof termsSchema>;
export const TERM_NAMES = termsSchema.keyof().options;

export const prescriptionSchema = termsSchema.extend({
  id: idSchema,
  clientId: idSchema,
  active: z.boolean(),
  version: z.int(),
  editedBy: idSchema.nullable(),
  editedAt: instantSchema,
});
export type Prescription = z.infer<typeof prescriptionSchema>;

export const newPrescriptionSchema = termsSchema
  .extend({
    barcode: terms.barcode.default(null),
    instruction: terms.instruction.default(null),
    maxDose: terms.maxDose.default(null),
    times: terms.times.default([]),
    minIntervalHours: terms.minIntervalHours.default(null),
    endsOn: terms.endsOn.default(null),
  })
  .refine(({ dose, maxDose }) => maxDose === null || maxDose > dose, {
    error: 'dose_range_invalid',
    path: ['maxDose'],
  });

export const prescriptionChangeSchema = termsSchema.extend({ active: z.boolean() }).partial();

/** Why an import refuses a file or a cell, beyond the refusals that the forms have too. */
export const IMPORT_CAUSES = {
  file_unreadable: 'This is not a readable CSV or xlsx file',
  file_too_large: 'The file is over 10 MB or 50,000 rows',
  file_empty: 'The file has no prescriptions',
  several_sheets: 'More than one sheet lists prescriptions; keep one',
  column_missing: 'This column is missing',
  column_twice: 'This column appears twice',
  row_damaged: 'This row has a stray quote or more cells than the header',
  text_damaged: 'Characters were lost when this file was saved; save it as xlsx or CSV UTF-8',
  number_damaged: 'Excel shortened this number; format the column as text and type it again',

  unit_unknown: 'This unit is not known',
  route_unknown: 'This route is not known',
  yes_or_no: 'Write yes or no',
  client_conflict: 'Another row gives this record id other initials or another birth date',
  birth_date_changed: 'This record id is already here with another birth date',
  row_twice: 'An earlier row is the same; remove one, or give each its time',
} as const;
export type ImportCause = keyof typeof IMPORT_CAUSES;

export const importReportSchema = z.object({
  applied: z.boolean(),
  rows: z.int(),
  counts: z.object({
    clientsAdded: z.int(),
    clientsChanged: z.int(),
    clientsUnverified: z.int(),
    added: z.int(),
    stopped: z.int(),
    unchanged: z.int(),
    problems: z.int(),
  }),
  changes: z
    .array(z.object({ kind: z.enum(['add', 'stop']), client: newClientSchema, terms: termsSchema }))
    .describe('The first 200 of each kind.'),
  problems: z
    .array(
      z.object({
        row: z.int().nullable(),
        column: z.string().nullable(),
        value: z.string().nullable(),
        code: z.string(),
        message: z.string(),
      })
    )
    .describe('The first 200. With any problem, nothing is imported.'),
  ignoredColumns: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
