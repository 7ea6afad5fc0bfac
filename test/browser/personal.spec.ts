import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import {
  acceptAndApprove,
  button,
  radio,
  sees,
  signInAs,
  tab,
  tap,
  text,
} from '../support/screens';

const storedIn = (page) => page.evaluate(() => ({ ...localStorage, ...sessionStorage }));
const notificationsOn = (page) =>
  page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(
      ({ title, body }) => `${title}: ${body}`
    )
  );

test('History pages, filters, and opens a read-only Result', async ({ ward, phoneOf }) => {
  await ward.onDuty(ward.bram);
  await ward.approved();
  for (let count = 0; count < 55; count++) await ward.anna.call('cancel', await ward.send());
  const anna = await phoneOf(ward.anna);
  await tab(anna, 'History').click();
  const rows = anna.getByRole('button', { name: /Insuline aspart/ });
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded({ timeout: 1000 });
    expect(await rows.last().textContent()).toContain('Approved');
  }).toPass({ intervals: [100] });

  await radio(anna, 'Approved').click();
  await expect(rows).toHaveCount(1);
  await rows.click();
  await sees(anna, 'Checked by');
  await expect(button(anna, 'Given')).toBeHidden();
  await expect(text(anna, 'You may give this dose')).toBeHidden();
});

test('History opens offline from an encrypted cache, and nothing of it is left for the next person', async ({
  ward,
  bram,
}) => {
  await ward.send();
  await acceptAndApprove(bram);
  await tap(bram, 'Done');
  await tab(bram, 'History').click();
  await expect
    .poll(async () => (await storedIn(bram))['duovink.history']?.length)
    .toBeGreaterThan(1000);
  expect(atob((await storedIn(bram))['duovink.history'])).not.toContain('Insuline');

  await bram.route('**/api/**', (route) => route.abort());
  await bram.reload();
  await sees(bram, 'Saved on this device');
  await tap(bram, /Insuline aspart/);
  await sees(bram, 'Request of Anna');
  await tap(bram, 'Back');
  await tab(bram, 'Home').click();
  await tap(bram, 'Settings', 'Sign out');
  await expect
    .poll(async () => Object.keys(await storedIn(bram)).sort())
    .toEqual(['duovink.device', 'duovink.preferences']);

  await bram.unrouteAll();
  await signInAs(bram, 'Cleo');
  await tab(bram, 'History').click();
  await sees(bram, 'No double checks yet');
  expect((await ward.send()).status).toBe('pending');
});

test('the notification test goes through the server, and a notification names no client', async ({
  ward,
  bram,
}) => {
  const request = await ward.send();
  await expect
    .poll(() => notificationsOn(bram))
    .toEqual(['Double check requested: A colleague is waiting for you.']);
  await ward.anna.call('cancel', request);
  await expect.poll(() => notificationsOn(bram)).toEqual([]);

  await tap(bram, 'Close', 'Settings', 'Test notifications');
  await sees(bram, 'The test arrived');
  await bram.route('**/push-test', (route) => route.fulfill({ status: 204 }));
  await tap(bram, 'Test notifications');
  await sees(bram, 'The test did not arrive');
});

test('with notifications refused, Home says so and no request is offered', async ({
  system,
  ward,
  visit,
}) => {
  await ward.bram.call('setAvailability', { body: { availability: 'available' } });
  const bram = await visit(system.urls[0], { permissions: [] });
  await signInAs(bram, 'Bram');
  await sees(bram, 'Notifications are off');
  await expect(radio(bram, 'Busy')).toBeChecked();
  expect((await ward.send()).status).toBe('pending');
  await bram.context().grantPermissions(['notifications']);
  await tap(bram, 'Allow notifications');
  await sees(bram, 'This device is reachable');
  await system.advance(2);
  await expect(button(bram, 'Accept')).toBeVisible();
});

test('signing out turns one busy, and the app reconnects after a server restart', async ({
  system,
  ward,
  bram,
}) => {
  await system.outage(0, () => sees(bram, 'This device is not reachable'));
  await sees(bram, 'This device is reachable');
  await tap(bram, 'Settings', 'Sign out');
  await expect
    .poll(async () => (await ward.karin.call('listMembers', ward.team)).items[2])
    .toMatchObject({ availability: 'busy', reachable: false });
  expect(await system.database.sql('select from registrations')).toEqual([]);
});
