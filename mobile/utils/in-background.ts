import { BackendError } from '../services/backend';

/** For work that no screen waits for. A failed call is made again later; anything else is a bug. */
export function inBackground(work: Promise<unknown>): void {
  work.catch((error: unknown) => {
    if (!(error instanceof BackendError)) console.error(error);
  });
}
