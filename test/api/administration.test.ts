import { HOUR, MINUTE, SECOND, toIso } from '@duovink/core';
import { expect } from 'vitest';
import { test as apiTest } from '../support/api-test';
import { refusalOf, START } from '../support/story';

const APPROVED_AT = START + 30 * SECOND;
const RECORDED_AT = APPROVED_AT + 3 * HOUR;
const GIVEN_AT = toIso(START + 5 * MINUTE);

const test = apiTest.extend({
  /** Records a dose as given, three hours after its approval. */
  recordGiven: async ({ system, ward }, provide) => {
    await ward.onDuty(ward.bram);
    await system.advance((APPROVED_AT - START) / SECOND);
    const { id } = await ward.approved();
    await system.advance((RECORDED_AT - APPROVED_AT) / SECOND);
    await provide((givenAt) =>
      ward.anna.call('recordAdministration', { id, body: { given: true, givenAt } })
    );
  },
});

test('the record entry has givenAt as its effective time', async ({ record, recordGiven }) => {
  const { id } = await recordGiven(GIVEN_AT);

  await expect
    .poll(() => record.entriesFor(id))
    .toContainEqual(
      expect.objectContaining({
        resourceType: 'MedicationAdministration',
        effectiveDateTime: GIVEN_AT,
      })
    );
});

test('the recording time is stored beside givenAt', async ({ recordGiven }) => {
  const { administration } = await recordGiven(GIVEN_AT);

  expect(administration).toMatchObject({ at: GIVEN_AT, recordedAt: toIso(RECORDED_AT) });
});

test('the interval to the next dose counts from givenAt', async ({ ward, recordGiven }) => {
  await recordGiven(GIVEN_AT);

  const nextRequest = await ward.send();

  expect(nextRequest).toMatchObject({ recent: { lastDose: { at: GIVEN_AT } }, warnings: [] });
});

test('givenAt defaults to the current time', async ({ recordGiven }) => {
  const { administration } = await recordGiven(undefined);

  expect(administration.at).toBe(toIso(RECORDED_AT));
});

test('the minute of the approval is stored as the approval time', async ({ recordGiven }) => {
  const { administration } = await recordGiven(toIso(START));

  expect(administration.at).toBe(toIso(APPROVED_AT));
});

test.for([
  ['before the minute of the approval', START - 1],
  ['in the future', RECORDED_AT + 1],
])('givenAt %s is refused', async ([, givenAt], { recordGiven }) => {
  expect(await refusalOf(recordGiven(toIso(givenAt)))).toBe('400 given_at_out_of_range');
});
