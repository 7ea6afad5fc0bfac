import { HOUR, LIMITS, toIso } from '@duovink/core';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { hashSecret, inTurn } from '../auth/passwords';
import type { Account } from '../auth/repository';
import { users } from '../auth/schema';
import type { Allowance } from '../auth/throttle';
import type { Store } from '../context';

export interface Code {
  code: string;
  validHours: number;
}

export const NO_CODE = { codeHash: null, codeExpiresAt: null };

export const guessAllowance = (email: string): Allowance => ({
  key: `code ${email}`,
  most: 10,
  perMs: HOUR,
});
export const mailAllowance = (email: string): Allowance => ({
  key: `mail ${email}`,
  most: 5,
  perMs: HOUR,
});

export function hasLiveCode({ codeExpiresAt }: Account, now: number): boolean {
  return codeExpiresAt !== null && now < Date.parse(codeExpiresAt);
}

/** Replaces any earlier code. An invitation may wait for a day off; a reset is used at once. */
export async function issueCode({ db, clock }: Store, account: Account): Promise<Code> {
  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  const validHours = account.passwordHash ? 1 : 72;
  const codeHash = await inTurn(() => hashSecret(code));
  await db
    .update(users)
    .set({ codeHash, codeExpiresAt: toIso(clock.now() + validHours * HOUR) })
    .where(eq(users.id, account.id));
  return { code, validHours };
}

export async function withdrawCode({ db }: Store, account: Account): Promise<void> {
  await db.update(users).set(NO_CODE).where(eq(users.id, account.id));
}
