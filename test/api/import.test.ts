import { expect } from 'vitest';
import { test } from '../support/api-test';
import { refusalOf, TICKED } from '../support/story';

const HEADER = 'record_id,initials,birth_date,medicine,dose,unit,route,high_risk,barcode';
const AJ = '100231,A.J.,1938-06-15';
const importRows = ({ karin, team }, rows, dryRun) =>
  karin.call('importFile', {
    id: team.id,
    query: { dryRun },
    body: Buffer.from([HEADER, ...rows].join('\n')),
  });
const everything = ({ database }) =>
  Promise.all(
    ['clients', 'prescriptions', 'audit_log'].map((table) =>
      database.sql(`select * from ${table} order by id`)
    )
  );

test('a file replaces the prescriptions of the clients that it lists, and a second import changes nothing', async ({
  system,
  ward,
}) => {
  await importRows(ward, ['7,B.K.,1940-01-01,Digoxine,0.0625,mg,oral,yes,']);
  const morningAndEvening = Array(2).fill(`${AJ},Insuline detemir,12,IE,sc,yes,`);
  const before = await everything(system);
  const preview = await importRows(ward, morningAndEvening, 'true');
  expect(preview.changes.map(({ kind, terms }) => `${kind} ${terms.medicineName}`)).toEqual([
    'stop Insuline aspart',
    'add Insuline detemir',
    'add Insuline detemir',
  ]);
  expect(await everything(system)).toEqual(before);

  expect(await importRows(ward, morningAndEvening)).toEqual({ ...preview, applied: true });
  const after = await everything(system);
  expect(
    after[1]
      .filter(({ active }) => active)
      .map(({ dose }) => dose)
      .sort()
  ).toEqual(['0.0625', '12', '12']);
  expect((await importRows(ward, morningAndEvening)).counts).toMatchObject({
    added: 0,
    stopped: 0,
    unchanged: 2,
  });
  expect(await everything(system)).toEqual(after);
});

test.for([
  ['a bad cell', '8,C.D.,1950-01-01,Morfine,5.000,mg,sc,yes,', 'dose_ambiguous'],
  [
    "someone else's record id",
    '55,C.D.,1950-01-01,Morfine,5,mg,sc,yes,',
    'record_birth_date_differs',
  ],
  [
    'a known id with another birth date',
    '100231,C.D.,1950-01-01,Morfine,5,mg,sc,yes,',
    'birth_date_changed',
  ],
  ['a known client under a reshaped id', `0${AJ},Morfine,5,mg,sc,yes,`, 'record_id_altered'],
])('%s in one row keeps out all rows', async ([, row, code], { system, ward, record }) => {
  await record.addPatient({ recordId: '55', birthDate: '1931-02-03' });
  const before = await everything(system);
  expect(await importRows(ward, ['7,B.K.,1940-01-01,Digoxine,1,mg,oral,yes,', row])).toMatchObject({
    applied: false,
    problems: [{ row: 3, code }],
  });
  expect(await everything(system)).toEqual(before);
});

test('an unchanged row leaves a check alone; a changed dose blocks it, and keeps the last dose in view', async ({
  ward,
}) => {
  await ward.onDuty(ward.bram);
  const first = await ward.accepted();
  await importRows(ward, [`${AJ},Insuline aspart,8,eenheden,subcutaan,ja,08712345678906`]);
  await ward.bram.call('approve', { id: first.id, body: TICKED });

  const second = await ward.accepted();
  await importRows(ward, [`${AJ},Insuline aspart,10,IE,sc,yes,`]);
  expect(await refusalOf(ward.bram.call('approve', { id: second.id, body: TICKED }))).toBe(
    '409 prescription_changed'
  );
  expect((await ward.anna.call('listPrescriptions', ward.client)).items).toMatchObject([
    { dose: 10, recent: { lastDose: { requestId: first.id } } },
  ]);
});
