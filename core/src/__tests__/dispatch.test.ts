import { describe, expect, test } from 'vitest';
import { HOUR, toIso } from '../index';
import { backup, coordinator, person, START, ward } from './ward';

describe('forwarding', () => {
  test('skips whoever is busy, lapsed, unreachable or only on the sending device', () => {
    const it = ward([
      person('busy', { availableSince: null }),
      person('lapsed', { availableSince: START - 12 * HOUR }),
      person('offline', { devices: [{ deviceId: 'x', connected: false, heardAt: 0 }] }),
      person('forgotten-tab', {
        devices: [{ deviceId: 'anna-phone', connected: true, heardAt: 0 }],
      }),
      person('bram'),
    ]);
    expect(it.story()).toEqual(['0 offered bram']);
  });

  test('moves on after a decline or a timeout, then to the backup', () => {
    const it = ward([person('bram'), person('cleo'), backup('olga')]);
    it.runTo(3);
    it.act('bram', 'decline');
    it.runTo(43);
    expect(it.story()).toEqual([
      '0 offered bram',
      '3 declined bram',
      '3 offered cleo',
      '43 timed_out cleo',
      '43 escalated olga',
    ]);
  });

  test('gives up on an unconfirmed offer after 5 s, and asks again once the device is heard', () => {
    const it = ward([person('bram')], { confirming: false });
    it.runTo(10);
    expect(it.request.progress.steps[1]).toMatchObject({ kind: 'timed_out', undelivered: true });
    expect(it.view('anna').recipientRole).toBeNull();
    it.person('bram').devices[0].heardAt = it.world.now;
    it.runTo(12);
    expect(it.story()).toEqual(['0 offered bram', '5 timed_out bram', '11 offered bram']);
  });

  test('stays pending with nobody to ask, and finds someone who comes on', () => {
    const it = ward([person('bram', { availableSince: null })]);
    it.runTo(9);
    expect(it.request).toMatchObject({ status: 'pending', escalated: false, revision: 1 });
    it.person('bram').availableSince = it.world.now;
    it.runTo(10);
    expect(it.holders()).toEqual(['bram']);
  });

  test.each([
    ['turns busy', person('bram'), { availableSince: null }],
    ['loses their last device', backup('bram'), { devices: [] }],
    ['loses their shift', backup('bram'), { shifts: [] }],
    ['leaves the team', coordinator('bram'), { role: null }],
  ])('a holder who %s has declined', (_, holder, change) => {
    const it = ward([holder]);
    Object.assign(holder, change);
    it.tick();
    expect(it.story().at(-1)).toBe('0 declined bram');
  });

  test('a repeated decline cannot hit a later offer', () => {
    const it = ward([coordinator('karin', { availableSince: START })]);
    const { offerId } = it.view('karin');
    it.act('karin', 'decline', { offerId });
    it.act('karin', 'decline', { offerId });
    expect(it.story()).toEqual(['0 offered karin', '0 declined karin', '0 escalated karin']);
  });
});

describe('escalation', () => {
  const four = () => ['b', 'c', 'd', 'e'].map((name) => person(name));

  test('wins the tie at 120 s, and the colleague it cut off is asked again later', () => {
    const it = ward([...four(), backup('olga')]);
    it.runTo(121);
    it.act('olga', 'decline');
    expect(it.story().slice(5)).toEqual([
      '120 timed_out d',
      '120 escalated olga',
      '121 declined olga',
      '121 offered d',
    ]);
  });

  test('shows the real end of an offer', () => {
    const withBackup = ward([...four(), backup('olga')], { timeoutSec: 50 });
    withBackup.runTo(100);
    expect(withBackup.view('d').offerEndsAt).toBe(toIso(START + 120_000));
    const without = ward(four(), { timeoutSec: 50 });
    without.runTo(130);
    expect(without.view('d').offerEndsAt).toBe(toIso(START + 150_000));
    without.runTo(150);
    expect(without.view('e').offerEndsAt).toBe(toIso(START + 180_000));
  });

  test('everyone busy and no shift: the coordinators get it at once', () => {
    const it = ward([
      person('bram', { availableSince: null }),
      coordinator('karin'),
      coordinator('kees'),
    ]);
    expect(it.story()).toEqual(['0 escalated karin', '0 escalated kees']);
  });

  test('a stalled backup keeps the offer, also when the shift runs out', () => {
    const it = ward(
      [
        backup('olga', { shifts: [{ startsAt: START, endsAt: START + 1000 }] }),
        coordinator('karin'),
      ],
      { confirming: false }
    );
    it.runTo(170);
    expect(it.story()).toEqual(['0 escalated olga', '5 escalated karin']);
    expect(it.view('anna').recipientRole).toBeNull();
    expect(it.act('olga', 'accept').request.checkerId).toBe('olga');
    expect(it.view('karin').lost).toBe('taken');
  });

  test('after an outage it goes on from the present', () => {
    const it = ward([...four(), backup('olga')]);
    it.jumpTo(130);
    it.runTo(200);
    expect(it.story().slice(0, 3)).toEqual([
      '0 offered b',
      '130 timed_out b',
      '130 escalated olga',
    ]);
    expect(it.request).toMatchObject({ status: 'expired', resolvedAt: toIso(START + 180_000) });
  });
});

