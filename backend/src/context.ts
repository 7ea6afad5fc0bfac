import type { Logger } from 'pino';
import type { Mailer } from './accounts/mailer';
import type { Clock } from './database/clock';
import type { Pool } from './database/database';
import type { CareRecord } from './record/care-record';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface Dependencies {
  settings: Settings;
  log: Logger;
  clock: Clock;
  careRecord: CareRecord;
  /** Null without a mail server. */
  mailer: Mailer | null;
}

export interface Context extends Dependencies {
  db: Pool;
}

/** Enough to run the rules on stored requests. */
export type Store = Pick<Context, 'db' | 'clock'> & { settings: Pick<Settings, 'TIME_ZONE'> };
