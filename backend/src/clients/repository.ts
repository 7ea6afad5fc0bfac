import {
  fold,
  searchKeyOf,
  searchWordsOf,
  type Client,
  type ListedPrescription,
  type NewClient,
  type Prescription,
} from '@duovink/core';
import { and, asc, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { perConnection, type Db } from '../database/database';
import { found } from '../database/errors';
import { recentOf } from '../requests/recent';
import { clients, prescriptions } from './schema';

const { courseId, ...shown } = getTableColumns(prescriptions);
export const PRESCRIPTION_COLUMNS = shown;

const { searchKey, ...identity } = getTableColumns(clients);
export const CLIENT_COLUMNS = identity;

export function withSearchKey<Row extends NewClient>(client: Row): Row & { searchKey: string } {
  return { ...client, searchKey: searchKeyOf(client) };
}

const IN_READING_ORDER = [
  desc(prescriptions.active),
  asc(prescriptions.medicineName),
  asc(prescriptions.times),
  asc(prescriptions.id),
];

const { placeholder } = sql;
const IS_LISTED = and(
  eq(clients.teamId, placeholder('teamId')),
  eq(clients.archived, placeholder('archived'))
);

const selectMatches = perConnection((db) =>
  db
    .select(CLIENT_COLUMNS)
    .from(clients)
    .where(sql`${IS_LISTED} and ${searchKey} ~ all(${placeholder('patterns')})`)
    .orderBy(asc(searchKey), asc(clients.id))
    .limit(placeholder('limit'))
    .offset(placeholder('offset'))
    .prepare('matching_clients')
);

const selectSimilar = perConnection((db) =>
  db
    .select(CLIENT_COLUMNS)
    .from(clients)
    .where(
      sql`${IS_LISTED} and id <> all(${placeholder('ids')})
      and (birth_date = any(${placeholder('dates')}) or split_part(search_key, ' ', 1) = any(${placeholder('initials')}))`
    )
    .prepare('similar_clients')
);

interface Listing {
  teamId: string;
  archived: boolean;
}

export function findClients(
  db: Db,
  listing: Listing,
  query: string,
  offset: number,
  limit: number
): Promise<Client[]> {
  // A reading holds only letters and digits, so it is safe in a pattern.
  const patterns = searchWordsOf(query).map((readings) => readings.join('|'));
  return selectMatches(db).execute({ ...listing, patterns, offset, limit });
}

/** The other clients that these could be taken for. */
export function findSimilarClients(db: Db, listing: Listing, shown: Client[]): Promise<Client[]> {
  return selectSimilar(db).execute({
    ...listing,
    ids: shown.map(({ id }) => id),
    dates: shown.map(({ birthDate }) => birthDate),
    initials: shown.map(({ initials }) => fold(initials)),
  });
}

export function listClients(db: Db, teamId: string): Promise<Client[]> {
  return db.select(CLIENT_COLUMNS).from(clients).where(eq(clients.teamId, teamId));
}

export async function getClient(db: Db, id: string): Promise<Client> {
  return found(await db.select(CLIENT_COLUMNS).from(clients).where(eq(clients.id, id)));
}

/**
 * Whoever edits a client's data or approves a dose for them holds this lock, and takes it before
 * any request's. So an approval never crosses an edit or another approval.
 */
export async function lockClient(tx: Db, id: string): Promise<Client> {
  return found(
    await tx.select(CLIENT_COLUMNS).from(clients).where(eq(clients.id, id)).for('no key update')
  );
}

export async function getPrescription(db: Db, id: string): Promise<Prescription> {
  return found(
    await db.select(PRESCRIPTION_COLUMNS).from(prescriptions).where(eq(prescriptions.id, id))
  );
}

export function listAllPrescriptions(db: Db, clientId: string): Promise<Prescription[]> {
  return db
    .select(PRESCRIPTION_COLUMNS)
    .from(prescriptions)
    .where(eq(prescriptions.clientId, clientId))
    .orderBy(...IN_READING_ORDER);
}

export function listHighRiskPrescriptions(db: Db, clientId: string): Promise<ListedPrescription[]> {
  return db
    .select({ ...PRESCRIPTION_COLUMNS, recent: recentOf(sql`prescriptions.course_id`) })
    .from(prescriptions)
    .where(and(eq(prescriptions.clientId, clientId), prescriptions.active, prescriptions.highRisk))
    .orderBy(...IN_READING_ORDER);
}
