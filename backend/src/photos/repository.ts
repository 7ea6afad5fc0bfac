import { Refusal, TIMING, toIso, type RequestState } from '@duovink/core';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { found } from '../database/errors';
import { photos } from './schema';

const IS_UNSENT = sql`request_ids = '{}'`;
const staleBefore = (now: number): string => toIso(now - TIMING.photoFreshness);

export async function insertPhoto(
  db: Db,
  ownerId: string,
  jpeg: Buffer,
  now: number
): Promise<{ id: string }> {
  return found(
    await db
      .insert(photos)
      .values({ ownerId, jpeg, createdAt: toIso(now) })
      .returning({ id: photos.id })
  );
}

export async function countUnsentPhotos(db: Db, ownerId: string): Promise<number> {
  return db.$count(photos, and(eq(photos.ownerId, ownerId), IS_UNSENT));
}

export async function getPhoto(db: Db, id: string): Promise<typeof photos.$inferSelect> {
  return found(await db.select().from(photos).where(eq(photos.id, id)));
}

/** A photo shows one prepared dose: it goes along again only if nobody judged that dose. */
export async function attachPhotos(
  tx: Db,
  { id, requesterId, prescriptionId, particulars: { photoIds } }: RequestState,
  now: number
): Promise<void> {
  const isUnspent = sql`not exists (select from requests where requests.id = any(photos.request_ids)
    and (prescription_id <> ${prescriptionId} or status not in ('expired', 'cancelled')))`;
  const { rowCount } = await tx
    .update(photos)
    .set({ requestIds: sql`request_ids || ${id}::uuid` })
    .where(
      and(
        inArray(photos.id, photoIds),
        eq(photos.ownerId, requesterId),
        gt(photos.createdAt, staleBefore(now)),
        isUnspent
      )
    );
  if (rowCount !== photoIds.length) throw new Refusal('photo_unavailable', 'photoIds');
}

export async function deleteStaleUnsentPhotos(db: Db, now: number): Promise<void> {
  await db.delete(photos).where(and(IS_UNSENT, lte(photos.createdAt, staleBefore(now))));
}
