import { maySee, Refusal } from '@duovink/core';
import pLimit from 'p-limit';
import { auditReads } from '../audit/repository';
import { asViewer, type Caller } from '../auth/repository';
import type { Store } from '../context';
import { listRequests } from '../requests/repository';
import { countUnsentPhotos, getPhoto, insertPhoto } from './repository';

const MOST_UNSENT = 100;
const MOST_WAITING = 100;
const MOST_PIXELS = 50_000_000;
const LONGEST_SIDE = 2000;

// One at a time leaves the other cores to dispatch.
const queue = pLimit(1);

/** Decoding proves that it is an image, and encoding anew leaves all metadata behind. */
async function toCleanJpeg(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: [
      'VipsForeignLoadJpegBuffer',
      'VipsForeignLoadPngBuffer',
      'VipsForeignLoadWebpBuffer',
    ],
  });
  try {
    return await sharp(upload, { limitInputPixels: MOST_PIXELS, autoOrient: true })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch {
    throw new Refusal('photo_invalid');
  }
}

export async function addPhoto(
  { db, clock }: Store,
  { user }: Caller,
  upload: Buffer
): Promise<{ id: string }> {
  if (queue.pendingCount >= MOST_WAITING || (await countUnsentPhotos(db, user.id)) >= MOST_UNSENT)
    throw new Refusal('rate_limited');
  return insertPhoto(db, user.id, await queue(toCleanJpeg, upload), clock.now());
}

export async function readPhoto({ db, clock }: Store, caller: Caller, id: string): Promise<Buffer> {
  const { ownerId, requestIds, jpeg } = await getPhoto(db, id);
  const sentWith = (await listRequests(db, requestIds)).map(({ request }) => request);
  const request = sentWith.find((each) => maySee(each, asViewer(caller, each.teamId)));
  if (request) {
    const { teamId, clientId } = request;
    await auditReads(db, clock.now(), [
      { action: 'photo_read', actorId: caller.user.id, teamId, clientId, requestId: request.id },
    ]);
  } else if (ownerId !== caller.user.id) {
    throw new Refusal('not_found');
  }
  return jpeg;
}
