import { keepHouse } from '@duovink/backend/housekeeping';
import { CLOSE_CODES } from '@duovink/core';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { openSocket } from '../support/phone';
import { signIn, stepsOf } from '../support/story';

const colleaguesOf = async ({ anna, team }) => (await anna.call('getReach', team)).colleagues;

test('nothing is sent before a valid hello', async ({ system, ward }) => {
  await ward.connect(ward.bram);
  const cases = [
    [{ type: 'hello', token: 'wrong', pushToken: ward.bram.pushToken }, CLOSE_CODES.signedOut],
    [
      { type: 'hello', token: ward.anna.token, pushToken: ward.bram.pushToken },
      CLOSE_CODES.unknownPushToken,
    ],
    [{ type: 'pong' }, CLOSE_CODES.badFrame],
    ['x'.repeat(5000), 1009],
  ];
  for (const [frame, code] of cases) {
    const phone = await openSocket(system.urls[0]);
    phone.send(frame);
    expect([await phone.closed, phone.frames]).toEqual([code, []]);
  }
});

test('a closed connection makes someone unreachable, and leaves their toggle alone', async ({
  ward,
}) => {
  const phone = await ward.onDuty(ward.bram);
  expect(await colleaguesOf(ward)).toBe(1);
  phone.socket.close();
  await expect.poll(() => colleaguesOf(ward)).toBe(0);
  expect((await ward.bram.call('getMe')).teams[0].availability).toBe('available');
});

describe('with a quick heartbeat', () => {
  test.override({ options: { heartbeat: { ping: 150, silence: 1500 } } });

  test('a silent phone is dropped, and one that answers stays', async ({ ward }) => {
    await ward.onDuty(ward.cleo);
    await (
      await ward.onDuty(ward.bram, { pongs: false })
    ).closed;
    await expect.poll(() => colleaguesOf(ward)).toBe(1);
  });
});

test('an unconfirmed offer moves on after 5 s, and returns once the phone is heard', async ({
  system,
  ward,
}) => {
  const phone = await ward.onDuty(ward.bram, { acks: false });
  const request = await ward.send();
  await system.advance(9);
  expect(await ward.anna.call('getRequest', request)).toMatchObject({
    recipientRole: null,
    steps: [{}, { kind: 'timed_out', undelivered: true }],
  });
  phone.send({ type: 'pong' });
  await expect.poll(() => system.advance(1).then(phone.offers)).toEqual([request.id, request.id]);
});

test('a backup who is phoned awake finds the offer waiting', async ({ system, ward }) => {
  await ward.olga.call('setPushToken', { body: ward.olga });
  await ward.putOnCall(ward.olga);
  const request = await ward.send();
  await system.advance(100);
  const phone = await ward.connect(ward.olga);
  await expect
    .poll(() => ward.anna.call('getRequest', request))
    .toMatchObject({ recipientRole: 'backup' });
  expect(phone.offers()).toEqual([request.id]);
});

test("all of a person's devices ring, but not their tab on the sending one", async ({
  system,
  ward,
}) => {
  const tablet = await signIn(system.backends[1], 'Bram', 'tablet');
  const forgottenTab = await signIn(system.backends[1], 'Bram', 'Anna-phone');
  const phones = [
    await ward.onDuty(ward.bram),
    await ward.connect(tablet),
    await ward.connect(forgottenTab),
  ];
  const { id } = await ward.send();
  await ward.bram.call('testPush');
  await expect
    .poll(() => phones.map(({ frames }) => frames.at(-1).type))
    .toEqual(['test', 'test', 'test']);
  expect(phones.map((phone) => phone.offers())).toEqual([[id], [id], []]);
});

test('whoever signs in on a phone ends the offers of the person before', async ({
  system,
  ward,
}) => {
  const phone = await ward.onDuty(ward.bram);
  await signIn(system.backends[1], 'Cleo', 'Bram-phone');
  expect(await phone.closed).toBe(CLOSE_CODES.unknownPushToken);
  expect((await ward.send()).status).toBe('pending');
});

test('an offer made while the listener was cut still arrives', async ({ system, ward }) => {
  const phone = await ward.onDuty(ward.bram);
  await system.database.sql(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'duovink listener'"
  );
  const { id } = await ward.send();
  await expect.poll(phone.offers).toContain(id);
});

test('removing a member or deleting a shift declines their offer at once', async ({ ward }) => {
  await ward.onDuty(ward.bram);
  await ward.connect(ward.olga);
  const shift = await ward.putOnCall(ward.olga);
  const request = await ward.send();
  await ward.karin.call('removeMember', { id: ward.team.id, userId: ward.bram.id });
  await ward.karin.call('removeShift', { id: ward.team.id, shiftId: shift.id });
  expect(stepsOf(await ward.anna.call('getRequest', request))).toEqual([
    'offered Bram',
    'declined Bram',
    'escalated Olga',
    'declined Olga',
  ]);
});

test('Available lapses after 12 hours, and the person is told', async ({ system, ward }) => {
  const phone = await ward.onDuty(ward.bram);
  await system.advance(12 * 3600);
  expect(await colleaguesOf(ward)).toBe(0);
  await keepHouse(system.context());
  await expect.poll(() => phone.frames.at(-1)).toEqual({ type: 'lapsed' });
  expect((await ward.bram.call('getMe')).teams).toMatchObject([
    { availability: 'busy', availabilityLapsed: true },
  ]);
});

test('down from 30 s to 130 s: the backup gets it on return, and expiry stays at 180 s', async ({
  system,
  ward,
}) => {
  await ward.onDuty(ward.bram);
  await ward.connect(ward.olga);
  await ward.putOnCall(ward.olga);
  const request = await ward.send();
  await system.untilOffersConfirmed();
  await system.advance(30);
  await system.outage(100);
  await system.advance(60);
  const { steps, status, resolvedAt } = await ward.anna.call('getRequest', request);
  expect(steps.at(-1)).toMatchObject({
    kind: 'escalated',
    userId: ward.olga.id,
    at: '2027-03-01T07:02:10.000Z',
  });
  expect([status, resolvedAt]).toEqual(['expired', '2027-03-01T07:03:00.000Z']);
});
