import { TIMING, toIso, type CheckRequest, type Sent } from '@duovink/core';
import { randomUUID } from 'expo-crypto';
import type { RequestStore } from '../stores/request-store';
import { BackendError } from './backend';
import type { ServerClock } from './server-clock';

/** Without a planned time, it is planned for now. */
export type Draft = Omit<Sent<'sendRequest'>, 'plannedAt'> & { plannedAt?: string };

export interface Sending {
  request: CheckRequest;
  /** This is an earlier version whose reply was lost. The draft itself was not sent. */
  isEarlier: boolean;
}

const LOOK_FOR_LOST_MS = 2000;

/** Sends one form. However often it is tried, it makes one request. */
export function createSender(
  requests: RequestStore,
  clock: ServerClock
): (draft: Draft) => Promise<Sending> {
  let attempt: { key: string; at: number } | null = null;

  async function findLost({
    prescriptionId,
    dose,
    plannedAt,
  }: Draft): Promise<CheckRequest | undefined> {
    const patience = new Promise<CheckRequest[]>((resolve) =>
      setTimeout(() => resolve([]), LOOK_FOR_LOST_MS)
    );
    const open = await Promise.race([
      requests
        .getState()
        .refreshOpen()
        .catch(() => []),
      patience,
    ]);
    return open.find(
      (request) =>
        request.prescriptionId === prescriptionId &&
        request.dose === dose &&
        request.plannedAt === plannedAt
    );
  }

  async function send(draft: Draft): Promise<Sending> {
    const isFirstTry = !attempt;
    const now = clock.now();
    // "Now" stays the same instant for a while, or a second try would count as another body.
    attempt = {
      key: attempt?.key ?? randomUUID(),
      at: attempt && now - attempt.at < TIMING.deadline ? attempt.at : now,
    };
    const body = { ...draft, plannedAt: draft.plannedAt ?? toIso(attempt.at) };
    const knownBefore = requests.getState().views;
    try {
      return {
        request: await requests
          .getState()
          .command('sendRequest', { body, idempotencyKey: attempt.key }),
        isEarlier: false,
      };
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      const earlier =
        error.details.requestId && (await requests.getState().refresh(error.details.requestId));
      if (earlier && 'status' in earlier) return { request: earlier, isEarlier: true };
      // After a later try, only the server can tell which version arrived.
      const arrived = error.isUnanswered && isFirstTry && (await findLost(body));
      if (arrived && !knownBefore[arrived.id]) return { request: arrived, isEarlier: false };
      throw error;
    }
  }

  return async (draft) => {
    const sending = await send(draft);
    attempt = null;
    return sending;
  };
}
