import { fullView, openRequest, Refusal, type CheckRequest, type NewRequest } from '@duovink/core';
import { hash, randomUUID } from 'node:crypto';
import type { Caller } from '../auth/repository';
import type { Store } from '../context';
import { transaction } from '../database/database';
import { found, violates } from '../database/errors';
import { attachPhotos } from '../photos/repository';
import { findByKey, findRequest, findSubject, listRequests } from './repository';
import { momentOf } from './service';
import { insertRequest, type Change } from './writer';

const hashOf = (input: NewRequest): string => hash('sha256', JSON.stringify(input), 'base64url');

async function create(
  store: Store,
  caller: Caller,
  input: NewRequest,
  idempotencyKey?: string
): Promise<string> {
  const { db, clock } = store;
  const subject = await findSubject(db, input, clock.now());
  if (!subject) throw new Refusal('not_found');
  const { client, prescription, courseId, roster } = subject;
  const repeated = input.repeats ? (await findRequest(db, input.repeats))?.request : undefined;

  const moment = momentOf(store, { changed: false, recent: null });
  const { request, deliveries } = openRequest(
    { id: randomUUID(), actor: caller, input, client, prescription, repeated },
    { ...moment, roster }
  );
  const change: Change = {
    before: null,
    request,
    deliveries,
    courseId,
    event: { action: 'request_sent', actorId: caller.user.id },
  };
  const key = idempotencyKey ? { idempotencyKey, bodyHash: hashOf(input) } : {};
  if (input.photoIds.length === 0) {
    await insertRequest(db, change, key, moment.now);
  } else {
    await transaction(db, async (tx) => {
      await attachPhotos(tx, request, moment.now);
      await insertRequest(tx, change, key, moment.now);
    });
  }
  return request.id;
}

/** A repeat of an earlier Send gives that request as it is now, even if it could not be made today. */
export async function sendRequest(
  store: Store,
  caller: Caller,
  input: NewRequest,
  key?: string
): Promise<CheckRequest> {
  const id = await create(store, caller, input, key).catch(async (error: unknown) => {
    const mayBeRepeat = error instanceof Refusal || violates(error, 'requests_by_key');
    const earlier = key && mayBeRepeat && (await findByKey(store.db, caller.user.id, key));
    if (!earlier) throw error;
    if (earlier.bodyHash !== hashOf(input))
      throw new Refusal('idempotency_mismatch', undefined, earlier.id);
    return earlier.id;
  });
  // Its warnings are looked up only now, when the offer is already on its way.
  const stored = found(await listRequests(store.db, [id]));
  return fullView(stored.request, caller, momentOf(store, stored));
}
