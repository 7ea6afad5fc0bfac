import type { RefusalCode } from '../refusal';
import { advance } from './advance';
import { carryOut, type Action, type Command } from './commands';
import { involvedIn, type Delivery, type RequestState, type World } from './state';

export type { Action, Command };

export interface Transition {
  request: RequestState;
  /** To be sent once the new request is stored. */
  deliveries: Delivery[];
  /** The command itself changed something: it was no tick, repeat or refusal. */
  acted: boolean;
  /** The request must be stored even so, since something may have fallen due. */
  refusal: RefusalCode | null;
}

/** Differs whenever someone's screen would. */
function appearance({ status, progress, recordSync, administrationSync }: RequestState): string {
  return [
    status,
    progress.steps.length,
    progress.recipientRole,
    recordSync,
    administrationSync,
    progress.offers.map(({ endsAt }) => endsAt),
  ].join();
}

export function offerDelivery(
  requestId: string,
  userId: string,
  sendingDeviceId: string
): Delivery {
  return { userId, message: { type: 'offer', requestId }, exceptDeviceId: sendingDeviceId };
}

function deliveriesFor(before: RequestState, after: RequestState): Delivery[] {
  const { id: requestId, progress } = after;
  const offered = progress.offers
    .slice(before.progress.offers.length)
    .filter(({ ended }) => !ended)
    .map(({ userId }) => userId);
  return [
    ...offered.map((userId) => offerDelivery(requestId, userId, after.particulars.deviceId)),
    ...involvedIn(before)
      .filter((userId) => !offered.includes(userId))
      .map((userId): Delivery => ({ userId, message: { type: 'changed', requestId } })),
  ];
}

/** The rules of docs/rules.md as one pure function. */
export function dispatch(before: RequestState, command: Command, world: World): Transition {
  const { offers, steps } = before.progress;
  const request = {
    ...before,
    progress: {
      ...before.progress,
      offers: offers.map((offer) => ({ ...offer })),
      steps: [...steps],
    },
  };

  advance(request, world);
  let refusal: RefusalCode | null = null;
  let acted = false;
  if (command.type !== 'tick') {
    const caughtUp = appearance(request);
    refusal = carryOut(request, command, world) ?? null;
    acted = appearance(request) !== caughtUp;
    advance(request, world);
  }

  if (appearance(request) === appearance(before))
    return { request, deliveries: [], acted, refusal };
  request.revision += 1;
  return { request, deliveries: deliveriesFor(before, request), acted, refusal };
}
