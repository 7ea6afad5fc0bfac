import {
  emailSchema,
  languageSchema,
  lineSchema,
  newPasswordSchema,
  validate,
  type User,
} from '@duovink/core';
import { isNull } from 'drizzle-orm';
import * as z from 'zod';
import { hashSecret } from '../auth/passwords';
import { findAccount, toUser, type Account } from '../auth/repository';
import { users } from '../auth/schema';
import type { Store } from '../context';
import { OperatorError } from '../operator-error';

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
    codeHash: null,
    codeExpiresAt: null,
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
