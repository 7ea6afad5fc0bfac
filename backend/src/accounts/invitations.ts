import { Refusal, type Invitation, type Invitee } from '@duovink/core';
import { sql } from 'drizzle-orm';
import { findAccount, type Account, type Caller } from '../auth/repository';
import { users } from '../auth/schema';
import { spendAttempt } from '../auth/throttle';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { found } from '../database/errors';
import { hasLiveCode, issueCode, mailAllowance, withdrawCode } from './codes';
import { codeMail } from './mails';

/** The account with this address. An unknown one gets an account that is only invited. */
export async function accountFor(
  { settings }: Context,
  tx: Db,
  { user }: Caller,
  { email, language }: Invitee
): Promise<Account> {
  const known = await findAccount(tx, email);
  if (known?.disabled) throw new Refusal('account_disabled', 'email');
  if (known) return known;
  const { MAIL_DOMAINS } = settings;
  if (MAIL_DOMAINS.length > 0 && !MAIL_DOMAINS.some((domain) => email.endsWith(`@${domain}`)))
    throw new Refusal('email_domain_refused', 'email');
  return found(
    await tx
      .insert(users)
      .values({
        email,
        displayName: email,
        invitedBy: `${user.displayName} (${user.email})`,
        language: language ?? sql`(select language from users where id = ${user.id})`,
      })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
  );
}

/** Mails a fresh code, and says whether the mail server took it. */
export async function mailCode(
  context: Context,
  account: Account,
  inviter?: string
): Promise<boolean> {
  const { mailer, settings, log } = context;
  if (!mailer) return false;
  const mail = codeMail(account, await issueCode(context, account), settings.PUBLIC_URL, inviter);
  try {
    await mailer(mail);
    return true;
  } catch (err) {
    log.error({ err }, 'the mail server did not take a mail');
    await withdrawCode(context, account);
    return false;
  }
}

/** The code goes to the invitee alone: an inviter who knew it could act as both people. */
export async function inviteIfNew(
  context: Context,
  inviter: Caller,
  email: string,
  when: 'always' | 'unless_pending'
): Promise<Invitation> {
  const now = context.clock.now();
  const account = await findAccount(context.db, email);
  if (!account || account.passwordHash || (when === 'unless_pending' && hasLiveCode(account, now)))
    return { invitation: null };
  try {
    await spendAttempt(context.db, now, [mailAllowance(email)]);
  } catch (error) {
    if (error instanceof Refusal) return { invitation: 'not_sent' };
    throw error;
  }
  return {
    invitation: (await mailCode(context, account, inviter.user.displayName)) ? 'sent' : 'not_sent',
  };
}
