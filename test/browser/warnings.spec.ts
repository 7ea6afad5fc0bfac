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
  tap,
  text,
  tick,
} from '../support/screens';
import { TICKED } from '../support/story';

const prescribe = (ward, body) =>
  ward.karin.call('changePrescription', { id: ward.prescription.id, body });

async function obtainApproval(requesterPage, checkerPage) {
  await send(requesterPage);
  await acceptAndApprove(checkerPage);
  await sees(requesterPage, 'You may give this dose');
}

async function scan(page, camera, ...code) {
  await camera.show(...code);
  await tap(page, 'Scan pack');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The form warns, and after Send so do Waiting and Perform check. */
async function bothAreWarned(anna, bram, warning) {
  await sees(anna, warning);
  await tap(anna, 'Send');
  await tap(bram, 'Accept');
  await sees(anna, 'Bram is checking');
  for (const page of [anna, bram]) await sees(page, warning);
}

test('an ordinary request takes four taps and the dose, and raises no warning', async ({
  ward,
  anna,
  bram,
}) => {
  await prescribe(ward, { dose: 4, maxDose: 10, times: ['08:15'], instruction: 'By glucose' });
  await tap(anna, 'New double check', /A\.J\./, /Insuline aspart/);
  await expect(field(anna, 'Prepared dose')).toBeFocused();
  await anna.keyboard.type('6');
  await tap(anna, 'Send');
  await tap(bram, 'Accept');
  for (const words of ['4 to 10 units', 'By glucose', '08:15', 'You are signing as Bram'])
    await sees(bram, words);
  for (const page of [anna, bram]) await expect(page.getByRole('alert')).toHaveCount(0);
});

for (const [mistake, terms, dose, route, warning] of [
  ['a tenfold dose', {}, '80', 'Subcutaneous', 'Dose looks ten times too high'],
  [
    'a dose outside the range',
    { maxDose: 12 },
    '14',
    'Subcutaneous',
    'Dose outside the prescribed range',
  ],
  ['another route', {}, '8', 'Intravenous', 'Route differs from the prescription'],
  [
    'the evening dose in the morning',
    { times: ['21:00'] },
    '8',
    'Subcutaneous',
    'Far from the prescribed time',
  ],
]) {
  test(`${mistake} is in front of both, and marked on its row`, async ({ ward, anna, bram }) => {
    await prescribe(ward, terms);
    await prepare(anna, dose);
    await radio(anna, route).click();
    await bothAreWarned(anna, bram, warning);
    await expect(bram.getByRole('checkbox', { name: /\. Differs\./ })).toHaveCount(1);
  });
}

test('another product needs its own confirmation, which is recorded', async ({
  ward,
  record,
  camera,
  anna,
  bram,
}) => {
  await prepare(anna);
  await scan(anna, camera, '8712345678913', 'ean13');
  await bothAreWarned(anna, bram, 'Pack is not the prescribed product');
  await tick(bram);
  await expect(button(bram, 'Approve')).toBeDisabled();
  await bram.getByRole('checkbox', { name: 'valid substitute' }).click();
  await tap(bram, 'Approve');
  await sees(anna, 'Stored');
  expect((await record.entriesFor((await latestRequest(ward)).id))[0].text.div).toContain(
    'Ander product bevestigd: ja'
  );
});

test('a scan picks the medicine, and an expired pack can only be rejected', async ({
  camera,
  anna,
  bram,
}) => {
  await tap(anna, 'New double check', /A\.J\./);
  await scan(anna, camera, '(01)08712345678906(10)LOT7(17)270200');
  await fill(anna, { 'Prepared dose': '8' });
  await bothAreWarned(anna, bram, 'Pack has expired');
  for (const words of ['Matches', '28 February 2027', 'LOT7']) await sees(bram, words);
  await tick(bram);
  await expect(button(bram, 'Approve')).toBeDisabled();
  await tap(bram, 'Reject', 'Confirm rejection');
  await sees(anna, 'Do not administer: Expired');
});

test("the checker's own scan counts, and a foreign code cannot be compared", async ({
  camera,
  anna,
  bram,
}) => {
  await send(anna);
  await tap(bram, 'Accept');
  await scan(bram, camera, 'https://example.org/leaflet', 'qrcode');
  await sees(bram, 'Cannot compare');
  await scan(bram, camera, '(01)08712345678906(17)260101');
  await sees(bram, 'Cannot approve. Pack has expired.');
});

test('a refused camera leaves the list usable', async ({ ward, phoneOf }) => {
  const anna = await phoneOf(ward.anna, { permissions: ['notifications'] });
  await tap(anna, 'New double check', /A\.J\./, 'Scan pack');
  await sees(anna, 'The camera is not available');
  await tap(anna, 'Close', /Insuline aspart/);
  await expect(field(anna, 'Prepared dose')).toBeVisible();
});

test('Home reminds until the dose is recorded, and a second dose too soon warns both', async ({
  system,
  anna,
  bram,
}) => {
  await send(anna);
  await acceptAndApprove(bram);
  await sees(anna, 'Stored');
  await tap(anna, 'Back');
  await system.advance(20 * 60);
  await sees(anna, 'Still to record: given or not?');
  await tap(anna, /Approved/);
  await sees(anna, 'Checked 20 minutes ago');
  await tap(anna, 'Given');
  await radio(anna, 'Just now').click();
  await tap(anna, 'Save as given', 'Done');
  await expect(text(anna, 'Still to record: given or not?')).toBeHidden();
  await prepare(anna);
  await bothAreWarned(anna, bram, 'Possible double dose');
  await sees(bram, '8 units given today 08:20 by Anna, checked by Bram');
});

test('a second request that appears mid-check reaches both, even if the checker missed the push', async ({
  ward,
  anna,
  bram,
}) => {
  await send(anna);
  await tap(bram, 'Accept');
  await tick(bram);
  const reads = /requests\/[^/]+$/;
  await bram.route(reads, (route) => route.abort());
  await ward.send({}, ward.cleo);
  await sees(anna, 'Another request is open');
  await tap(bram, 'Approve');
  await sees(bram, 'Not approved: there is a new warning. Read it first.');
  await bram.unroute(reads);
  await bram.getByRole('checkbox', { name: 'I have seen this: Another request is open' }).click();
  await tap(bram, 'Approve');
  await sees(anna, 'Approved');
});

for (const change of [{ active: false }, { dose: 10 }]) {
  test(`a prescription that becomes ${JSON.stringify(change)} mid-check stops the approval`, async ({
    ward,
    anna,
    bram,
  }) => {
    await send(anna);
    await tap(bram, 'Accept');
    await tick(bram);
    await prescribe(ward, change);
    for (const page of [anna, bram]) await sees(page, 'Prescription stopped or changed');
    await expect(button(bram, 'Approve')).toBeDisabled();
  });
}

test('a failed upload holds the request back, the checker zooms, and a rejected form returns without photos', async ({
  anna,
  bram,
}) => {
  await prepare(anna, '2,5');
  await anna.route('**/api/photos', (route) => route.abort(), { times: 1 });
  await tap(anna, 'Add photo', 'Take photo');
  await sees(anna, 'Upload failed');
  await expect(button(anna, 'Send')).toBeDisabled();
  await tap(anna, 'Upload again', 'Send');

  await tap(bram, 'Accept', 'Photo 1', 'Zoom in');
  await expect
    .poll(async () => (await bram.getByRole('dialog').locator('img').boundingBox()).width)
    .toBeGreaterThan(700);
  await tap(bram, 'Close', 'Reject');
  await radio(bram, 'Other').click();
  await tap(bram, 'Confirm rejection');
  await sees(bram, 'Fill this in');
  await radio(bram, 'Unclear photo').click();
  await tap(bram, 'Confirm rejection');

  await tap(anna, 'Edit and send again');
  await expect(field(anna, 'Prepared dose')).toHaveValue('2.5');
  await sees(anna, 'Bram, 08:00: Unclear photo');
  await expect(button(anna, 'Photo 1')).toBeHidden();
});

test('an approval stops saying "give" once the prescription changes, or an hour has passed', async ({
  system,
  ward,
  anna,
  bram,
}) => {
  await obtainApproval(anna, bram);
  await system.advance(2 * 3600);
  await anna.reload();
  await sees(anna, 'Checked 2 hours ago');
  await expect(text(anna, 'You may give this dose')).toBeHidden();
  await prescribe(ward, { active: false });
  await sees(anna, 'Do not administer');
  expect(await latestRequest(ward)).toMatchObject({ status: 'approved', warnings: [] });
});

test('an approval turns to "Do not administer" when a colleague gets the same dose approved', async ({
  system,
  ward,
  anna,
  bram,
}) => {
  await obtainApproval(anna, bram);
  await system.advance(600);

  const { id } = await ward.bram.call('accept', await ward.send({}, ward.cleo));
  await ward.bram.call('approve', { id, body: { ...TICKED, seen: ['too_soon'] } });

  await sees(anna, 'Do not administer');
  await sees(anna, 'After your check: 8 units approved today 08:10 by Bram for Cleo');
});
