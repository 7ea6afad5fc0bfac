import { issueCodeByHand, setDisabled } from '@duovink/backend/accounts/administration';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { PASSWORD, refusalOf, signIn } from '../support/story';

const NEW = 'new@zorg.example';
const invite = ({ karin, team }, body) =>
  karin.call('addMember', { id: team.id, body: { email: NEW, ...body } });
const lastCode = ({ mails }) => /\d{8}/.exec(mails.at(-1).text)[0];
const redeem = (system, body) =>
  refusalOf(
    system.backends[0].call('redeemCode', {
      body: { email: NEW, password: PASSWORD, displayName: 'New', ...body },
    })
  );

test('an invitation comes in the chosen language, hides its code from the inviter, and works once', async ({
  system,
  ward,
}) => {
  const member = await invite(ward, { language: 'en' });
  const code = lastCode(system);
  expect(system.mails).toMatchObject([{ to: NEW, subject: 'Your invitation to Duovink' }]);
  expect(
    JSON.stringify([member, await ward.karin.call('listAccessLog', ward.team), system.logs])
  ).not.toContain(code);
  expect(await redeem(system, { code, displayName: undefined })).toBe('400 required');
  expect((await Promise.all([redeem(system, { code }), redeem(system, { code })])).sort()).toEqual([
    '400 code_invalid',
    'not refused',
  ]);
});

test('a code expires, and guessing it is throttled', async ({ system, ward }) => {
  await invite(ward);
  for (let guess = 0; guess < 10; guess++)
    expect(await redeem(system, { code: 'xxxxxxxx' })).toBe('400 code_invalid');
  expect(await redeem(system, { code: lastCode(system) })).toBe('429 too_many_attempts');
  await system.advance(72 * 3600);
  expect(await redeem(system, { code: lastCode(system) })).toBe('400 code_invalid');
});

test('answers are the same for an address with and without an account', async ({
  system,
  ward,
}) => {
  async function answersFor(email) {
    const answers = [];
    for (let ask = 0; ask < 6; ask++)
      answers.push(await refusalOf(system.backends[0].call('forgotPassword', { body: { email } })));
    return [...answers, await redeem(system, { email, code: 'xxxxxxxx' })];
  }
  expect(await answersFor(NEW)).toEqual(await answersFor(ward.anna.email));
  await expect.poll(() => system.mails.map(({ to }) => to)).toEqual(Array(5).fill(ward.anna.email));
});

test.for([
  [
    'a reset',
    async (system, email) => redeem(system, await issueCodeByHand(system.context(), email)),
    'not refused',
  ],
  [
    'disabling',
    (system, email) => setDisabled(system.context(), email, true),
    '401 sign_in_failed',
  ],
])(
  '%s ends sign-ins, connections and a check in progress at once',
  async ([, strike, nextSignIn], { system, ward }) => {
    const phone = await ward.onDuty(ward.bram);
    const request = await ward.accepted();
    await strike(system, ward.bram.email);
    await phone.closed;
    expect(await refusalOf(ward.bram.call('getMe'))).toBe('401 signed_out');
    expect(await ward.anna.call('getRequest', request)).toMatchObject({ status: 'expired' });
    expect(await refusalOf(signIn(system.backends[1], 'Bram'))).toBe(nextSignIn);
    expect((await ward.karin.call('listMembers', ward.team)).items[2].displayName).toBe('Bram');
  }
);

test('changing a password needs the old one, and ends the other sign-ins', async ({
  system,
  ward: { anna },
}) => {
  const tablet = await signIn(system.backends[0], 'Anna', 'tablet');
  const change = (currentPassword) =>
    refusalOf(
      anna.call('changePassword', {
        body: { currentPassword, newPassword: 'something new and long' },
      })
    );
  expect([await change('wrong'), await change(PASSWORD)]).toEqual([
    '400 password_wrong',
    'not refused',
  ]);
  expect([await refusalOf(anna.call('getMe')), await refusalOf(tablet.call('getMe'))]).toEqual([
    'not refused',
    '401 signed_out',
  ]);
});

describe('with a list of mail domains and a mail server that is down', () => {
  test.override({
    options: {
      environment: { MAIL_DOMAINS: 'Zorg.example, thuis.example' },
      mailer: () => Promise.reject(new Error('down')),
    },
  });

  test('other domains are refused, and a failed mail is reported', async ({ ward }) => {
    for (const email of ['me@elsewhere.example', 'me@notzorg.example'])
      expect(await refusalOf(invite(ward, { email }))).toBe('400 email_domain_refused');
    expect(await refusalOf(ward.putOnCall({ email: 'me@elsewhere.example' }))).toBe(
      '400 email_domain_refused'
    );
    expect(await invite(ward)).toMatchObject({ account: 'invited', invitation: 'not_sent' });
  });
});
