import * as z from 'zod';
import { newClientSchema, termsSchema } from './clients';

/** Why an import refuses a file or a cell, beyond the refusals that the forms have too. */
export const IMPORT_CAUSES = {
  file_unreadable: 'This is not a readable CSV or xlsx file',
  file_too_large: 'The file is over 10 MB or 50,000 rows',
  file_empty: 'The file has no prescriptions',
  several_sheets: 'More than one sheet lists prescriptions; keep one',
  header_missing: 'No row has the column names; start from the template, as CSV or xlsx',
  column_missing: 'This column is missing',
  column_twice: 'This column appears twice',
  row_damaged: 'This row has a stray quote or more cells than the header',
  text_damaged: 'Characters were lost when this file was saved; save it as xlsx or CSV UTF-8',
  number_damaged: 'A spreadsheet reshaped this number; format the column as text and type it again',

  formula_failed: "This cell holds a formula's error",
  unit_unknown: 'This unit is not known',
  route_unknown: 'This route is not known',
  yes_or_no: 'Write yes or no',
  client_conflict: 'Another row gives this record id other initials or another birth date',
  birth_date_changed: 'This record id is already here with another birth date',
  record_id_altered: 'This client is already here, with leading zeros or other capitals in the id',
} as const;
export type ImportCause = keyof typeof IMPORT_CAUSES;

export const importReportSchema = z.object({
  applied: z.boolean(),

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
