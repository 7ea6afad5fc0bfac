import { existsSync } from 'node:fs';
import { jobsInWorkers } from './jobs/in-workers';
import { exitWithOneLine } from './operator-error';
import { WEB_FOLDER } from './paths';
import { readSettings } from './settings';
import { startBackend } from './start';
import { dependenciesFor } from './wiring';

async function serve(): Promise<void> {
  const dependencies = dependenciesFor(readSettings(process.env));
  const backend = await startBackend({
    ...dependencies,
    jobs: jobsInWorkers(new URL('worker.js', import.meta.url)),
    webFolder: existsSync(`${WEB_FOLDER}/index.html`) ? WEB_FOLDER : undefined,
  });
  const signal = await new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve)
  );
  dependencies.log.info({ signal }, 'stopping');
  await backend.stop();
}

serve().catch(exitWithOneLine);
