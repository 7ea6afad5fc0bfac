import { createUser } from '@duovink/backend/accounts/administration';
import { createTeam } from '@duovink/backend/teams/administration';
import { withStore } from '@duovink/backend/wiring';
import { createHttpBackend } from '@duovink/mobile/platform/http-backend';
import { build } from 'esbuild';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { throwawayDatabase } from '../support/database';
import { startProcess } from '../support/production';
import { fastTime } from './fast-time';

/** Bundles replica.ts. `sabotage` replaces one piece of its code, to break a guard. */
async function buildReplica([guard, replacement] = ['', '']) {
  const { outputFiles } = await build({
    entryPoints: ['test/faults/replica.ts'],
    bundle: true,
    write: false,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@duovink/core': './core/src/index.ts' },
  });
  expect(outputFiles[0].text.includes(guard), `the guard ${guard} exists`).toBe(true);
  const file = `backend/.faults/replica-${randomUUID()}.mjs`;
  await mkdir('backend/.faults', { recursive: true });
  await writeFile(file, outputFiles[0].text.replace(guard, replacement));
  return file;
}

/** Two replicas as processes of their own, which can be killed, frozen and started again. */
export async function startCluster(record, sabotage) {
  const [file, database] = await Promise.all([buildReplica(sabotage), throwawayDatabase()]);
  const EPOCH = Date.now();
  const settings = { DATABASE_URL: database.url, CARE_RECORD_URL: record.fhirUrl, EPOCH };
  // The token tells the care record which replica is writing.
  const start = (index, extra) =>
    startProcess({ ...settings, CARE_RECORD_TOKEN: index, ...extra }, [file]);
  const replicas = await Promise.all([start(0), start(1)]);
  const crashes = [];
  const watch = ({ child }) => child.on('exit', (code) => code !== null && crashes.push(code));
  replicas.forEach(watch);

  return {
    database,
    replicas,
    crashes,
    clock: { now: () => fastTime(EPOCH, Date.now()) },
    backends: replicas.map(({ url }) => createHttpBackend(url, { proxy: false })),
    createUser: (user) => withStore(settings, (store) => createUser(store, user)),
    createTeam: (name, coordinatorId) =>
      withStore(settings, (store) => createTeam(store, name, coordinatorId)),
    async restart(index, extra) {
      await replicas[index].stop('SIGKILL');
      replicas[index] = await start(index, { PORT: replicas[index].port, ...extra });
      watch(replicas[index]);
    },
    async stop() {
      await Promise.all(replicas.map((replica) => replica.stop('SIGKILL')));
      await Promise.all([database.drop(), rm(file)]);
    },
  };
}
