import { expect } from 'vitest';
import { test } from '../support/api-test';
import { rowsOf } from '../support/spreadsheet';
import { TICKED } from '../support/story';

test.beforeEach(async ({ ward }) => {
  await ward.onDuty(ward.bram);
});

test('the overview and the filters count by Amsterdam days', async ({ system, ward }) => {
  const {
    karin,
    bram,
    team: { id },
  } = ward;
  async function decideAfter(seconds, decision, body) {
    const request = await ward.accepted();
    await system.advance(seconds);
    await bram.call(decision, { id: request.id, body });
  }
  await decideAfter(20, 'approve', TICKED);
  await decideAfter(60, 'reject', { reason: 'wrong_dose' });
  await ward.anna.call('cancel', await ward.send());
  // 00:01 in Amsterdam, where UTC is still at 1 March.
  await system.advance(16 * 3600);
  await ward.connect(karin);
  await ward.send();
  await system.advance(180);

  expect(await karin.call('getOverview', { id })).toEqual({
    total: 4,
    checked: 2,
    expired: 1,
    escalated: 1,
    medianSeconds: 40,
    failedWrites: 0,
    pendingWrites: expect.any(Number),
    days: [{ date: '2027-03-01', checked: 2, medianSeconds: 40 }],
    rejections: [{ reason: 'wrong_dose', count: 1 }],
    checkers: [{ userId: bram.id, displayName: 'Bram', count: 2 }],
  });
  const statuses = async (query) =>
    (await karin.call('listTeamHistory', { id, query })).items.map(({ status }) => status);
  expect(await statuses({ from: '2027-03-02' })).toEqual(['expired']);
  expect(await statuses({ to: '2027-03-01', clientId: ward.client.id })).toEqual([
    'cancelled',
    'rejected',
    'approved',
  ]);
  expect(await statuses({ userId: bram.id })).toEqual(['rejected', 'approved']);
  expect(await statuses({ status: 'approved', clientId: id })).toEqual([]);
});

test('"Retry all" stores every failed entry', async ({ system, ward }) => {
  system.setRecordDown(true);
  await ward.approved();
  await ward.anna.call('recordAdministration', {
    id: (await ward.approved()).id,
    body: { given: true },
  });
  const overviewLater = () =>
    system.advance(8).then(() => ward.karin.call('getOverview', ward.team));
  await expect.poll(overviewLater).toMatchObject({ failedWrites: 2, pendingWrites: 0 });
  system.setRecordDown(false);
  expect(await ward.karin.call('retryAllRecords', ward.team)).toEqual({ retried: 2 });
  await expect.poll(overviewLater).toMatchObject({ failedWrites: 0, pendingWrites: 0 });
});

test("the export has every row, in the coordinator's language, with text as text and numbers as numbers", async ({
  ward,
}) => {
  const notes = [
    '=HYPERLINK("x")',
    '007',
    '1-2',
    '<b>&amp;',
    'twee\nregels 💉',
    ...Array.from({ length: 60 }, (_, index) => `n${index}`),
  ];
  for (const note of notes) await ward.anna.call('cancel', await ward.send({ note, dose: 0.0625 }));
  const rows = await rowsOf(await ward.karin.call('exportHistory', ward.team));
  expect(rows.map(({ Opmerking }) => Opmerking).reverse()).toEqual(notes);
  expect(rows[0]).toMatchObject({
    Dosis: 0.0625,
    Dossiernummer: '100231',
    Status: 'Geannuleerd',
  });
  expect(rows[0].Verstuurd / 1000).toBeCloseTo(Date.parse('2027-03-01T08:00Z') / 1000);
});

test('polling on both replicas leaves one line in the access log', async ({ system, ward }) => {
  const { id } = await ward.send();
  await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      system.backends[index % 2].call('getRequest', { id }, ward.bram.token)
    )
  );
  const lines = async (query) =>
    (await ward.karin.call('listAccessLog', { id: ward.team.id, query })).items.map(
      ({ actor, action }) => `${actor?.displayName} ${action}`
    );
  expect(await lines({ clientId: ward.client.id })).toEqual([
    'Bram request_read',
    'Anna request_sent',
    'Karin prescription_added',
    'Karin client_added',
  ]);
  await ward.cleo.call('signOut');
  expect((await lines()).slice(0, 2)).toEqual(['Cleo signed_out', 'Karin log_read']);
});
