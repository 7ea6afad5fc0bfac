import { DAY, SECOND, toIso } from '@duovink/core';
import { lte, sql } from 'drizzle-orm';
import { SESSION_IDLE_MS } from './auth/repository';
import { attempts, sessions } from './auth/schema';
import type { Context } from './context';
import { transaction } from './database/database';
import { startLoop, type Loop } from './loop';
import { deleteStaleUnsentPhotos } from './photos/repository';
import { replicas } from './push/schema';
import { lapseAvailability } from './teams/member-repository';

/** Nothing depends on this being on time: each rule is also checked where it is read. */
export async function keepHouse({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await transaction(db, (tx) => lapseAvailability(tx, now));
  await db.delete(replicas).where(sql`seen_at < now() - interval '5 minutes'`);
  // A connected phone is in use, even if its owner is on call for a month without a request.
  await db.execute(sql`update sessions set used_at = ${toIso(now)} where used_at < ${toIso(now - DAY)}
    and id in (select session_id from registrations join connections on registration_id = registrations.id)`);
  await db.delete(sessions).where(lte(sessions.usedAt, toIso(now - SESSION_IDLE_MS)));
  await db.delete(attempts).where(lte(attempts.resetsAt, toIso(now)));
  await deleteStaleUnsentPhotos(db, now);
}

export function startHousekeeping(context: Context): Loop {
  return startLoop('housekeeping', context.log, () => keepHouse(context).then(() => 30 * SECOND));
}
