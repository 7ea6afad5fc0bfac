import { startStopwatch } from '../utils/stopwatch';

export interface ServerClock {
  now(): number;
  /** `serverNow` is the `now` field of a response that took `roundTripMs` to arrive. */
  synchronize(serverNow: string, roundTripMs: number): void;
  subscribe(listener: () => void): () => void;
}

/** The server's time, so that a phone whose own clock is off counts the same seconds. */
export function createServerClock(): ServerClock {
  const listeners = new Set<() => void>();
  let timeAtLastSync = Date.now();
  let getMsSinceLastSync = startStopwatch();
  const estimateServerTime = (): number => timeAtLastSync + getMsSinceLastSync();

  return {
    now: () => Math.floor(estimateServerTime()),
    synchronize(serverNow, roundTripMs): void {
      // The estimate is clamped, not replaced, so that a slow response cannot set the clock back.
      const lowerBound = Date.parse(serverNow);
      const upperBound = lowerBound + roundTripMs;
      timeAtLastSync = Math.min(Math.max(estimateServerTime(), lowerBound), upperBound);
      getMsSinceLastSync = startStopwatch();
      for (const listener of listeners) listener();
    },
    subscribe(listener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
