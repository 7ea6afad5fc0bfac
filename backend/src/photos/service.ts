import { maySee, Refusal } from '@duovink/core';
import pLimit from 'p-limit';
import { auditReads } from '../audit/repository';
import { asViewer, type Caller } from '../auth/repository';
import type { Store } from '../context';
import { listRequests } from '../requests/repository';
import { convertToJpeg } from './image';
import { countUnsentPhotos, getPhoto, insertPhoto } from './repository';

const MAX_UNSENT_PHOTOS = 100;
const MAX_QUEUE_LENGTH = 100;

// One at a time leaves the other cores to dispatch.
const queue = pLimit(1);

export async function addPhoto(
  { db, clock }: Store,
  { user }: Caller,
  upload: Buffer
): Promise<{ id: string }> {
  if (
    queue.pendingCount >= MAX_QUEUE_LENGTH ||
    (await countUnsentPhotos(db, user.id)) >= MAX_UNSENT_PHOTOS
  )
    throw new Refusal('rate_limited');
  return insertPhoto(db, user.id, await queue(convertToJpeg, upload), clock.now());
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
