import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isFinal, openOffers } from '../index';
import { backup, coordinator, person, START, ward } from './ward';

const NAMES = ['anna', 'bram', 'cleo', 'karin', 'kees', 'olga'];
const name = fc.constantFrom(...NAMES);

const event = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      // "holder" makes it likely that a run gets as far as a decision.
      who: fc.oneof(name, fc.constant('holder')),
      type: fc.constantFrom(
        'confirm',
        'accept',
        'accept',
        'decline',
        'approve',
        'approve',
        'reject',
        'cancel',
        'signed_out'
      ),
      deviceId: fc.constantFrom(undefined, undefined, undefined, 'anna-phone', 'ward-tablet'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      wait: fc.oneof(fc.nat(70_000), fc.constantFrom(5000, 40_000, 120_000, 180_000)),
      outage: fc.boolean(),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      who: name,
      becomes: fc.constantFrom(
        { availableSince: null },
        { availableSince: START },
        { devices: [] },
        { shifts: [] },
        { role: null, availableSince: null }
      ),
    }),
  }
);

function play(it, step) {
  if ('wait' in step) {
    const until = (it.world.now + step.wait - START) / 1000;
    return step.outage ? it.jumpTo(until) : it.runTo(until);
  }
  if ('becomes' in step) {
    Object.assign(it.person(step.who) ?? {}, step.becomes);
    return it.tick();
  }
  const who =
    step.who === 'holder' ? (it.request.checkerId ?? it.holders()[0] ?? 'bram') : step.who;
  const details = {
    deviceId: step.deviceId,
    reason: 'wrong_dose',
    offerId: openOffers(it.request).find(({ userId }) => userId === who)?.id ?? 'none',
  };
  it.act(who, step.type, details);
  expect(it.act(who, step.type, details).acted, 'a repeat changes nothing').toBe(false);
}

const outcome = ({ status, checkerId, resolvedAt, rejectReason, progress }) => ({
  status,
  checkerId,
  resolvedAt,
  rejectReason,
  progress,
});

test('no order of commands and times breaks the four promises', () => {
  const reached = new Set();
  const property = fc.property(
    fc.subarray(NAMES.slice(1)),
    fc.integer({ min: 20, max: 60 }),
    fc.boolean(),
    fc.array(event, { maxLength: 30, size: 'max' }),
    (present, timeoutSec, confirming, events) => {
      const everyone = [
        person('bram'),
        person('cleo'),
        coordinator('karin', { availableSince: START }),
        coordinator('kees'),
        backup('olga'),
      ];
      const it = ward(
        everyone.filter(({ userId }) => present.includes(userId)),
        { timeoutSec, confirming }
      );
      for (const step of events) {
        const before = structuredClone(it.request);
        play(it, step);
        const { status, checkerId, resolvedAt, deadlineAt, progress } = it.request;

        expect(
          progress.steps.filter(({ kind }) => kind === 'accepted').map(({ userId }) => userId)
        ).toEqual(checkerId ? [before.checkerId ?? checkerId] : []);
        expect([checkerId, ...progress.offers.map(({ userId }) => userId)]).not.toContain('anna');
        if (isFinal(before.status)) expect(outcome(it.request)).toEqual(outcome(before));
        if (it.world.now >= START + 180_000 && !step.outage) expect(isFinal(status)).toBe(true);
        if (status === 'approved') expect(checkerId && resolvedAt < deadlineAt).toBe(true);
      }
      it.runTo(Math.max(180, (it.world.now - START) / 1000));
      reached.add(it.request.status);
    }
  );
  fc.assert(property, { seed: Number(process.env.SEED ?? 180), numRuns: 3000 });
  expect([...reached].sort()).toEqual(['approved', 'cancelled', 'expired', 'rejected']);
});
