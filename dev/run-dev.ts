import { importFile } from '@duovink/backend/import/service';
import { exitWithOneLine } from '@duovink/backend/operator-error';
import { writeExport } from '@duovink/backend/oversight/export';
import { readSettings } from '@duovink/backend/settings';
import { startBackend } from '@duovink/backend/start';
import { dependenciesFor } from '@duovink/backend/wiring';
import getPort from 'get-port';
import { startCareRecord } from './care-record/server';
import { serveUntilInterrupted, startExpo } from './expo-server';
import { startMailServer } from './mail-server';
import { ensureDatabase } from './postgres';
import { SAMPLE_CLIENTS, SAMPLE_PASSWORD, SAMPLE_PEOPLE } from './sample-data';
import { seed } from './seed';

async function develop(): Promise<void> {
  // This computer's address on the Wi-Fi, for a development build on a phone.
  const lanAddress = process.env.LAN_ADDRESS;
  const DATABASE_URL = await ensureDatabase('duovink_dev');
  const [apiPort, appPort] = [
    await getPort({ port: Number(process.env.PORT ?? 3000) }),
    await getPort({ port: 8081 }),
  ];
  const [apiUrl, appUrl] = [
    `http://${lanAddress ?? '127.0.0.1'}:${apiPort}`,
    `http://localhost:${appPort}`,
  ];
  const expo = startExpo(
    appPort,
    { EXPO_PUBLIC_API_URL: apiUrl },
    lanAddress ? 'lan' : 'localhost'
  );

  const mail = await startMailServer(1080);
  const record = await startCareRecord(await getPort({ port: 3001 }));
  await Promise.all(SAMPLE_CLIENTS.map(record.addPatient));
  const settings = readSettings({
    DATABASE_URL,
    CARE_RECORD_URL: record.fhirUrl,
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'duovink@lindehof.example',
    PUBLIC_URL: appUrl,
    HOST: lanAddress,
    PORT: String(apiPort),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
  const backend = await startBackend({
    ...dependenciesFor(settings),
    jobs: { importFile, writeExport },
  });
  await seed(backend.context);

  const logins = SAMPLE_PEOPLE.map(
    ({ email, name, role }) => `  ${email.padEnd(26)}${name}, ${role ?? 'backup'}`
  );
  await serveUntilInterrupted(
    expo,
    `
Duovink is ready. Open the app in two tabs: each tab is one person.

  App          ${appUrl}
  Care record  ${record.url}
  Mail         ${mail.inboxUrl}
  API          ${apiUrl}/api/openapi.json

Test logins, all with the password ${SAMPLE_PASSWORD}

${logins.join('\n')}

Ctrl-C stops everything.`
  );
  await backend.stop();
  await Promise.all([record.stop(), mail.stop()]);
}

develop().catch(exitWithOneLine);