describe('deciding', () => {
  function accepted(options) {
    const it = ward([coordinator('karin'), coordinator('kees')], options);
    it.act('karin', 'accept');
    return it;
  }

  test.each([
    ['kees', 'accept', 'already_taken'],
    ['kees', 'approve', 'checker_only'],
    ['anna', 'accept', 'own_request'],
    ['anna', 'approve', 'own_request'],
    ['anna', 'cancel', 'already_taken'],
    ['karin', 'cancel', 'requester_only'],
    ['anna', 'administer', 'not_approved'],
  ])('%s cannot %s once Karin accepted', (name, type, refusal) => {
    expect(accepted().act(name, type)).toMatchObject({ refusal, acted: false });
  });

  test('the sending device cannot approve, whoever is signed in there', () => {
    expect(accepted().act('karin', 'approve', { deviceId: 'anna-phone' }).refusal).toBe(
      'same_device'
    );
  });

  test.each([
    [179.999, 'approved'],
    [180, 'expired'],
  ])('an approval at %d s leaves it %s, without any timer', (seconds, status) => {
    const it = accepted();
    it.jumpTo(seconds);
    expect(it.act('karin', 'approve').request.status).toBe(status);
  });

  test('a changed prescription can be rejected but not approved', () => {
    const it = accepted();
    it.world.circumstances.changed = true;
    expect(it.act('karin', 'approve').refusal).toBe('prescription_changed');
    expect(it.act('karin', 'reject', { reason: 'wrong_dose' }).request.status).toBe('rejected');
  });

  test("a good scan by the checker does not clear the requester's expired pack", () => {
    const it = accepted({ input: { packCode: '(01)08712345678906(17)270100' } });
    expect(it.act('karin', 'approve', { packCode: '8712345678906' }).refusal).toBe('pack_expired');
  });

  test('an approval must have seen the newest earlier dose', () => {
    const it = accepted();
    it.world.circumstances.recent = {
      lastDose: { requestId: 'newer', at: toIso(START) },
      lastRejection: null,
      otherOpen: null,
    };
    expect(it.act('karin', 'approve').refusal).toBe('warning_unseen');
    expect(
      it.act('karin', 'approve', { seen: ['too_soon'], seenLastDoseId: 'older' }).refusal
    ).toBe('warning_unseen');
    it.act('karin', 'approve', { seen: ['too_soon'], seenLastDoseId: 'newer' });
    expect(it.view('anna')).toMatchObject({
      status: 'approved',
      warnings: ['too_soon'],
      recordSync: 'pending',
    });
  });

  test('it expires at once when the checker signs out or is removed', () => {
    expect(accepted().act('karin', 'signed_out').request.status).toBe('expired');
    const it = accepted();
    it.person('karin').role = null;
    expect(it.act('karin', 'approve').request.status).toBe('expired');
  });
});

test('a former holder learns only why, and a stranger nothing', () => {
  const it = ward([person('bram'), person('cleo'), person('dirk')]);
  it.act('bram', 'decline');
  expect(it.view('bram')).toEqual({
    id: 'request',
    lost: 'moved_on',
    revision: 3,
    now: toIso(START),
  });
  expect(() => it.view('dirk')).toThrow('Not found');
  expect(it.view('dirk', true).client.initials).toBe('J.B.');
});
