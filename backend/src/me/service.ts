import { Refusal, toIso, type Language, type Me, type Parsed } from '@duovink/core';
import { eq } from 'drizzle-orm';
import { getAccount, toUser, type Caller } from '../auth/repository';
import { users } from '../auth/schema';
import type { Store } from '../context';
import { transaction } from '../database/database';

import { replaceRegistration } from '../push/repository';
import { reconsiderFor } from '../requests/service';
import { listTeamsOf, setAvailability } from '../teams/member-repository';
import { listShifts } from '../teams/shift-repository';

export async function describeMe(
  { db, clock, settings }: Store,
  { user, registration }: Caller
): Promise<Me> {
  const account = await getAccount(db, user.id);
  return {
    user: toUser(account, registration?.pushToken),
    teams: await listTeamsOf(db, user.id, clock.now()),
    shifts: await listShifts(db, { userId: user.id }, clock.now()),
    languageChosen: account.language !== null,
    timeZone: settings.TIME_ZONE,
    now: toIso(clock.now()),
  };
}

export async function changeProfile(
  { db }: Store,
  { user }: Caller,
  { language, phone }: Parsed<'changeMe'>
): Promise<void> {
  if (language === undefined && phone === undefined) return;
  await db
    .update(users)
    .set({ language, phone: phone === '' ? null : phone })
    .where(eq(users.id, user.id));
}

export async function changeAvailability(
  store: Store,
  { user, roles }: Caller,
  change: Parsed<'setAvailability'>
): Promise<void> {
  if (change.teamId && !roles[change.teamId]) throw new Refusal('not_found', 'teamId');
  await transaction(store.db, async (tx) => {
    await setAvailability(tx, user.id, change, store.clock.now());
    if (change.availability === 'busy') await reconsiderFor(store, tx, user.id);
  });
}

export async function changePushToken(
  store: Store,
  caller: Caller,
  pushToken: string | null
): Promise<void> {
  if ((caller.registration?.pushToken ?? null) === pushToken) return;
  await transaction(store.db, async (tx) => {
    for (const userId of await replaceRegistration(tx, caller, pushToken))
      await reconsiderFor(store, tx, userId);
  });
}

export async function languageOf({ db }: Store, { user }: Caller): Promise<Language> {
  return toUser(await getAccount(db, user.id)).language;
}
