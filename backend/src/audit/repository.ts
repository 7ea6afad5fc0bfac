import { HOUR, toIso, type AuditAction } from '@duovink/core';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import { batched } from '../database/batch';
import { perConnection, type Db } from '../database/database';

export interface AuditEvent {
  action: AuditAction;
  /** Null for the admin command. */
  actorId: string | null;
  teamId?: string;
  clientId?: string;
  requestId?: string;
  detail?: string;
}

type AuditRow = AuditEvent & { at: string; readKey?: string };

/** SQL that stores the rows in a JSON parameter, alone or as part of a larger statement. */
export function insertAuditRows(parameter: string): string {
  return `insert into audit_log (at, action, actor_id, team_id, client_id, request_id, detail, read_key)
    select * from json_to_recordset(${parameter}) as event (at timestamptz, action text,
      "actorId" uuid, "teamId" uuid, "clientId" uuid, "requestId" uuid, detail text, "readKey" uuid)
    on conflict do nothing`;
}

async function insert(db: Db, rows: AuditRow[]): Promise<void> {
  await db.$client.query({
    name: 'audit',
    text: insertAuditRows('$1'),
    values: [JSON.stringify(rows)],
  });
}

export function audit(db: Db, now: number, events: AuditEvent[]): Promise<void> {
  const at = toIso(now);
  return insert(
    db,
    events.map((event) => ({ ...event, at }))
  );
}

/** Logs an event about an account in each team for which that person works or is backup. */
export async function auditAccount(
  db: Db,
  now: number,
  userId: string,
  action: AuditAction,
  by: 'self' | 'admin' = 'self'
): Promise<void> {
  await db.$client.query({
    name: 'audit_account',
    text: `insert into audit_log (at, action, actor_id, team_id, detail)
      select $1, $3, case when $4 then users.id end, team_id, case when not $4 then users.email end
      from users left join (
        select team_id from memberships where user_id = $2
        union select team_id from shifts where user_id = $2 and ends_at > $1
      ) as teams on true where users.id = $2`,
    values: [toIso(now), userId, action, by === 'self'],
  });
}

const loggedReads = perConnection(() => new LRUCache<string, true>({ max: 20_000 }));

const insertReads = batched(async (db, groups: readonly AuditRow[][]) => {
  // One order for all, or two replicas that log the same reads could deadlock.
  await insert(
    db,
    groups.flat().sort((a, b) => (String(a.readKey) < String(b.readKey) ? -1 : 1))
  );
  return groups.map(() => null);
});

/** Logs each read once per hour, and a mere place in a list once per half day. */
export async function auditReads(db: Db, now: number, events: AuditEvent[]): Promise<void> {
  const logged = loggedReads(db);
  const rows = events.flatMap((event) => {
    const period = Math.floor(now / (event.action === 'client_listed' ? 12 * HOUR : HOUR));
    const readKey = hash(
      'sha256',
      `${period}${event.action}${event.actorId}${event.requestId ?? event.clientId ?? event.teamId}`
    ).slice(0, 32);
    return logged.has(readKey) ? [] : [{ ...event, readKey, at: toIso(now) }];
  });
  if (rows.length === 0) return;
  await insertReads(db, rows);
  for (const { readKey } of rows) logged.set(readKey, true);
}
