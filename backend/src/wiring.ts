import type { DestinationStream } from 'pino';
import { smtpMailer } from './accounts/mailer';
import type { Dependencies } from './context';
import { databaseClock } from './database/clock';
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
