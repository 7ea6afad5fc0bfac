import type { Pool } from './database';

export interface Clock {
  now(): number;
  /** Called at the start and with each heartbeat. */
  follow?(db: Pool): Promise<void>;
}

/** PostgreSQL's time, so that replicas agree on a deadline even when their own clocks do not. */
export function databaseClock(): Clock {
  let offset = -Infinity;
  return {
    now: () => Math.floor(performance.now() + offset),
    async follow(db): Promise<void> {
      const asked = performance.now();
      const { rows } = await db.$client.query<{ ms: number }>(
        'select extract(epoch from clock_timestamp())::float8 * 1000 as ms'
      );
      const time = Number(rows[0]?.ms);
      // The reading was taken between asking and now. Move only as far as that proves necessary.
      offset = Math.min(Math.max(offset, time - performance.now()), time - asked);
    },
  };
}
