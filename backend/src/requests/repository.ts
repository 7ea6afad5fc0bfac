import {
  offerDelivery,
  toIso,
  type Circumstances,
  type Client,
  type Delivery,
  type Prescription,
  type Recent,
  type RequestState,
  type Roster,
} from '@duovink/core';
import { asc, eq, getTableColumns, min, sql, type SQL } from 'drizzle-orm';
import { CLIENT_COLUMNS, PRESCRIPTION_COLUMNS } from '../clients/repository';
import { clients, prescriptions } from '../clients/schema';
import { batched, inOrderOf } from '../database/batch';
import { perConnection, type Db } from '../database/database';
import { rosterOf } from '../teams/roster-repository';
import { recentOf } from './recent';
import { MAY_STILL_BE_GIVEN, requests } from './schema';

export interface StoredRequest extends Omit<Circumstances, 'timeZone' | 'recent'> {
  request: RequestState;
  /** Null unless the request is open or an unrecorded approval. */
  recent: Recent | null;
}

export interface LockedRequest extends StoredRequest {
  courseId: string;
  roster: Roster;
}

const { seq, courseId, basis, idempotencyKey, bodyHash, dosedAt, involved, ...state } =
  getTableColumns(requests);
export const STATE_COLUMNS = state;

export const STORED_COLUMNS = {
  request: STATE_COLUMNS,
  changed: sql<boolean>`${sql.raw(MAY_STILL_BE_GIVEN)} and requests.basis <>
    (select version from clients where clients.id = requests.client_id) +
    (select version from prescriptions where prescriptions.id = requests.prescription_id)`,
  recent: sql<Recent | null>`case when ${sql.raw(MAY_STILL_BE_GIVEN)} then ${recentOf(sql`requests.course_id`, sql`requests.id`)} end`,
};

// Forwarding needs no circumstances. Unread, they count as changed, which nobody can approve.
const LOCKED_COLUMNS = {
  request: STATE_COLUMNS,
  changed: sql<boolean>`true`,
  recent: sql<Recent | null>`null`,
  courseId,
  roster: rosterOf(sql`requests.team_id`),
};
const { placeholder } = sql;
const isOneOfIds = sql`requests.id = any(${placeholder('ids')})`;
const involvesOneOfIds = sql`requests.resolved_at is null and requests.involved && ${placeholder('ids')}::uuid[]`;

function lockWhere(
  name: string,
  condition: SQL,
  columns: typeof LOCKED_COLUMNS = LOCKED_COLUMNS
): (tx: Db, ids: readonly string[], now: number) => Promise<LockedRequest[]> {
  const query = perConnection((db) =>
    db
      .select(columns)
      .from(requests)
      .where(condition)
      .orderBy(asc(requests.id))
      .for('update')
      .prepare(name)
  );
  return (tx, ids, now) => query(tx).execute({ ids, now: toIso(now) });
}

function readWhere(
  name: string,
  condition: SQL
): (db: Db, ids: readonly string[]) => Promise<StoredRequest[]> {
  const query = perConnection((db) =>
    db.select(STORED_COLUMNS).from(requests).where(condition).orderBy(asc(seq)).prepare(name)
  );
  return (db, ids) => query(db).execute({ ids });
}

export const lockRequests = lockWhere('lock_requests', isOneOfIds);
export const lockWithCircumstances = lockWhere('lock_with_circumstances', isOneOfIds, {
  ...LOCKED_COLUMNS,
  ...STORED_COLUMNS,
});
export const lockOpenRequestsOf = lockWhere('lock_open_requests', involvesOneOfIds);
export const listRequests = readWhere('requests', isOneOfIds);
export const listOpenRequestsOf = readWhere('open_requests', involvesOneOfIds);

export const findRequest = batched(async (db, ids: readonly string[]) =>
  inOrderOf(ids, await listRequests(db, ids), ({ request }) => request.id)
);

const selectOffered = perConnection((db) =>
  db
    .select({
      id: requests.id,
      holders: sql<string[]>`array_remove(involved, requester_id)`,
      deviceId: sql<string>`particulars ->> 'deviceId'`,
    })
    .from(requests)
    .where(sql`${involvesOneOfIds} and status = 'offered'`)
    .prepare('offered')
);

/** The offers that a person holds, as the messages that announced them. */
export const listOpenOffers = batched(
  async (db, userIds: readonly string[]): Promise<Delivery[][]> => {
    const offered = await selectOffered(db).execute({ ids: userIds });
    return userIds.map((userId) =>
      offered
        .filter(({ holders }) => holders.includes(userId))
        .map(({ id, deviceId }) => offerDelivery(id, userId, deviceId))
    );
  }
);

const selectDue = perConnection((db) =>
  db
    .select(LOCKED_COLUMNS)
    .from(requests)
    .where(sql`requests.due_at <= ${placeholder('now')} and not ${isOneOfIds}`)
    .orderBy(asc(requests.dueAt))
    .limit(placeholder('limit'))
    .for('update', { skipLocked: true })
    .prepare('lock_due')
);

export function lockDueRequests(
  tx: Db,
  now: number,
  limit: number,
  except: string[]
): Promise<LockedRequest[]> {
  return selectDue(tx).execute({ now: toIso(now), limit, ids: except });
}

const selectNextDue = perConnection((db) =>
  db
    .select({ at: min(requests.dueAt) })
    .from(requests)
    .where(sql`not ${isOneOfIds}`)
    .prepare('next_due')
);

export async function nextDueTime(db: Db, except: string[] = []): Promise<number> {
  const [next] = await selectNextDue(db).execute({ ids: except });
  return next?.at ? Date.parse(next.at) : Infinity;
}

export interface Subject {
  client: Client;
  prescription: Prescription;
  courseId: string;
  roster: Roster;
}

const selectSubject = perConnection((db) =>
  db
    .select({
      client: CLIENT_COLUMNS,
      prescription: PRESCRIPTION_COLUMNS,
      courseId: prescriptions.courseId,
      roster: rosterOf(sql`clients.team_id`),
    })
    .from(prescriptions)
    .innerJoin(clients, eq(clients.id, placeholder('clientId')))
    .where(eq(prescriptions.id, placeholder('prescriptionId')))
    .prepare('subject')
);

/** All that a new request rests on, in one round trip. */
export async function findSubject(
  db: Db,
  { clientId, prescriptionId }: { clientId: string; prescriptionId: string },
  now: number
): Promise<Subject | undefined> {
  const [subject] = await selectSubject(db).execute({ clientId, prescriptionId, now: toIso(now) });
  return subject;
}

export async function findByKey(
  db: Db,
  requesterId: string,
  key: string
): Promise<{ id: string; bodyHash: string | null } | undefined> {
  const [stored] = await db
    .select({ id: requests.id, bodyHash })
    .from(requests)
    .where(sql`${requests.requesterId} = ${requesterId} and ${idempotencyKey} = ${key}`);
  return stored;
}

export function listUnrecorded(
  db: Db,
  requesterId: string,
  limit: number
): Promise<StoredRequest[]> {
  return db
    .select(STORED_COLUMNS)
    .from(requests)
    .where(sql`requester_id = ${requesterId} and status = 'approved' and administration is null`)
    .orderBy(sql`seq desc`)
    .limit(limit);
}

/** See lockClient. */
export async function lockClientOf(tx: Db, requestId: string): Promise<void> {
  await tx.$client.query({
    name: 'lock_client_of',
    text: 'select from clients where id = (select client_id from requests where id = $1) for no key update',
    values: [requestId],
  });
}
