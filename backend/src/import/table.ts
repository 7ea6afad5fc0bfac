import { amountAsTyped, LIMITS, type ImportCause } from '@duovink/core';
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { isHeader } from './columns';

const MOST_UNPACKED_BYTES = 100 * 1024 * 1024;
const HEADER_WITHIN_ROWS = 50;

export interface Table {
  rows: string[][];
  /** The index of a row at which the quotes went wrong. */
  damagedAt?: number;
}

const hasHeader = (rows: string[][]): boolean => rows.slice(0, HEADER_WITHIN_ROWS).some(isHeader);

function readCsv(bytes: Buffer): Table {
  const text = iconv.decode(bytes, chardet.detect(bytes) as string).replace(/\r\n?/g, '\n');
  // Papa's own guess counts fields, which a title and decimal commas lead astray.
  const delimiter = [';', ',', '\t', '|'].find((option) =>
    hasHeader(Papa.parse<string[]>(text.slice(0, 20_000), { delimiter: option }).data)
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  return { rows: data, damagedAt: errors.find(({ type }) => type === 'Quotes')?.row };
}

/** A typed cell as text that has only one reading. */
function asText(cell: unknown): string {
  if (cell instanceof Date) {
    const moment = new Date(Math.round(cell.getTime() / 60_000) * 60_000).toISOString();
    // Excel keeps a time of day as a moment on its day zero.
    return moment < '1904-01-02' ? moment.slice(11, 16) : moment.slice(0, 10);
  }
  // Excel keeps 15 digits, so a longer number has already lost its last ones.
  if (typeof cell === 'number')
    return cell >= 1e15 ? cell.toExponential() : amountAsTyped(Number(cell.toPrecision(15)), 'en');
  return String(cell ?? '');
}

/** The library gives a failed formula as an empty cell, which would pass for "no highest dose". */
function markFailedFormulas(rows: string[][], xml: string): void {
  for (const [, letters = '', row] of xml.matchAll(/<c r="([A-Z]+)(\d+)"[^<>]* t="e"/g)) {
    const column =
      [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
    const cells = rows[Number(row) - 1];
    if (cells?.[column] === '') cells[column] = '#N/A';
  }
}

async function readXlsx(bytes: Buffer): Promise<Table | ImportCause> {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({ originalSize }) => (unpacked += originalSize) <= MOST_UNPACKED_BYTES,
  });
  if (unpacked > MOST_UNPACKED_BYTES) return 'file_too_large';
  const sheets = (await readWorkbook(bytes))
    .map(({ data }) => data.map((row) => row.map(asText)))
    .filter(hasHeader);
  const [rows = [], another] = sheets;
  if (another) return 'several_sheets';
  for (const part of Object.values(parts))
    markFailedFormulas(rows, Buffer.from(part).toString('latin1'));
  return { rows };
}

export async function readTable(bytes: Buffer): Promise<Table | ImportCause> {
  if (bytes.length === 0) return 'file_empty';
  if (bytes.length > LIMITS.importBytes) return 'file_too_large';
  try {
    return bytes.toString('latin1', 0, 4) === 'PK\x03\x04' ? await readXlsx(bytes) : readCsv(bytes);
  } catch {
    return 'file_unreadable';
  }
}
