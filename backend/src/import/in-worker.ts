import { Refusal, type ImportReport } from '@duovink/core';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { ImportJob } from './service';

export type Importer = (context: Context, job: ImportJob) => Promise<ImportReport>;

const MOST_WAITING = 5;

/** Reading a large file would hold up every timer, so the server gives it a thread of its own. */
export function importInWorker(entryPoint: URL): Importer {
  const queue = pLimit(1);
  return async ({ settings }, job) => {
    if (queue.pendingCount >= MOST_WAITING) throw new Refusal('rate_limited');
    return queue(async () => {
      const worker = new Worker(entryPoint, {
        workerData: { settings, job },
        resourceLimits: { maxOldGenerationSizeMb: 1024 },
      });
      try {
        return (await once(worker, 'message', { signal: AbortSignal.timeout(120_000) }))[0];
      } catch (error) {
        const isOverLimit = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(
          String((error as NodeJS.ErrnoException).code)
        );
        throw isOverLimit ? new Refusal('too_large') : error;
      } finally {
        await worker.terminate();
      }
    });
  };
}
