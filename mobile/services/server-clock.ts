export interface ServerClock {
  now(): number;
  /** Takes the `now` of an answer to a call that began at `askedAt`, by performance.now(). */
  learn(serverNow: string, askedAt: number): void;
  subscribe(listener: () => void): () => void;
}

/** The server's time, so that a phone whose own clock is off counts the same seconds. */
export function createServerClock(): ServerClock {
  const listeners = new Set<() => void>();
  let offset = Date.now() - performance.now();
  return {
    now: () => Math.floor(performance.now() + offset),
    learn(serverNow, askedAt): void {
      const time = Date.parse(serverNow);
      // The server spoke between the call and its answer, so a slow answer never turns time back.
      offset = Math.min(Math.max(offset, time - performance.now()), time - askedAt);
      for (const listener of listeners) listener();
    },
    subscribe(listener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
