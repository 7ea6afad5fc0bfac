import type { Client, ListedPrescription, Prescription } from '@duovink/core';
import { and, asc, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { perConnection, type Db } from '../database/database';
import { found } from '../database/errors';
import { recentOf } from '../requests/recent';
import { clients, prescriptions } from './schema';

const { courseId, ...shown } = getTableColumns(prescriptions);
export const PRESCRIPTION_COLUMNS = shown;

const IN_READING_ORDER = [
  desc(prescriptions.active),
  asc(prescriptions.medicineName),
  asc(prescriptions.times),
  asc(prescriptions.id),
];

const selectClients = perConnection((db) =>
  db
    .select()
    .from(clients)
    .where(eq(clients.teamId, sql.placeholder('teamId')))
    .orderBy(asc(clients.initials), asc(clients.recordId))
    .prepare('clients')
);

export function listClients(db: Db, teamId: string): Promise<Client[]> {
  return selectClients(db).execute({ teamId });
}

export async function getClient(db: Db, id: string): Promise<Client> {
  return found(await db.select().from(clients).where(eq(clients.id, id)));
}

/**
 * Whoever edits a client's data or approves a dose for them holds this lock, and takes it before
 * any request's. So an approval never crosses an edit or another approval.
 */
export async function lockClient(tx: Db, id: string): Promise<Client> {
  return found(await tx.select().from(clients).where(eq(clients.id, id)).for('no key update'));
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
