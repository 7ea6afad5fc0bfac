import { createHttpBackend } from '@duovink/mobile/platform/http-backend';
import Fastify from 'fastify';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/api-test';
import { throwawayDatabase } from '../support/database';
import { blankImage } from '../support/photo';
import { runBuilt, startProcess } from '../support/production';
import { signIn } from '../support/story';

const run = promisify(execFile);

async function scratchFile(name) {
  const folder = await mkdtemp(`${tmpdir()}/duovink-`);
  onTestFinished(() => rm(folder, { recursive: true }));
  return `${folder}/${name}`;
}

test('a wrong setting stops the start with one line that says what to do', async ({
  system,
  record,
}) => {
  const good = {
    DATABASE_URL: system.database.url,
    CARE_RECORD_URL: record.fhirUrl,
    LOG_LEVEL: 'silent',
  };
  const cases = [
    [{ DATABASE_URL: '' }, 'Set DATABASE_URL to'],
    [
      { DATABASE_URL: system.database.url.replace('duovink_test', 'duovink_absent') },
      'Check DATABASE_URL',
    ],
    [{ CARE_RECORD_URL: 'ecd' }, 'Set CARE_RECORD_URL to'],
    [{ PORT: 'eighty' }, 'Set PORT to a port number'],
    [{ PORT: new URL(system.urls[0]).port }, 'Set HOST and PORT'],
    [{ SMTP_URL: 'smtp://127.0.0.1' }, 'Set MAIL_FROM'],
    [{ TIME_ZONE: 'Holland' }, 'Set TIME_ZONE to'],
  ];
  for (const [wrong, advice] of cases) {
    const { status, stderr } = await runBuilt('server', { ...good, ...wrong });
    expect([status, ...stderr.trim().split('\n')]).toEqual([1, expect.stringContaining(advice)]);
  }
});

test('the admin command lists, disables and appoints, and its import fails with row, column and cause', async ({
  system,
  ward,
  record,
}) => {
  const admin = (...args) =>
    runBuilt('admin', { DATABASE_URL: system.database.url, CARE_RECORD_URL: record.fhirUrl }, args);
  await admin('disable-user', '--email', 'KARIN@zorg.example');
  expect((await admin('list-users')).result).toContainEqual(
    expect.objectContaining({ displayName: 'Karin', account: 'disabled' })
  );
  await admin('appoint', '--team', ward.team.id, '--email', ward.anna.email);
  expect((await ward.anna.call('getMe')).teams).toMatchObject([{ role: 'coordinator' }]);

  const file = await scratchFile('lijst.csv');
  await writeFile(
    file,
    'record_id;initials;birth_date;medicine;dose;unit;route;high_risk\n1;A.;5-6-1938;Heparine;5.000;IE;sc;ja'
  );
  expect(await admin('import', '--team', ward.team.id, file)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('row 2, column dose, "5.000": This number has two readings'),
  });
});

test('the care record takes a fixed token or OAuth2 client credentials', async ({
  system,
  record,
}) => {
  const issuer = Fastify();
  issuer.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, body) => body
  );
  issuer.post('/token', async ({ headers, body }, reply) =>
    headers.authorization === `Basic ${btoa('duovink:s%3Acret')}` &&
    body === 'grant_type=client_credentials'
      ? { access_token: 'granted', expires_in: 60 }
      : reply.code(401).send({})
  );
  const oauth = {
    CARE_RECORD_TOKEN_URL: `${await issuer.listen({ host: '127.0.0.1', port: 0 })}/token`,
    CARE_RECORD_CLIENT_ID: 'duovink',
  };
  onTestFinished(() => issuer.close());
  record.faults.before = (request, reply) =>
    request.headers.authorization === 'Bearer granted' ? undefined : reply.code(401).send();

  const statusWith = async (settings) =>
    (
      await runBuilt(
        'admin',
        { DATABASE_URL: system.database.url, CARE_RECORD_URL: record.fhirUrl, ...settings },
        ['test-record']
      )
    ).status;
  const tries = [
    {},
    { CARE_RECORD_TOKEN: 'granted' },
    { ...oauth, CARE_RECORD_CLIENT_SECRET: 'wrong' },
    { ...oauth, CARE_RECORD_CLIENT_SECRET: 's:cret' },
  ];
  expect(await Promise.all(tries.map(statusWith))).toEqual([1, 0, 1, 0]);
});

test('a dump restored into a new database gives the same history, photos and guards', async ({
  system,
  ward,
  record,
}) => {
  await ward.onDuty(ward.bram);
  const photo = await ward.anna.call('addPhoto', { body: await blankImage().jpeg().toBuffer() });
  const request = await ward.approved({ photoIds: [photo.id], note: 'Cliënt 💉' });
  await ward.anna.call('cancel', await ward.send());
  await expect
    .poll(() => ward.anna.call('getRequest', request))
    .toMatchObject({ recordSync: 'stored' });

  const [dump, copy] = [await scratchFile('duovink.dump'), await throwawayDatabase()];
  await run('pg_dump', ['--format=custom', `--file=${dump}`, system.database.url]);
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${copy.url}`, dump]);
  const server = await startProcess({
    DATABASE_URL: copy.url,
    CARE_RECORD_URL: record.fhirUrl,
    TZ: 'Europe/Amsterdam',
  });
  onTestFinished(() => server.stop().then(copy.drop));

  async function asKarinSeesIt(backend) {
    const karin = await signIn(backend, 'Karin');
    return [
      (await karin.call('listTeamHistory', ward.team)).items.map(({ now, ...item }) => item),
      await karin.call('getPhoto', photo),
    ];
  }
  const restored = await asKarinSeesIt(createHttpBackend(server.url, { proxy: false }));
  expect(restored[0]).toHaveLength(2);
  expect(restored).toEqual(await asKarinSeesIt(system.backends[0]));
  await expect(copy.sql('delete from audit_log')).rejects.toThrow('append-only');
});
