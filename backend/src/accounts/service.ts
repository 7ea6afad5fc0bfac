import { Refusal, type Parsed, type Session } from '@duovink/core';
import { eq } from 'drizzle-orm';
import { auditAccount } from '../audit/repository';
import { hashSecret, inTurn, matchesSecret } from '../auth/passwords';
import { deleteSessionsOf, findAccount, lockAccount, type Caller } from '../auth/repository';
import { users } from '../auth/schema';
import { checkPassword, signInAllowances, startSession } from '../auth/service';
import { forgetAttempts, spendAttempt } from '../auth/throttle';
import type { Context, Store } from '../context';
import { transaction, type Db } from '../database/database';
import { found } from '../database/errors';
import { reconsiderFor } from '../requests/service';
import { setAvailability } from '../teams/member-repository';
import { guessAllowance, hasLiveCode, mailAllowance, NO_CODE } from './codes';
import { mailCode } from './invitations';

export async function endEverySignIn(store: Store, tx: Db, userId: string): Promise<void> {
  await deleteSessionsOf(tx, userId);
  await setAvailability(tx, userId, { availability: 'busy' }, store.clock.now());
  await reconsiderFor(store, tx, userId, 'signed_out');
}

/** Answers before it looks the address up, so that neither answer nor timing tells who has an account. */
export async function forgotPassword(context: Context, email: string): Promise<void> {
  await spendAttempt(context.db, context.clock.now(), [mailAllowance(email)]);
  findAccount(context.db, email)
    .then((account) => account && !account.disabled && mailCode(context, account))
    .catch((err: unknown) => context.log.error({ err }, 'a code could not be issued'));
}

export async function redeemCode(
  store: Store,
  { email, code, password, displayName, deviceId }: Parsed<'redeemCode'>,
  address: string
): Promise<Session> {
  const { db, clock } = store;
  const { checked, passwordHash } = await inTurn(async () => {
    await spendAttempt(db, clock.now(), [guessAllowance(email)]);
    const account = await findAccount(db, email);
    if (
      !(await matchesSecret(account?.codeHash, code)) ||
      !account ||
      !hasLiveCode(account, clock.now())
    )
      throw new Refusal('code_invalid', 'code');
    return { checked: account, passwordHash: await hashSecret(password) };
  });

  return transaction(db, async (tx) => {
    const before = await lockAccount(tx, checked.id);
    if (before?.codeHash !== checked.codeHash || before.disabled)
      throw new Refusal('code_invalid', 'code');
    if (!before.passwordHash && !displayName) throw new Refusal('required', 'displayName');
    // A name is chosen once. Checks are signed with it.
    const change = {
      ...NO_CODE,
      passwordHash,
      displayName: before.passwordHash ? undefined : displayName,
    };
    const account = found(
      await tx.update(users).set(change).where(eq(users.id, before.id)).returning()
    );
    await endEverySignIn(store, tx, account.id);
    await forgetAttempts(tx, [guessAllowance(email), ...signInAllowances(email, address)]);
    await auditAccount(tx, clock.now(), account.id, 'password_set');
    return startSession(tx, account, clock.now(), deviceId);
  });
}

/** Ends the person's other sign-ins. */
export async function changePassword(
  store: Store,
  { user, sessionId }: Caller,
  { currentPassword, newPassword }: Parsed<'changePassword'>,
  address: string
): Promise<void> {
  const wrong = new Refusal('password_wrong', 'currentPassword');
  const checked = await checkPassword(store, user.email, currentPassword, address);
  if (!checked) throw wrong;
  const passwordHash = await inTurn(() => hashSecret(newPassword));
  await transaction(store.db, async (tx) => {
    if ((await lockAccount(tx, user.id))?.passwordHash !== checked.passwordHash) throw wrong;
    await tx
      .update(users)
      .set({ ...NO_CODE, passwordHash })
      .where(eq(users.id, user.id));
    await deleteSessionsOf(tx, user.id, sessionId);
    await reconsiderFor(store, tx, user.id);
    await auditAccount(tx, store.clock.now(), user.id, 'password_set');
  });
}
