import { createUser } from '@duovink/backend/accounts/administration';
import { importFile } from '@duovink/backend/import/service';
import { writeExport } from '@duovink/backend/oversight/export';
import { nextDueTime } from '@duovink/backend/requests/repository';
import { fireDueTimers } from '@duovink/backend/requests/timers';
import { readSettings } from '@duovink/backend/settings';
import { startBackend } from '@duovink/backend/start';
import { createTeam } from '@duovink/backend/teams/administration';
import { dependenciesFor } from '@duovink/backend/wiring';
import { createHttpBackend } from '@duovink/mobile/platform/http-backend';
import { throwawayDatabase } from './database';
import { connectPhone } from './phone';
import { CLIENT, START } from './story';
import { until } from './until';

/** Two real replicas on a fresh database, with a clock that stands still until the test moves it. */
export async function startSystem(record, { environment, ...options } = {}) {
  const database = await throwawayDatabase();
  record.heal();
  record.writes.length = 0;
  await record.addPatient(CLIENT);
  let now = START;
  const clock = { now: () => now };
  const logs = [];
  const mails = [];
  const settings = readSettings({
    DATABASE_URL: database.url,
    CARE_RECORD_URL: record.fhirUrl,
    PORT: '0',
    LOG_LEVEL: 'debug',
    ...environment,
  });
  const startReplica = (PORT = 0) =>
    startBackend({
      ...dependenciesFor({ ...settings, PORT }, { write: (line) => logs.push(line) }),
      clock,
      jobs: { importFile, writeExport },
      mailer: async (mail) => mails.push(mail),
      ...options,
    });
  let replicas = await Promise.all([startReplica(), startReplica()]);
  const urls = replicas.map(({ url }) => url);
  const stopReplicas = () => Promise.all(replicas.splice(0).map((replica) => replica.stop()));

  const system = {
    urls,
    database,
    clock,
    logs,
    mails,
    backends: urls.map((url) => createHttpBackend(url, { proxy: false })),
    context: () => replicas[0].context,
    createUser: (user) => createUser(system.context(), user),
    createTeam: (name, coordinatorId) => createTeam(system.context(), name, coordinatorId),
    // Anna calls the second replica, so each of her offers has to cross over.
    connect: (person, phoneOptions) => connectPhone(urls[0], person, phoneOptions),
    /** Moves the clock, and stops at each timer on the way. */
    async advance(seconds) {
      const end = now + seconds * 1000;
      for (let due; (due = await nextDueTime(system.context().db)) <= end;) {
        now = Math.max(now, due);
        await fireDueTimers(system.context());
      }
      now = end;
    },
    untilOffersConfirmed: () =>
      until(async () => {
        const open = await database.sql('select progress from requests where due_at is not null');
        return open.every(({ progress }) =>
          progress.offers.every(({ ended, confirmed }) => ended || confirmed)
        );
      }, 'every offer is confirmed'),
    setRecordDown: (down) => (down ? record.refuseWrites() : record.heal()),
    async outage(seconds, meanwhile) {
      await stopReplicas();
      await meanwhile?.();
      now += seconds * 1000;
      replicas = await Promise.all(urls.map((url) => startReplica(Number(new URL(url).port))));
    },
    stop: () => stopReplicas().then(database.drop),
  };
  return system;
}
