import type { Delivery, PushMessage } from '@duovink/core';
import type { Db } from '../database/database';

export const CHANNEL = 'duovink';

/** What replicas tell each other. PostgreSQL sends it only when the transaction commits. */
export type Notice = Delivery | { userId: string; droppedRegistration: string };

// NOTIFY takes under 8000 bytes, and a notice is at most 600.
const NOTICES_PER_PAYLOAD = 12;

export function toPayloads(notices: Notice[]): string[] {
  return Array.from({ length: Math.ceil(notices.length / NOTICES_PER_PAYLOAD) }, (_, index) =>
    JSON.stringify(notices.slice(index * NOTICES_PER_PAYLOAD, (index + 1) * NOTICES_PER_PAYLOAD))
  );
}

/** SQL that sends the payloads in a parameter. */
export function sendPayloads(parameter: string): string {
  return `select pg_notify('${CHANNEL}', payload) from unnest(${parameter}::text[]) as payload`;
}

export async function notify(db: Db, userIds: string[], message: PushMessage): Promise<void> {
  if (userIds.length === 0) return;
  await db.$client.query(sendPayloads('$1'), [
    toPayloads([...new Set(userIds)].map((userId) => ({ userId, message }))),
  ]);
}
