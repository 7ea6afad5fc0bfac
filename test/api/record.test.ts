import { toIso } from '@duovink/core';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { CLIENT, refusalOf } from '../support/story';

const expectSync = (ward, request, state) =>
  expect.poll(() => ward.anna.call('getRequest', request)).toMatchObject(state);
const componentsOf = ({ component }) =>
  Object.fromEntries(
    component.map(({ code, ...value }) => [code.coding[0].code, Object.values(value)[0]])
  );

test.beforeEach(async ({ ward }) => {
  await ward.onDuty(ward.bram);
});

test('an approval becomes a valid Observation with its evidence, and text stays text', async ({
  ward,
  record,
}) => {
  const request = await ward.approved({
    dose: 9.5,
    note: '<script>"&"</script>',
    packCode: '(01)08712345678913(17)290100(10)L7',
  });
  await expectSync(ward, request, { recordSync: 'stored' });
  const [entry] = await record.entriesFor(request.id);
  expect(entry).toMatchObject({
    resourceType: 'Observation',
    status: 'final',
    subject: { reference: 'Patient/100231' },
    effectiveDateTime: request.resolvedAt,
    performer: [{ display: 'Bram', identifier: { value: ward.bram.email } }],
    valueCodeableConcept: { coding: [{ code: 'approved' }] },
  });
  expect(componentsOf(entry)).toMatchObject({
    'requested-dose': { value: 9.5, unit: 'eenheden' },
    'prescribed-dose': { value: 8 },
    'right-time': true,
    photos: 0,
    pack: 'Ander product, GTIN 08712345678913, EXP 2029-01-31, LOT L7',
    'different-product-confirmed': true,
  });
  expect(entry.text.div).toContain('Waarschuwing: Dosis wijkt af');
  expect(entry.text.div).toContain('&lt;script&gt;&quot;&amp;');
});

test('a rejection carries its reason and no ticks', async ({ ward, record }) => {
  const { id } = await ward.accepted();
  expect(
    await refusalOf(ward.bram.call('reject', { id, body: { reason: 'other', text: ' ' } }))
  ).toBe('400 required');
  await ward.bram.call('reject', { id, body: { reason: 'other', text: 'Troebel' } });
  await expectSync(ward, { id }, { recordSync: 'stored' });
  const components = componentsOf((await record.entriesFor(id))[0]);
  expect(components).toMatchObject({
    'reject-reason': { coding: [{ code: 'other' }] },
    'reject-text': 'Troebel',
  });
  expect(components).not.toHaveProperty('right-dose');
});

test.for([
  [{ given: true }, { status: 'completed', dosage: { dose: { value: 8 } } }],
  [
    { given: false, reason: 'Geweigerd' },
    { status: 'not-done', statusReason: [{ text: 'Geweigerd' }] },
  ],
])('%j becomes a MedicationAdministration', async ([body, expected], { ward, record }) => {
  const { id } = await ward.approved();
  expect(await refusalOf(ward.bram.call('recordAdministration', { id, body }))).toBe(
    '403 requester_only'
  );
  await ward.anna.call('recordAdministration', { id, body });
  expect(
    await refusalOf(
      ward.anna.call('recordAdministration', { id, body: { given: !body.given, reason: 'x' } })
    )
  ).toBe('409 already_recorded');
  await expectSync(ward, { id }, { administrationSync: 'stored' });
  const entry = (await record.entriesFor(id)).find(
    ({ resourceType }) => resourceType === 'MedicationAdministration'
  );
  expect(entry).toMatchObject({
    ...expected,
    performer: [
      { actor: { display: 'Anna' } },
      { actor: { display: 'Bram' }, function: { coding: [{ code: 'verifier' }] } },
    ],
  });
  expect('dosage' in entry).toBe(body.given);
});

test.for([
  ['after 2, 4 and 8 s', {}, [2, 4, 8]],
  ['when the record says, up to 60 s', { 'retry-after': '600' }, [60, 60, 60]],
])('it tries again %s, then fails', async ([, headers, waits], { system, ward, record }) => {
  record.refuseWrites(503, headers);
  const request = await ward.approved();
  for (const seconds of waits) {
    await expect
      .poll(() => system.database.sql('select due_at from outbox'))
      .toEqual([{ due_at: new Date(toIso(system.clock.now() + seconds * 1000)) }]);
    await system.advance(seconds);
  }
  await expectSync(ward, request, {
    status: 'approved',
    recordSync: 'failed',
    recordFailure: 'unreachable',
  });
  expect(record.writes).toHaveLength(4);
});

test.for([
  ['a sign-in page', [200, { 'content-type': 'text/html' }, '<h1>Log in</h1>'], 'not_fhir'],
  ['a redirect', [302, { location: '/' }], 'not_fhir'],
  [
    'an error in a 200',
    [200, {}, { resourceType: 'OperationOutcome', issue: [{ severity: 'error' }] }],
    'not_fhir',
  ],
  ['a refused token', [401], 'not_authorised'],
])('%s is not "stored"', async ([, answer, recordFailure], { system, ward, record }) => {
  record.refuseWrites(...answer);
  const request = await ward.approved();
  await expect
    .poll(() => system.advance(8).then(() => ward.anna.call('getRequest', request)))
    .toMatchObject({ recordSync: 'failed', recordFailure });
});

test('a write whose reply was lost is repeated, and makes one entry', async ({
  system,
  ward,
  record,
}) => {
  record.faults.after = (request) => {
    record.heal();
    request.socket.destroy();
  };
  const request = await ward.approved();
  await expect
    .poll(() => system.advance(2).then(() => ward.anna.call('getRequest', request)))
    .toMatchObject({ recordSync: 'stored' });
  expect([record.writes.length, (await record.entriesFor(request.id)).length]).toEqual([2, 1]);
});

test('nothing is written while the birth date differs, and Retry follows the corrected id', async ({
  ward,
  record,
}) => {
  await record.addPatient({ ...CLIENT, birthDate: '1950-01-01' });
  const request = await ward.approved();
  await expectSync(ward, request, { recordSync: 'failed', recordFailure: 'birth_date_differs' });
  expect(record.writes).toEqual([]);

  await record.addPatient({ ...CLIENT, recordId: '100213' });
  await ward.karin.call('changeClient', { id: ward.client.id, body: { recordId: '100213' } });
  await ward.anna.call('retryRecord', request);
  await expectSync(ward, request, { recordSync: 'stored', recordFailure: null });
  expect(await record.entriesFor(request.id)).toMatchObject([
    { subject: { reference: 'Patient/100213' } },
  ]);
});
