import { MINUTE, Refusal, type Parsed, type Session } from '@duovink/core';
import { auditAccount } from '../audit/repository';
import type { Store } from '../context';
import { transaction, type Db } from '../database/database';
import { reconsiderFor } from '../requests/service';
import { setAvailability } from '../teams/member-repository';
import { inTurn, matchesSecret } from './passwords';
import {
  deleteSession,
  findAccount,
  insertSession,
  lockAccount,
  toUser,
  type Account,
  type Caller,
} from './repository';
import { forgetAttempts, spendAttempt, type Allowance } from './throttle';

const NOBODY = '00000000-0000-0000-0000-000000000000';

/** Never by network address alone, since a whole ward shares one. */
export function signInAllowances(email: string, address: string): Allowance[] {
  return [
    { key: `sign-in ${email} ${address}`, most: 10, perMs: 15 * MINUTE },
    { key: `sign-in ${email}`, most: 50, perMs: 15 * MINUTE },
  ];
}

export function checkPassword(
  { db, clock }: Store,
  email: string,
  password: string,
  address: string
): Promise<Account | null> {
  return inTurn(async () => {
    const allowances = signInAllowances(email, address);
    await spendAttempt(db, clock.now(), allowances);
    const account = await findAccount(db, email);
    if ((await matchesSecret(account?.passwordHash, password)) && account && !account.disabled) {
      await forgetAttempts(db, allowances);
      return account;
    }
    // Also for an unknown address, which then takes as long.
    await auditAccount(db, clock.now(), account?.id ?? NOBODY, 'sign_in_failed');
    return null;
  });
}

export async function startSession(
  tx: Db,
  account: Account,
  now: number,
  deviceId?: string
): Promise<Session> {
  await auditAccount(tx, now, account.id, 'signed_in');
  return { token: await insertSession(tx, account.id, now, deviceId), user: toUser(account) };
}

export async function signIn(
  store: Store,
  { email, password, deviceId }: Parsed<'signIn'>,
  address: string
): Promise<Session> {
  const checked = await checkPassword(store, email, password, address);
  if (!checked) throw new Refusal('sign_in_failed');
  return transaction(store.db, async (tx) => {
    const account = await lockAccount(tx, checked.id);
    if (account?.passwordHash !== checked.passwordHash || account.disabled)
      throw new Refusal('sign_in_failed');
    return startSession(tx, account, store.clock.now(), deviceId);
  });
}

export function signOut(store: Store, caller: Caller): Promise<void> {
  return transaction(store.db, async (tx) => {
    const now = store.clock.now();
    await deleteSession(tx, caller.sessionId);
    await setAvailability(tx, caller.user.id, { availability: 'busy' }, now);
    await auditAccount(tx, now, caller.user.id, 'signed_out');
    await reconsiderFor(store, tx, caller.user.id, 'signed_out');
  });
}
