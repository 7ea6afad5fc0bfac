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
  tab,
  tap,
  text,
  tick,
} from '../support/screens';

test('1: two members added by e-mail join the forwarding list in that order', async ({
  system,
  ward,
  phoneOf,
}) => {
  await system.createTeam('De Vink', ward.olga.id);
  const olga = await phoneOf(ward.olga);
  await tab(olga, 'Team').click();
  for (const email of ['zoe@zorg.example', ward.anna.email]) {
    await fill(olga, { 'E-mail': email });
    await tap(olga, 'Add member');
    await expect(field(olga, 'E-mail')).toHaveValue('');
  }
  await expect(button(olga, /Care worker/)).toContainText([
    /zoe@zorg.example.*Invited/,
    /Anna.*Busy/,
  ]);
});

test('2: the first available colleague gets it within 5 s, and Waiting counts down from 3:00', async ({
  anna,
  bram,
  cleo,
}) => {
  await send(anna);
  await expect(button(bram, 'Accept')).toBeVisible({ timeout: 5000 });
  for (const detail of [
    'A.J. · 15 June 1938',
    'Insuline aspart',
    '8 units',
    'Subcutaneous',
    'today 08:00',
    'From Anna',
    '0:40',
  ])
    await sees(bram, detail);
  // The sheet rests on the bottom edge, which puts Accept under the thumb.
  await expect
    .poll(() => button(bram, 'Accept').boundingBox())
    .toMatchObject({ y: 768, height: 56 });
  await expect(button(cleo, 'Accept')).toBeHidden();
  await sees(anna, 'Waiting for a colleague');
  await sees(anna, '3:00');
  // The test's clock stands still, and each answer says so. Without answers, the app counts alone.
  await anna.route('**/api/**', (route) => route.abort());
  await sees(anna, /^2:5\d$/);
});

test('3: "Can\'t now" passes it on at once', async ({ anna, bram, cleo }) => {
  await send(anna);
  await tap(bram, "Can't now");
  await expect(button(cleo, 'Accept')).toBeVisible();
  await expect(bram.getByRole('dialog')).toBeHidden();
  await expect(anna.getByRole('listitem')).toContainText([
    'SentBram',
    'DeclinedBram',
    'ForwardedCleo',
  ]);
});

test('4: after 40 s of silence it times out and is forwarded', async ({
  system,
  ward,
  anna,
  bram,
  cleo,
}) => {
  await send(anna);
  await expect(button(bram, 'Accept')).toBeVisible();
  await system.untilOffersConfirmed();
  await system.advance(39);
  expect((await latestRequest(ward)).steps).toHaveLength(1);
  await system.advance(1);
  await sees(anna, 'Timed out');
  await sees(bram, 'This request has moved on');
  await expect(button(cleo, 'Accept')).toBeVisible();
});

test('5: with everyone busy, the backup gets it', async ({ ward, phoneOf, anna }) => {
  await ward.putOnCall(ward.olga);
  const olga = await phoneOf(ward.olga);
  await sees(olga, 'On call now');
  await send(anna);
  await sees(anna, 'Escalated to backup');
  await acceptAndApprove(olga);
  await sees(anna, 'Approved');
  expect(await latestRequest(ward)).toMatchObject({ escalated: true, checkerId: ward.olga.id });
});

test('6: Approve stays disabled with four ticks', async ({ ward, anna, bram }) => {
  await send(anna);
  await tap(bram, 'Accept');
  await tick(bram, ['client', 'medicine', 'dose', 'route']);
  await button(bram, 'Approve').click({ force: true });
  await expect(button(bram, 'Approve')).toBeDisabled();
  expect((await latestRequest(ward)).status).toBe('accepted');
  await tick(bram, ['time']);
  await expect(button(bram, 'Approve')).toBeEnabled();
});

test('7: an approval shows "stored", and the record holds it', async ({
  ward,
  record,
  anna,
  bram,
}) => {
  await send(anna);
  await acceptAndApprove(bram);
  for (const page of [anna, bram]) {
    await sees(page, 'Approved');
    await sees(page, 'Stored');
  }
  await sees(anna, 'You may give this dose');
  await sees(bram, 'Request of Anna');
  expect(await record.entriesFor((await latestRequest(ward)).id)).toMatchObject([
    { performer: [{ display: 'Bram' }] },
  ]);
});

test('8: after 180 s it has expired, and one tap sends it again', async ({
  system,
  ward,
  anna,
}) => {
  await send(anna);
  await sees(anna, 'Nobody can be reached — ask a colleague in person');
  await system.advance(180);
  await sees(anna, 'No check done — do not administer');
  expect((await latestRequest(ward)).status).toBe('expired');
  await tap(anna, 'Send again');
  await sees(anna, '3:00');
  expect(await latestRequest(ward)).toMatchObject({
    status: 'pending',
    dose: 8,
    plannedAt: expect.stringContaining('T07:03'),
  });
});

test('9: of two who tap Accept, one proceeds and the other sees "Already taken"', async ({
  ward,
  phoneOf,
  anna,
}) => {
  const pages = [];
  const held = [];
  for (const person of [ward.cleo, ward.olga]) {
    await ward.putOnCall(person);
    const page = await phoneOf(person);
    await page.route(
      '**/accept',
      (route) => held.push(route) === 2 && Promise.all(held.map((each) => each.continue()))
    );
    pages.push(page);
  }
  await send(anna);
  await Promise.all(pages.map((page) => tap(page, 'Accept')));
  const headings = () =>
    Promise.all(pages.map((page) => text(page, /^(Already taken|Perform check)$/).textContent()));
  expect((await headings()).sort()).toEqual(['Already taken', 'Perform check']);
});

test('10: offline, Send says so, keeps the form, and never sends later', async ({ ward, anna }) => {
  await prepare(anna);
  await anna.context().setOffline(true);
  await tap(anna, 'Send');
  await sees(anna, 'No connection — ask a colleague in person');
  await expect(field(anna, 'Prepared dose')).toHaveValue('8');
  await anna.context().setOffline(false);
  await expect(text(anna, 'No connection')).toBeHidden();
  expect(await latestRequest(ward)).toBeUndefined();
});

test('11: after switching to Dutch in Settings, the screens are Dutch, also after a restart', async ({
  ward,
  karin,
}) => {
  await tap(karin, 'Settings');
  await radio(karin, 'Nederlands').click();
  await sees(karin, 'Instellingen');
  await tap(karin, 'Terug');
  await tab(karin, 'Geschiedenis').click();
  await sees(karin, 'Nog geen dubbele controles');
  await tab(karin, 'Team').click();
  await karin.reload();
  await sees(karin, 'Doorstuurlijst');
  await tab(karin, 'Start').click();
  await tap(karin, 'Nieuwe dubbele controle', /15 juni 1938/, /8 eenheden/);
  await sees(karin, 'Toedieningsweg');
  expect((await ward.karin.call('getMe')).user.language).toBe('nl');
});
