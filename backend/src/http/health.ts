import { Refusal } from '@duovink/core';
import { isNotNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { Gauge, Histogram, Registry } from 'prom-client';
import type { Db } from '../database/database';
import type { Loop } from '../loop';
import { outbox } from '../record/schema';
import { requests } from '../requests/schema';

export interface Metrics {
  registry: Registry;
  timerFired(lateMs: number): void;
}

export function createMetrics(db: Db): Metrics {
  const registry = new Registry();
  const registers = [registry];
  const counted = (name: string, help: string, count: () => PromiseLike<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      async collect(): Promise<void> {
        this.set(await count());
      },
    });

  counted('duovink_open_requests', 'Requests that are not final', () =>
    db.$count(requests, isNotNull(requests.dueAt))
  );
  counted('duovink_record_pending', 'Record entries still to be written', () => db.$count(outbox));
  counted('duovink_record_failed', 'Requests with a failed record entry', () =>
    db.$count(requests, isNotNull(requests.recordFailure))
  );
  const lateness = new Histogram({
    name: 'duovink_timer_lateness_seconds',
    help: 'From due to committed',
    buckets: [0.01, 0.05, 0.25, 1, 5],
    registers,
  });
  return { registry, timerFired: (lateMs) => lateness.observe(lateMs / 1000) };
}

export function registerHealth(
  app: FastifyInstance,
  db: Db,
  vital: Loop[],
  { registry }: Metrics
): void {
  app.get('/health', async () => ({ status: 'ok' }));
  app.get('/health/ready', async () => {
    await db.$client.query('select 1');
    if (!vital.every((loop) => loop.isHealthy())) throw new Refusal('unavailable');
    return { status: 'ready' };
  });
  app.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics())
  );
}
