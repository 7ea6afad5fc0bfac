import { expect } from '@playwright/test';
import { latestRequest, test } from '../support/browser-test';
import {
  acceptAndApprove,
  button,
  field,
  fill,
  prepare,
  radio,
  sees,
  send,
  signInAs,
  tap,
  text,
  tick,
} from '../support/screens';
import { INSULIN } from '../support/story';

/** The server gets the Send, and then nothing reaches the phone until the returned function is called. */
async function sendIntoSilence(page) {
  await page.route('**/api/**', async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await tap(page, 'Send');
  await sees(page, 'No connection — ask a colleague in person');
  return () => page.unrouteAll({ behavior: 'wait' });
}

test('sign-in names its failure, and someone with two teams chooses one', async ({
  system,
  ward,
  visit,
}) => {
  await system.createTeam('De Vink', ward.anna.id);
  const page = await visit(system.urls[0]);
  await signInAs(page, 'Anna', 'wrong');
  await sees(page, 'Sign-in failed');
  await page.context().setOffline(true);
  await signInAs(page, 'Anna');
  await sees(page, 'No connection');
  await page.context().setOffline(false);
  await tap(page, 'Sign in', /De Vink/, 'Switch team', /De Merel/);
  await page.reload();
  await prepare(page);
});

test('a dose is read as typed, asked about, or refused by name', async ({ ward, anna }) => {
  await prepare(anna, '');
  for (const [dose, message] of [
    ['', 'Fill this in'],
    ['0', 'This must be greater than 0'],
    ['1/2', 'Write a fraction as a decimal, such as 0.5'],
    ['5.000', 'Which number do you mean?'],
  ]) {
    await fill(anna, { 'Prepared dose': dose });
    await tap(anna, 'Send');
    await sees(anna, message);
  }
  await tap(anna, '5000 (thousands)');
  await expect(field(anna, 'Prepared dose')).toHaveValue('5000');
  await fill(anna, { 'Prepared dose': '14,5', Unit: 'mg' });
  await tap(anna, 'Send');
  await sees(anna, 'Use the prescription’s unit');
  await fill(anna, { Unit: 'IE' });
  await tap(anna, 'Send');
  await sees(anna, '14.5 units');
  expect((await ward.anna.call('listHistory')).items).toMatchObject([{ dose: 14.5 }]);
});

test('choosing another client leaves nothing of the first, and leaving asks first', async ({
  ward,
  anna,
}) => {
  const other = await ward.karin.call('addClient', {
    id: ward.team.id,
    body: { initials: 'B.K.', birthDate: '1940-01-01', recordId: '2' },
  });
  await ward.karin.call('addPrescription', {
    id: other.id,
    body: { ...INSULIN, medicineName: 'Fentanyl', dose: 25, unit: 'µg' },
  });
  await prepare(anna);
  await fill(anna, { Note: 'For the first' });
  await radio(anna, 'Oral').click();
  await tap(anna, 'Back', 'Go back', 'Change client', /B\.K\./, /Fentanyl 25 microgram/);
  for (const [label, value] of [
    ['Prepared dose', ''],
    ['Note', ''],
    ['Unit', 'microgram'],
  ])
    await expect(field(anna, label)).toHaveValue(value);
  await expect(radio(anna, 'Subcutaneous')).toBeChecked();
});

test('a phone in Curaçao shows the same birth date and planned time', async ({ ward, phoneOf }) => {
  const anna = await phoneOf(ward.anna, { timezoneId: 'America/Curacao' });
  await prepare(anna);
  await fill(anna, { 'Planned time, time': '08:30' });
  await tap(anna, 'Send');
  await sees(anna, 'today 08:30');
  await sees(anna, 'A.J. · 15 June 1938');
  expect((await latestRequest(ward)).plannedAt).toBe('2027-03-01T07:30:00.000Z');
});

test('a Send whose reply was lost is recovered by itself', async ({ ward, anna }) => {
  await anna.route('**/api/requests', (route) => route.fetch().then(() => route.abort()));
  await send(anna);
  await sees(anna, '3:00');
  expect((await ward.anna.call('listHistory')).items).toHaveLength(1);
});

test('tapping Send again after silence does not double it', async ({ system, ward, anna }) => {
  await prepare(anna);
  const reconnect = await sendIntoSilence(anna);
  await system.advance(20);
  await reconnect();
  await tap(anna, 'Send');
  await sees(anna, '2:40');
  expect((await ward.anna.call('listHistory')).items).toHaveLength(1);
});

test('a corrected dose is never answered with the approval of the one before', async ({
  ward,
  anna,
  bram,
}) => {
  await prepare(anna);
  await (
    await sendIntoSilence(anna)
  )();
  await fill(anna, { 'Prepared dose': '10' });
  await tap(anna, 'Send');
  await sees(anna, 'Your change was not sent');
  await acceptAndApprove(bram);
  await sees(anna, 'Approved');
  await sees(anna, /Your first Send, for 8 units/);
  await expect(text(anna, 'You may give this dose')).toBeHidden();
  expect((await ward.anna.call('listHistory')).items).toMatchObject([{ dose: 8 }]);
});

test('after a restart, each finds their open request or check again', async ({ anna, bram }) => {
  await send(anna);
  await tap(bram, 'Accept');
  await sees(anna, 'Bram is checking');
  await anna.reload();
  await sees(anna, 'Bram is checking');
  for (const page of [anna, bram]) await page.goto(new URL(page.url()).origin);
  await sees(bram, 'Perform check');
  await tap(anna, /Being checked/);
  await sees(anna, 'Bram is checking');
});

test('a second offer never covers or resets a check in progress', async ({ ward, anna, bram }) => {
  const { id } = await ward.karin.call('addPrescription', {
    id: ward.client.id,
    body: { ...INSULIN, medicineName: 'Insuline glargine' },
  });
  await send(anna);
  await tap(bram, 'Accept');
  await tick(bram, ['client', 'medicine']);
  await ward.send({ prescriptionId: id }, ward.cleo);
  await sees(bram, 'Another request is waiting');
  await tick(bram, ['dose', 'route', 'time']);
  await tap(bram, 'Approve');
  await sees(bram, 'From Cleo');
});

test("approving a colleague's dose is not the answer to one's own request", async ({
  ward,
  anna,
  bram,
}) => {
  await send(bram);
  await sees(bram, '3:00');
  const { id } = await ward.karin.call('addPrescription', {
    id: ward.client.id,
    body: { ...INSULIN, medicineName: 'Morfine' },
  });
  await ward.send({ prescriptionId: id });
  await acceptAndApprove(bram);
  await sees(bram, 'This is not the answer to your other request');
  await tap(bram, 'Open that request', 'Cancel');
  await sees(bram, 'Cancelled');
  await sees(anna, 'Still to record: given or not?');
});

test('at 0:00 without a real answer the outcome is unknown, even if a Wi-Fi portal says 200', async ({
  system,
  anna,
}) => {
  await send(anna);
  await sees(anna, '3:00');
  await system.advance(177);
  await sees(anna, '0:03');
  await anna.route('**/api/**', (route) => route.fulfill({ json: { status: 'approved' } }));
  await sees(anna, 'Outcome unknown — do not administer');
  await system.advance(3);
  await anna.unrouteAll({ behavior: 'wait' });
  await sees(anna, 'No check done — do not administer');
});

test('a failed record write shows Retry to both', async ({ system, ward, anna, bram }) => {
  system.setRecordDown(true);
  await send(anna);
  await acceptAndApprove(bram);
  await sees(anna, 'Pending');
  await expect
    .poll(() => system.advance(8).then(() => latestRequest(ward)))
    .toMatchObject({ recordSync: 'failed' });
  await expect(button(bram, 'Retry')).toBeVisible();
  system.setRecordDown(false);
  await tap(anna, 'Retry');
  await sees(bram, 'Stored');
});
