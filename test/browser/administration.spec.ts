import { HOUR, SECOND } from '@duovink/core';
import { expect } from '@playwright/test';
import { test as browserTest } from '../support/browser-test';
import { button, fill, radio, sees, tap } from '../support/screens';

const test = browserTest.extend({
  /** The requester's page after tapping "Given" at 11:00, for a dose that was approved at 08:00. */
  requesterPage: async ({ system, ward, phoneOf }, provide) => {
    await ward.onDuty(ward.bram);
    await ward.approved();
    await system.advance((3 * HOUR) / SECOND);
    const page = await phoneOf(ward.anna);
    await tap(page, /Insuline aspart/, 'Given');
    await provide(page);
  },
});

test('a late "Given" cannot be saved without a time', async ({ requesterPage }) => {
  await expect(button(requesterPage, 'Save as given')).toBeDisabled();
});

for (const [option, expectedTime] of [
  ['After the check, today 08:00', '08:00'],
  ['Just now', '11:00'],
]) {
  test(`"${option}" records ${expectedTime}`, async ({ requesterPage }) => {
    await radio(requesterPage, option).click();
    await tap(requesterPage, 'Save as given');

    await sees(requesterPage, `Already given, today ${expectedTime}`);
  });
}

async function saveCustomTime(page, time) {
  await radio(page, 'Another time').click();
  await fill(page, { 'Given at, time': time });
  await tap(page, 'Save as given');
}

test('a custom time is recorded', async ({ requesterPage }) => {
  await saveCustomTime(requesterPage, '08:40');

  await sees(requesterPage, 'Already given, today 08:40');
});

test('a custom time before the approval shows an error', async ({ requesterPage }) => {
  await saveCustomTime(requesterPage, '07:59');

  await sees(requesterPage, 'Choose a time between the check and now');
});
