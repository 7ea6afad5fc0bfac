import { Refusal, toIso } from '@duovink/core';
import { inArray, sql } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { Db } from '../database/database';
import { attempts } from './schema';

export interface Allowance {
  key: string;
  most: number;
  perMs: number;
}

const storedKey = ({ key }: Allowance): string => hash('sha256', key);

/**
 * Counts an attempt before it is made, so that parallel ones cannot slip through. Give the
 * narrowest allowance first: once that is spent, the wider ones are left alone.
 */
export async function spendAttempt(db: Db, now: number, allowances: Allowance[]): Promise<void> {
  for (const allowance of allowances) {
    const isOver = sql`${attempts.resetsAt} <= ${toIso(now)}`;
    const [row] = await db
      .insert(attempts)
      .values({ key: storedKey(allowance), count: 1, resetsAt: toIso(now + allowance.perMs) })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${attempts.resetsAt} end`,
        },
      })
      .returning({ count: attempts.count });
    if (!row || row.count > allowance.most) throw new Refusal('too_many_attempts');
  }
}

export async function forgetAttempts(db: Db, allowances: Allowance[]): Promise<void> {
  await db.delete(attempts).where(inArray(attempts.key, allowances.map(storedKey)));
}
