import { involvedIn, isFinal, toIso, type Delivery, type RequestState } from '@duovink/core';
import { insertAuditRows, type AuditEvent } from '../audit/repository';
import { columnsOf, givenRows, insertGivenRows } from '../database/bulk';
import type { Db } from '../database/database';
import { CHANNEL, sendPayloads, toPayloads } from '../push/notices';
import { SYNC_FIELD } from '../record/schema';
import { MAY_STILL_BE_GIVEN, requests } from './schema';

type Row = typeof requests.$inferInsert;

export interface Change {
  /** Null for a new request. */
  before: RequestState | null;
  request: RequestState;
  courseId: string;
  deliveries: Delivery[];
  event?: Pick<AuditEvent, 'action' | 'actorId'>;
}

const CHANGING = [
  'checkerId',
  'status',
  'escalated',
  'resolvedAt',
  'dueAt',
  'dosedAt',
  'involved',
  'rejectReason',
  'recordSync',
  'administration',
  'administrationSync',
  'recordFailure',
  'revision',
  'progress',
] as const;

/** SQL that tells the people of some requests to look again. */
function tellRequests(condition: string): string {
  return `select pg_notify('${CHANNEL}', json_build_array(json_build_object('userId', person,
      'message', json_build_object('type', 'changed', 'requestId', id)))::text)
    from (select id, involved from requests where ${condition}) as affected,
      unnest(involved) as person`;
}

/** One statement, so state, record entry, audit row and messages commit together. */
function withEffects(write: string): string {
  return `with written as (${write}),
    logged as (${insertAuditRows('$3')}),
    queued as (insert into outbox (request_id, kind, due_at)
      select * from json_to_recordset($4) as entry (id uuid, kind text, at timestamptz))
    ${sendPayloads('$5')}
    union all ${tellRequests('resolved_at is null and course_id = any($6::uuid[]) and id <> all($2::uuid[]) limit 100')}`;
}

const INSERT = {
  name: 'insert_request',
  text: withEffects(insertGivenRows(requests)),
};
const UPDATE = {
  name: 'update_requests',
  text: withEffects(`update requests set (${columnsOf(CHANGING)}) = (${CHANGING.map((field) => `given."${field}"`).join()})
    from ${givenRows(requests, ['id', ...CHANGING])} where requests.id = any($2::uuid[]) and requests.id = given.id`),
};

function dosedAt({ status, administration, resolvedAt }: RequestState): string | null {
  if (status !== 'approved' || administration?.given === false) return null;
  return administration?.at ?? resolvedAt;
}

/** Other requests for the same prescription warn about this one, so they must hear of it. */
function mattersToOthers({ before, request }: Change): boolean {
  return (
    !before ||
    isFinal(before.status) !== isFinal(request.status) ||
    dosedAt(before) !== dosedAt(request)
  );
}

async function write(
  db: Db,
  statement: typeof INSERT,
  changes: Change[],
  now: number,
  extra: Partial<Row>
): Promise<void> {
  const at = toIso(now);
  const rows = changes.map(({ request, courseId }) =>
    Object.assign(
      { courseId, dosedAt: dosedAt(request), involved: involvedIn(request) },
      request,
      extra
    )
  );
  const events = changes.flatMap(({ event, request: { id, teamId, clientId } }) =>
    event ? [{ ...event, at, teamId, clientId, requestId: id }] : []
  );
  const entries = changes.flatMap(({ before, request }) =>
    Object.entries(SYNC_FIELD)
      .filter(([, field]) => request[field] === 'pending' && before?.[field] !== 'pending')
      .map(([kind]) => ({ id: request.id, kind, at }))
  );
  const values = [
    JSON.stringify(rows),
    rows.map(({ id }) => id),
    JSON.stringify(events),
    JSON.stringify(entries),
    toPayloads(changes.flatMap(({ deliveries }) => deliveries)),
    changes.filter(mattersToOthers).map(({ courseId }) => courseId),
  ];
  await db.$client.query({ ...statement, values });
}

export function insertRequest(
  db: Db,
  change: Change,
  key: Pick<Row, 'idempotencyKey' | 'bodyHash'>,
  now: number
): Promise<void> {
  const { client, prescription } = change.request.particulars;
  return write(db, INSERT, [change], now, { ...key, basis: client.version + prescription.version });
}

/** The caller holds each request's lock. */
export async function updateRequests(tx: Db, changes: Change[], now: number): Promise<void> {
  if (changes.length > 0) await write(tx, UPDATE, changes, now, { particulars: undefined });
}

/** Tells whoever is busy with a request for these clients that its basis may have changed. */
export async function announceEdits(tx: Db, clientIds: string[]): Promise<void> {
  await tx.$client.query(tellRequests(`${MAY_STILL_BE_GIVEN} and client_id = any($1)`), [
    clientIds,
  ]);
}
