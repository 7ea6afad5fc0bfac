import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { templateColumns } from '../import/columns';
import { readListing } from '../import/reader';
import { writeSpreadsheet } from '../spreadsheet';

const read = (file) => readListing(Buffer.from(file), '2027-03-01');
const workbook = (language, ...rows) =>
  buffer(
    writeSpreadsheet(
      templateColumns(language).map((column, index) => ({
        ...column,
        format: index === 2 ? 'date' : 'plain',
      })),
      [rows]
    )
  );

const CLEAN =
  'record_id,initials,birth_date,medicine,dose,unit,route,high_risk,barcode\n0042,É.Ö.,1938-06-05,Codeïne,2.5,microgram,sc,yes,8712345678906\n';
const HEADER =
  'Cliëntnummer;Initialen;Geboortedatum;Medicijn;Dosis;Eenheid;Toedieningsweg;Risicovol;Barcode';
const ROW = '0042;É.Ö.;5-6-1938;Codeïne;2,5;µg;Subcutaan;JA;8712345678906';
const DUTCH = `${HEADER}\r\n${ROW}\r\n`;
const reversed = (line) => line.split(';').reverse().join(';');

test.each([
  ['a clean file', CLEAN],
  ['Dutch', DUTCH],
  ['Windows-1252', iconv.encode(DUTCH, 'win1252')],
  ['a BOM', `\ufeff${DUTCH}`],
  [
    'Unicode text with tabs',
    iconv.encode(DUTCH.replaceAll(';', '\t'), 'utf16le', { addBOM: true }),
  ],
  ['a title and empty rows', `Lijst, maart, 2027\r\n\r\n${HEADER}\r\n;;;;;;;;\r\n${ROW}\n\n`],
  ['another order and case', `${reversed(HEADER).toUpperCase()}\r${reversed(ROW)}`],
  ['a written month and spaces', DUTCH.replace('5-6-1938', '5 juni 1938').replaceAll(';', ' ; ')],
  [
    'the Dutch template, with typed cells',
    workbook('nl', [
      '0042',
      'É.Ö.',
      new Date('1938-06-05'),
      'Codeïne',
      2.5,
      'mcg',
      's.c.',
      'ja',
      8712345678906,
    ]),
  ],
])('%s gives the same prescription', async (_, file) => {
  const { clients, problems, ignoredColumns } = await read(await file);
  expect([problems, ignoredColumns]).toEqual([[], []]);
  expect(clients).toMatchObject([
    {
      client: { recordId: '0042', initials: 'É.Ö.', birthDate: '1938-06-05' },
      prescriptions: [
        {
          medicineName: 'Codeïne',
          dose: 2.5,
          unit: 'microgram',
          route: 'sc',
          highRisk: true,
          barcode: '8712345678906',
          times: [],
          maxDose: null,
        },
      ],
    },
  ]);
});

test('a number cell has one reading, and the optional columns are read', async () => {
  const { clients } = await read(
    await workbook('en', [
      '1',
      'A.',
      '15/06/1938',
      'X',
      1.125,
      'mg',
      'oraal',
      'nee',
      '-',
      '2,5',
      '20.00 en 8:00',
      12,
      '31-3-2027',
      'Na het eten',
    ])
  );
  expect(clients[0].prescriptions).toMatchObject([
    {
      dose: 1.125,
      highRisk: false,
      barcode: null,
      maxDose: 2.5,
      times: ['08:00', '20:00'],
      minIntervalHours: 12,
      endsOn: '2027-03-31',
      instruction: 'Na het eten',
    },
  ]);
});

test.each([
  ['2,5', '5.000', 'Dosis', 'dose_ambiguous'],
  ['2,5', '', 'Dosis', 'required'],
  ['2,5', '1,25E+06', 'Dosis', 'number_damaged'],
  ['5-6-1938', '14036', 'Geboortedatum', 'number_damaged'],
  ['5-6-1938', '03/04/1940', 'Geboortedatum', 'date_ambiguous'],
  ['5-6-1938', '5-6-38', 'Geboortedatum', 'year_two_digits'],
  ['5-6-1938', '31-11-1938', 'Geboortedatum', 'date_invalid'],
  ['5-6-1938', '5-6-2038', 'Geboortedatum', 'birth_date_invalid'],
  ['8712345678906', '8,71235E+12', 'Barcode', 'number_damaged'],
  ['8712345678906', '8712350000001', 'Barcode', 'barcode_invalid'],
  ['0042', '100.231', 'Cliëntnummer', 'number_damaged'],
  ['0042', '../1', 'Cliëntnummer', 'record_id_invalid'],
  ['µg', 'schepje', 'Eenheid', 'unit_unknown'],
  ['Subcutaan', 'spuit', 'Toedieningsweg', 'route_unknown'],
  ['JA', 'soms', 'Risicovol', 'yes_or_no'],
  ['Codeïne', 'CodeÃ¯ne', 'Medicijn', 'text_damaged'],
])('%s as "%s" is refused with row, column and cause', async (good, value, column, code) => {
  expect((await read(`Titel\n${HEADER}\n\n${ROW.replace(good, value)}`)).problems).toMatchObject([
    { row: 4, column, value: value || null, code },
  ]);
});

test.each([
  ['file_empty', HEADER],
  ['header_missing', ROW],
  ['column_missing', DUTCH.replace('Dosis', 'Hoeveel')],
  ['column_twice', DUTCH.replace('Barcode', 'dose')],
  ['row_damaged', CLEAN.replace('2.5', '2,5')],
  ['row_damaged', DUTCH.replace('Codeïne', '"Codeïne')],
  ['client_conflict', `${DUTCH}${ROW.replace('1938', '1939')}`],
  ['file_unreadable', 'PK\x03\x04 cut off'],
  ['file_too_large', `${HEADER}${'\n1'.repeat(50_001)}`],
  ['file_too_large', zipSync({ 'sheet.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 })],
])('a file is refused as %s', async (code, file) => {
  expect((await read(file)).problems).toMatchObject([{ code }]);
});

test('a failed formula in an optional column is not taken for an empty cell', async () => {
  const parts = unzipSync(await workbook('en', [...ROW.split(';'), 77]));
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = strToU8(strFromU8(parts[sheet]).replace('><v>77</v>', ' t="e"><v>#REF!</v>'));
  expect((await read(zipSync(parts))).problems).toMatchObject([
    { row: 2, column: 'max_dose', code: 'formula_failed' },
  ]);
});

test('a file that is damaged at random is read or refused, and never throws', async () => {
  const originals = [Buffer.from(DUTCH), await workbook('nl', ROW.split(';'))];
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 8 });
  const property = fc.asyncProperty(
    fc.constantFrom(...originals),
    damage,
    async (original, edits) => {
      const file = Buffer.from(original);
      for (const [at, byte] of edits) file[at % file.length] = byte;
      const { clients, problems } = await read(file);
      expect(clients.length + problems.length).toBeGreaterThan(0);
    }
  );
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 1),
    numRuns: 1000,
    timeout: 10_000,
  });
});
