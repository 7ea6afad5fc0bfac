import {
  emailSchema,
  languageSchema,
  lineSchema,
  newPasswordSchema,
  validate,
  type User,
} from '@duovink/core';
import { eq, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { auditAccount } from '../audit/repository';
import { hashSecret } from '../auth/passwords';
import { findAccount, toUser, type Account } from '../auth/repository';
import { users } from '../auth/schema';
import { forgetAttempts } from '../auth/throttle';
import type { Store } from '../context';
import { transaction } from '../database/database';
import { OperatorError } from '../operator-error';
import { PERSON_COLUMNS } from '../teams/member-repository';
import { guessAllowance, issueCode, NO_CODE, type Code } from './codes';
import { endEverySignIn } from './service';

const newUserSchema = z.object({
  email: emailSchema,
  name: lineSchema(),
  password: newPasswordSchema,
  language: languageSchema.optional(),
});

/** Also completes the account of someone who was only invited. */
export async function createUser(
  { db }: Store,
  input: z.input<typeof newUserSchema>
): Promise<User> {
  const { email, name, password, language } = validate(newUserSchema, input);
  const values = {
    email,
    displayName: name,
    language,
    passwordHash: await hashSecret(password),
    ...NO_CODE,
  };
  const [account] = await db
    .insert(users)
    .values(values)
    .onConflictDoUpdate({ target: users.email, set: values, setWhere: isNull(users.passwordHash) })
    .returning();
  if (!account) throw new OperatorError(`${email} already has an account.`);
  return toUser(account);
}

export async function requireAccount({ db }: Store, email: string): Promise<Account> {
  const account = await findAccount(db, validate(emailSchema, email));
  if (!account)
    throw new OperatorError(`Nobody has the address ${email}. Make the account with create-user.`);
  return account;
}

export function listUsers({ db }: Store): Promise<object[]> {
  return db
    .select({ ...PERSON_COLUMNS, invitedBy: users.invitedBy })
    .from(users)
    .orderBy(users.email);
}

export async function setDisabled(
  store: Store,
  address: string,
  disabled: boolean
): Promise<{ email: string; disabled: boolean }> {
  const { id, email } = await requireAccount(store, address);
  await transaction(store.db, async (tx) => {
    await tx
      .update(users)
      .set({ ...NO_CODE, disabled })
      .where(eq(users.id, id));
    if (disabled) await endEverySignIn(store, tx, id);
    await auditAccount(
      tx,
      store.clock.now(),
      id,
      disabled ? 'account_disabled' : 'account_enabled',
      'admin'
    );
  });
  return { email, disabled };
}

export async function issueCodeByHand(
  store: Store,
  address: string
): Promise<Code & { email: string }> {
  const account = await requireAccount(store, address);
  if (account.disabled)
    throw new OperatorError(`${account.email} is disabled. Run enable-user first.`);
  await auditAccount(store.db, store.clock.now(), account.id, 'code_issued', 'admin');
  await forgetAttempts(store.db, [guessAllowance(account.email)]);
  return { email: account.email, ...(await issueCode(store, account)) };
}
