import { expect } from 'vitest';
import { test } from '../support/api-test';
import { INSULIN, PASSWORD, refusalOf, TICKED } from '../support/story';

test('the database itself refuses to bend an outcome', async ({ system: { database }, ward }) => {
  await ward.onDuty(ward.bram);
  await ward.approved();
  await ward.send();
  const attempts = [
    [
      "update requests set checker_id = requester_id where status = 'offered'",
      'checker_is_not_requester',
    ],
    [
      "update requests set status = 'approved', due_at = null, checker_id = team_id, resolved_at = deadline_at where status = 'offered'",
      'in_time',
    ],
    ["update requests set status = 'rejected' where status = 'approved'", 'never changes'],
    ["update requests set particulars = '{}'", 'never changes'],
    ['delete from requests', 'never changes'],
    ['delete from audit_log', 'append-only'],
    ['truncate audit_log', 'append-only'],
  ];
  for (const [statement, objection] of attempts)
    await expect(database.sql(statement)).rejects.toThrow(objection);
});

test.for([
  ['changePrescription', 'prescription', { dose: 10 }],
  ['changePrescription', 'prescription', { active: false }],
  ['changeClient', 'client', { archived: true }],
])(
  '%s of the %s to %j mid-check is pushed, and blocks only Approve',
  async ([endpoint, subject, body], { ward }) => {
    await ward.onDuty(ward.bram);
    const { id } = await ward.accepted();
    const phone = await ward.connect(ward.anna);
    await ward.karin.call(endpoint, { id: ward[subject].id, body });
    await expect.poll(() => phone.frames).toContainEqual({ type: 'changed', requestId: id });
    expect(await refusalOf(ward.bram.call('approve', { id, body: TICKED }))).toBe(
      '409 prescription_changed'
    );
    expect(await ward.bram.call('reject', { id, body: { reason: 'wrong_dose' } })).toMatchObject({
      status: 'rejected',
      warnings: ['prescription_changed'],
    });
  }
);

test('of two simultaneous approvals for one prescription, the second must see the first', async ({
  system,
  ward,
}) => {
  await ward.onDuty(ward.bram);
  for (let round = 0; round < 5; round++) {
    const pair = [await ward.accepted(), await ward.accepted()];
    const body = { ...TICKED, seen: ['other_request_open'] };
    const answers = await Promise.all(
      pair.map(({ id }, index) =>
        refusalOf(system.backends[index].call('approve', { id, body }, ward.bram.token))
      )
    );
    expect(answers.sort()).toEqual(['409 warning_unseen', 'not refused']);
    await system.advance(3600);
  }
});

test('stopping a prescription and entering it anew does not hide the last dose', async ({
  ward,
}) => {
  await ward.onDuty(ward.bram);
  await ward.approved();
  await ward.karin.call('changePrescription', {
    id: ward.prescription.id,
    body: { active: false },
  });
  expect(await refusalOf(ward.send())).toBe('409 prescription_unavailable');
  const { id } = await ward.karin.call('addPrescription', {
    id: ward.client.id,
    body: { ...INSULIN, dose: 10 },
  });
  expect((await ward.send({ prescriptionId: id, dose: 10 })).warnings).toEqual(['too_soon']);
});

test('failed sign-ins are throttled across replicas, and the rest of the ward can still sign in', async ({
  system,
  ward,
}) => {
  const attempt = (index, { email }, password) =>
    refusalOf(system.backends[index % 2].call('signIn', { body: { email, password } }));
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, index) => attempt(index, ward.anna, 'guess'))
  );
  expect(guesses.filter((answer) => answer === '401 sign_in_failed')).toHaveLength(10);
  expect(await attempt(0, ward.anna, PASSWORD)).toBe('429 too_many_attempts');
  expect(await attempt(0, ward.bram, PASSWORD)).toBe('not refused');
  await system.advance(15 * 60);
  expect(await attempt(1, ward.anna, PASSWORD)).toBe('not refused');
});

test('a sign-in lapses after 30 days unused, and not while it is used', async ({
  system,
  ward,
}) => {
  await system.advance(29 * 86_400);
  await ward.anna.call('getMe');
  await system.advance(86_400);
  expect(
    await Promise.all([ward.anna, ward.bram].map((person) => refusalOf(person.call('getMe'))))
  ).toEqual(['not refused', '401 signed_out']);
});

test('logs are JSON, and hold no client, medicine, token or search term, even when a query fails', async ({
  system,
  ward,
}) => {
  await ward.onDuty(ward.bram);
  await ward.approved({ note: 'private remark' });
  await ward.anna.call('listClients', { id: ward.team.id, query: { q: 'searchterm' } });
  await system.database.sql('alter table requests add constraint broken check (false) not valid');
  expect(await refusalOf(ward.send({ note: 'private remark' }))).toBe('500 internal');

  expect(system.logs.map((line) => JSON.parse(line).msg)).toContain('a call failed');
  for (const secret of [
    'private remark',
    'searchterm',
    'Insuline',
    '1938-06',
    'A.J.',
    ward.anna.token,
    ward.bram.pushToken,
    PASSWORD,
  ]) {
    expect(system.logs.join()).not.toContain(secret);
  }
});
