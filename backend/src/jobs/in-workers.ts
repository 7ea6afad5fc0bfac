import { MINUTE, Refusal, type ImportReport } from '@duovink/core';
import { finished, PassThrough, type Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import type { ImportJob } from '../import/service';
import type { ExportJob } from '../oversight/export';
import type { Settings } from '../settings';
import type { Jobs } from './jobs';

export type Assignment = { settings: Settings } & ({ import: ImportJob } | { export: ExportJob });

const MOST_AT_ONCE = 4;
const LONGEST_MS = 10 * MINUTE;

/** Gives each job a thread of its own, which writes the result to its standard output. */
export function jobsInWorkers(entryPoint: URL): Jobs {
  let running = 0;

  function start(workerData: Assignment, maxOldGenerationSizeMb: number): Readable {
    if (running >= MOST_AT_ONCE) throw new Refusal('rate_limited');
    const worker = new Worker(entryPoint, {
      workerData,
      stdout: true,
      resourceLimits: { maxOldGenerationSizeMb, maxYoungGenerationSizeMb: 16 },
    });
    running += 1;
    const output = new PassThrough().on('close', () => void worker.terminate());
    const impatience = setTimeout(() => output.destroy(new Refusal('too_large')), LONGEST_MS);
    // Only a clean exit ends the output, so that half a result never passes for a whole one.
    worker.stdout.pipe(output, { end: false });
    worker.on('error', (error: NodeJS.ErrnoException) =>
      output.destroy(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refusal('too_large') : error)
    );
    worker.on('exit', (code) => {
      running -= 1;
      clearTimeout(impatience);
      if (code === 0) finished(worker.stdout, () => output.end());
      else output.destroy(new Error(`a job ended with status ${code}`));
    });
    return output;
  }

  return {
    importFile: async ({ settings }, job) =>
      (await json(start({ settings, import: job }, 1024))) as ImportReport,
    writeExport: ({ settings }, job) => start({ settings, export: job }, 96),
  };
}
