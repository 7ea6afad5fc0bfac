import { expect } from 'vitest';
import { test as apiTest } from '../support/api-test';

const test = apiTest.extend({
  /** Two unrecorded approvals of one prescription, ten minutes apart. */
  approvals: async ({ system, ward }, provide) => {
    await ward.onDuty(ward.bram);
    const first = await ward.approved();
    await system.advance(600);
    const second = await ward.approved();
    await system.advance(60);
    await provide({ first, second });
  },
});

test('a later approval makes an unrecorded approval outdated', async ({ ward, approvals }) => {
  expect(await ward.anna.call('getRequest', approvals.first)).toMatchObject({
    status: 'approved',
    outdated: true,
    laterDose: { requestId: approvals.second.id, given: false },
  });
});

test('the latest approval is not outdated', async ({ ward, approvals }) => {
  expect(await ward.anna.call('getRequest', approvals.second)).toMatchObject({
    outdated: false,
    laterDose: null,
  });
});

test('a later approval that is recorded as not given is ignored', async ({ ward, approvals }) => {
  const body = { given: false, reason: 'Requested twice' };
  await ward.anna.call('recordAdministration', { id: approvals.second.id, body });

  expect(await ward.anna.call('getRequest', approvals.first)).toMatchObject({ outdated: false });
});

test('giving the first dose makes the second approval outdated', async ({ ward, approvals }) => {
  await ward.anna.call('recordAdministration', { id: approvals.first.id, body: { given: true } });

  expect(await ward.anna.call('getRequest', approvals.second)).toMatchObject({
    outdated: true,
    laterDose: { requestId: approvals.first.id, given: true },
  });
});

test('the checker is not told about later doses', async ({ ward, approvals }) => {
  expect(await ward.bram.call('getRequest', approvals.first)).toMatchObject({ laterDose: null });
});

test('a dose after the approval has expired is not reported', async ({ system, ward }) => {
  await ward.onDuty(ward.bram);
  const morningApproval = await ward.approved();
  await system.advance(4 * 3600);
  await ward.approved();

  expect(await ward.anna.call('getRequest', morningApproval)).toMatchObject({ laterDose: null });
});
