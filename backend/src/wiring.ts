import type { DestinationStream } from 'pino';
import { smtpMailer } from './accounts/mailer';
import type { Dependencies, Store } from './context';
import { databaseClock } from './database/clock';
import { openPool } from './database/database';
import { createLog } from './log';
import { fhirCareRecord } from './record/fhir-client';
import type { Settings } from './settings';

/** The real clock, care record and mailer for these settings. */
export function dependenciesFor(settings: Settings, logTo?: DestinationStream): Dependencies {
  return {
    settings,
    log: createLog(settings.LOG_LEVEL, logTo),
    clock: databaseClock(),
    careRecord: fhirCareRecord(settings),
    mailer: smtpMailer(settings),
  };
}

/** The database and its clock, for a job that runs outside a replica's main thread. */
export async function withStore<Result>(
  settings: Pick<Settings, 'DATABASE_URL' | 'TIME_ZONE'>,
  work: (store: Store) => Promise<Result>
): Promise<Result> {
  const db = openPool(settings.DATABASE_URL, createLog('error', process.stderr));
  const clock = databaseClock();
  try {
    await clock.follow?.(db);
    return await work({ settings, db, clock });
  } finally {
    await db.$client.end();
  }
}
