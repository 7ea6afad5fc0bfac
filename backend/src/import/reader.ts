import {
  causeOf,
  IMPORT_CAUSES,
  LIMITS,
  newClientSchema,
  newPrescriptionSchema,
  fold,
  type ImportCause,
  type NewClient,
  type Terms,
} from '@duovink/core';
import * as z from 'zod';
import { COLUMNS, fieldNamed, isHeader } from './columns';
import { problem, type Problem } from './problems';
import { readTable } from './table';

export interface ListedClient {
  /** The first row that names this client. */
  row: number;
  client: NewClient;
  prescriptions: Terms[];
}

export interface Listing {
  clients: ListedClient[];
  problems: Problem[];
  ignoredColumns: string[];
}

const NOTHING = /^(-|–|n\.?v\.?t\.?|n\/a)$/i;
// The replacement character, or UTF-8 that was once read as Windows text.
const GARBLED = /\ufffd|[ÂÃ][\u0080-\u00bf\u2013-\u2122]/;

const cellsSchema = z.object(
  Object.fromEntries(
    Object.entries(COLUMNS).map(([field, { cell }]) => [
      field,
      z
        .string()
        .refine((text) => !GARBLED.test(text), 'text_damaged')
        .refine((text) => !/^#[A-Z./0]+[!?]?$/.test(text), 'formula_failed')
        .pipe(cell),
    ])
  )
);
const rowSchema = cellsSchema
  .transform((values): unknown => ({ client: values, terms: values }))
  .pipe(z.object({ client: newClientSchema, terms: newPrescriptionSchema }));

function headerProblems(fields: (string | undefined)[], row: number): Problem[] {
  return Object.entries(COLUMNS).flatMap(([field, { en, nl, optional }]) => {
    const count = fields.filter((each) => each === field).length;
    if (count === 1 || (count === 0 && optional)) return [];
    return problem(count === 0 ? 'column_missing' : 'column_twice', {
      row,
      column: `${en} / ${nl}`,
    });
  });
}

/** Reads a whole file, and gathers every problem in it. */
export async function readListing(bytes: Buffer, today: string): Promise<Listing> {
  const refuse = (...problems: Problem[]): Listing => ({
    clients: [],
    problems,
    ignoredColumns: [],
  });
  const table = await readTable(bytes);
  if (typeof table === 'string') return refuse(problem(table));
  const headerAt = table.rows.findIndex(isHeader);
  const header = table.rows[headerAt]?.map((title) => title.trim());
  if (!header) return refuse(problem('header_missing'));
  const fields = header.map(fieldNamed);
  const problems = headerProblems(fields, headerAt + 1);
  if (table.damagedAt !== undefined)
    problems.push(problem('row_damaged', { row: table.damagedAt + 1 }));
  if (problems.length > 0) return refuse(...problems);

  const filled = table.rows.flatMap((cells, index) =>
    index > headerAt && cells.some((cell) => cell.trim()) ? [{ cells, row: index + 1 }] : []
  );
  if (filled.length === 0) return refuse(problem('file_empty'));
  if (filled.length > LIMITS.importRows) return refuse(problem('file_too_large'));

  const clients = new Map<string, ListedClient>();
  for (const { cells, row } of filled) {
    const textOf = (field: string): string =>
      cells[fields.indexOf(field)]?.trim().replace(NOTHING, '') ?? '';
    const complain = (code: Parameters<typeof problem>[0], field: string): number =>
      problems.push(
        problem(code, { row, column: header[fields.indexOf(field)], value: textOf(field) })
      );
    // An unquoted decimal comma in a comma-separated file shifts every cell after it.
    if (cells.slice(header.length).some((cell) => cell.trim())) {
      problems.push(problem('row_damaged', { row }));
      continue;
    }
    const { data, error } = rowSchema.safeParse(
      Object.fromEntries(Object.keys(COLUMNS).map((field) => [field, textOf(field)]))
    );
    for (const issue of error?.issues ?? []) {
      complain(
        issue.message in IMPORT_CAUSES ? (issue.message as ImportCause) : causeOf(issue),
        String(issue.path.find((part) => part in COLUMNS))
      );
    }
    if (!data) continue;

    const { client, terms } = data;
    const listed = clients.get(client.recordId) ?? { row, client, prescriptions: [] };
    clients.set(client.recordId, listed);
    listed.prescriptions.push(terms);
    if (client.birthDate > today) complain('birth_date_invalid', 'birthDate');
    if (client.birthDate !== listed.client.birthDate) complain('client_conflict', 'birthDate');
    if (fold(client.initials) !== fold(listed.client.initials))
      complain('client_conflict', 'initials');
  }
  return {
    clients: [...clients.values()],
    problems,
    ignoredColumns: header.filter((title, index) => title && !fields[index]),
  };
}
