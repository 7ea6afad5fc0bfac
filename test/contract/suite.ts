import { expect } from 'vitest';
import { emailOf, refusalOf, signIn, stepsOf, TICKED } from '../support/story';

/** What the app may count on, whichever backend answers. */
export function contractSuite(test) {
  test('a wrong password and a used-up token get 401', async ({ system, ward: { anna } }) => {
    const wrong = system.backends[0].call('signIn', {
      body: { email: anna.email, password: 'wrong' },
    });
    expect(await refusalOf(wrong)).toBe('401 sign_in_failed');
    await anna.call('signOut');
    expect(await refusalOf(anna.call('getMe'))).toBe('401 signed_out');
  });

  test('members join busy and in order, and an unknown address as invited', async ({
    ward: {
      karin,
      anna,
      team: { id },
    },
  }) => {
    await karin.call('addMember', { id, body: { email: ' New@Zorg.example ' } });
    const { items } = await karin.call('listMembers', { id });
    expect(items.map(({ email }) => email)).toEqual(
      ['Karin', 'Anna', 'Bram', 'Cleo', 'New'].map(emailOf)
    );
    expect(items.at(-1)).toMatchObject({ account: 'invited', availability: 'busy' });

    const userIds = items.map(({ userId }) => userId).reverse();
    expect(
      (await karin.call('setOrder', { id, body: { userIds } })).items.map(({ userId }) => userId)
    ).toEqual(userIds);
    expect(
      await refusalOf(karin.call('setOrder', { id, body: { userIds: userIds.slice(1) } }))
    ).toBe('409 order_outdated');
    expect(await refusalOf(anna.call('removeMember', { id, userId: karin.id }))).toBe(
      '403 coordinator_only'
    );
    expect(await refusalOf(karin.call('removeMember', { id, userId: karin.id }))).toBe(
      '409 last_coordinator'
    );
    expect(
      await refusalOf(karin.call('changeTeam', { id, body: { perRecipientTimeoutSec: 19 } }))
    ).toBe('400 timeout_out_of_range');
  });

  test('a search ignores dots, case and accents, and marks a look-alike that it does not show', async ({
    ward: {
      karin,
      anna,
      team: { id },
    },
  }) => {
    for (const body of [
      { initials: 'É.v.D.', birthDate: '1941-11-02', recordId: 'A-7' },
      { initials: 'EVD', birthDate: '1950-01-01', recordId: '8' },
    ])
      await karin.call('addClient', { id, body });
    const search = async (q) =>
      (await anna.call('listClients', { id, query: { q } })).items.map(
        ({ recordId, lookAlike }) => [recordId, lookAlike]
      );
    for (const q of ['e.v.d 2-11-1941', '1941-11-02', 'a7'])
      expect(await search(q)).toEqual([['A-7', true]]);
    expect(await search('aj')).toEqual([['100231', false]]);
    expect(await search('zz|.*')).toEqual([]);
  });

  test('a request goes down the team, on to the backup, and into the record', async ({
    system,
    ward,
  }) => {
    const { anna, bram, cleo, olga } = ward;
    const phones = [await ward.onDuty(bram), await ward.onDuty(cleo), await ward.connect(olga)];
    await ward.putOnCall(olga);
    const { id } = await ward.send();
    await bram.call('decline', { id });
    await system.untilOffersConfirmed();
    await system.advance(40);
    await olga.call('accept', { id });
    const approved = await olga.call('approve', { id, body: TICKED });

    expect(stepsOf(approved)).toEqual([
      'offered Bram',
      'declined Bram',
      'offered Cleo',
      'timed_out Cleo',
      'escalated Olga',
      'accepted Olga',
    ]);
    expect(approved).toMatchObject({
      status: 'approved',
      escalated: true,
      checkerId: olga.id,
      recordSync: 'pending',
    });
    await expect.poll(() => phones.map((phone) => phone.offers())).toEqual([[id], [id], [id]]);
    await expect
      .poll(() => anna.call('getRequest', { id }))
      .toMatchObject({ recordSync: 'stored' });
    expect(await bram.call('getRequest', { id })).toMatchObject({ lost: 'taken' });
  });

  test('of two people who accept at once, one is told "Already taken"', async ({ ward }) => {
    for (const person of [ward.cleo, ward.olga]) {
      await ward.connect(person);
      await ward.putOnCall(person);
    }
    for (let round = 0; round < 10; round++) {
      const request = await ward.send();
      const answers = await Promise.all(
        [ward.cleo, ward.olga].map((person) => refusalOf(person.call('accept', request)))
      );
      expect(answers.sort()).toEqual(['409 already_taken', 'not refused']);
    }
  });

  test('four ticks do not approve, and an accepted request still expires', async ({
    system,
    ward,
  }) => {
    await ward.onDuty(ward.bram);
    const { id } = await ward.accepted();
    const fourTicks = { checks: { ...TICKED.checks, time: false } };
    expect(await refusalOf(ward.bram.call('approve', { id, body: fourTicks }))).toBe(
      '400 checks_incomplete'
    );
    await system.advance(180);
    expect(await refusalOf(ward.bram.call('approve', { id, body: TICKED }))).toBe(
      '409 request_closed'
    );
    expect(await ward.anna.call('getRequest', { id })).toMatchObject({
      status: 'expired',
      recordSync: null,
    });
  });

  test('a repeated Send makes one request, and a corrected one is refused', async ({ ward }) => {
    const send = (changes) =>
      ward.anna.call('sendRequest', { body: ward.form(changes), idempotencyKey: 'k' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.id).toBe(first.id);
    await expect(send({ dose: 10 })).rejects.toMatchObject({
      code: 'idempotency_mismatch',
      details: { requestId: first.id },
    });
    expect((await ward.anna.call('listOpenRequests')).items).toHaveLength(1);
  });

  test('bad input names its cause', async ({ ward }) => {
    const cases = [
      [{ dose: 0 }, '400 dose_not_positive'],
      [{ dose: '8' }, '400 dose_not_a_number'],
      [{ dose: 0.00001 }, '400 dose_too_precise'],
      [{ dose: undefined }, '400 required'],
      [{ unit: 'mg' }, '400 unit_mismatch'],
      [{ note: 'x'.repeat(301) }, '400 too_long'],
      [{ note: 'a\0b' }, '400 text_invalid'],
      [{ plannedAt: '2027-02-30T08:00:00Z' }, '400 date_invalid'],
      [{ clientId: ward.team.id }, '404 not_found'],
      [{ note: '💉'.repeat(300), unit: 'eenheden' }, 'not refused'],
    ];
    for (const [changes, refusal] of cases)
      expect(await refusalOf(ward.send(changes))).toBe(refusal);
    expect(await refusalOf(ward.send({}, ward.olga))).toBe('404 not_found');
  });

  test('turning busy declines, and a checker who signs out ends the request', async ({ ward }) => {
    await ward.onDuty(ward.bram);
    await ward.onDuty(ward.cleo);
    const request = await ward.send();
    await ward.bram.call('setAvailability', { body: { availability: 'busy' } });
    await ward.cleo.call('accept', request);
    await ward.cleo.call('signOut');
    const after = await ward.anna.call('getRequest', request);
    expect([...stepsOf(after), after.status]).toEqual([
      'offered Bram',
      'declined Bram',
      'offered Cleo',
      'accepted Cleo',
      'expired',
    ]);
  });

  test('the sending device cannot accept, whoever signs in there', async ({ system, ward }) => {
    await ward.onDuty(ward.bram);
    const request = await ward.send();
    const bramOnAnnasPhone = await signIn(system.backends[0], 'Bram', 'Anna-phone');
    expect(await refusalOf(bramOnAnnasPhone.call('accept', request))).toBe('409 same_device');
    expect(await refusalOf(ward.anna.call('accept', request))).toBe('403 own_request');
    expect(await refusalOf(ward.cleo.call('accept', request))).toBe('404 not_found');
  });

  test('history keeps 8 units after the prescription becomes 10, and pages and filters', async ({
    ward,
  }) => {
    await ward.onDuty(ward.bram);
    const approved = await ward.approved();
    const cancelled = await ward.anna.call('cancel', await ward.send());
    await ward.karin.call('changePrescription', { id: ward.prescription.id, body: { dose: 10 } });

    const first = await ward.anna.call('listHistory', { query: { limit: 1 } });
    const second = await ward.anna.call('listHistory', {
      query: { limit: 1, cursor: first.nextCursor },
    });
    expect(first.items).toMatchObject([{ id: cancelled.id }]);
    expect(second).toMatchObject({
      items: [{ id: approved.id, prescription: { dose: 8 }, warnings: [] }],
      nextCursor: null,
    });
    expect(
      (await ward.anna.call('listHistory', { query: { status: 'cancelled' } })).items
    ).toHaveLength(1);
    expect((await ward.bram.call('listHistory')).items).toMatchObject([{ id: approved.id }]);
  });

  test('a second dose warns until the first is recorded as not given', async ({ ward }) => {
    await ward.onDuty(ward.bram);
    const first = await ward.approved();
    const second = await ward.accepted();
    expect(second).toMatchObject({
      warnings: ['too_soon'],
      recent: { lastDose: { requesterName: 'Anna', checkerName: 'Bram', given: false } },
    });
    expect(await refusalOf(ward.bram.call('approve', { id: second.id, body: TICKED }))).toBe(
      '409 warning_unseen'
    );

    expect((await ward.anna.call('listUnrecorded')).items).toHaveLength(1);
    await ward.anna.call('recordAdministration', {
      id: first.id,
      body: { given: false, reason: 'Asleep' },
    });
    expect((await ward.anna.call('listUnrecorded')).items).toEqual([]);
    expect((await ward.bram.call('approve', { id: second.id, body: TICKED })).warnings).toEqual([]);
  });

  test('a failed record write shows, and Retry stores it', async ({ system, ward }) => {
    await ward.onDuty(ward.bram);
    system.setRecordDown(true);
    const request = await ward.approved();
    const syncLater = () =>
      system
        .advance(8)
        .then(() => ward.anna.call('getRequest', request))
        .then(({ recordSync }) => recordSync);
    await expect.poll(syncLater).toBe('failed');
    system.setRecordDown(false);
    await ward.bram.call('retryRecord', request);
    await expect.poll(syncLater).toBe('stored');
  });
}
