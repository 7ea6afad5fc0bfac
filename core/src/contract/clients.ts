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

export const termsSchema = z.object(terms);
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
