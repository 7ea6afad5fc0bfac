import {
  dispatch,
  fullView,
  mayAct,
  NOTHING_RECENT,
  Refusal,
  type Action,
  type AuditAction,
  type CheckRequest,
  type Command,
  type Transition,
  type World,
} from '@duovink/core';
import { asViewer, type Caller } from '../auth/repository';
import type { Store } from '../context';
import { transaction, type Db } from '../database/database';
import {
  lockClientOf,
  lockOpenRequestsOf,
  lockRequests,
  lockWithCircumstances,
  type LockedRequest,
  type StoredRequest,
} from './repository';
import { updateRequests, type Change } from './writer';

const LOGGED_AS: Record<Action['type'], AuditAction> = {
  accept: 'request_accepted',
  decline: 'request_declined',
  cancel: 'request_cancelled',
  approve: 'request_approved',
  reject: 'request_rejected',
  administer: 'dose_recorded',
  retry_record: 'record_retried',
};

export function momentOf(
  { settings, clock }: Store,
  { changed, recent }: Omit<StoredRequest, 'request'>
): Omit<World, 'roster'> {
  return {
    circumstances: { changed, recent: recent ?? NOTHING_RECENT, timeZone: settings.TIME_ZONE },
    now: clock.now(),
  };
}

/** Reads the clock after the lock was won, so that time spent waiting for it counts. */
function applyRules(store: Store, locked: LockedRequest, command: Command): Change & Transition {
  const { request, roster, courseId } = locked;
  return {
    ...dispatch(request, command, { ...momentOf(store, locked), roster }),
    before: request,
    courseId,
  };
}

export function applyAction(
  store: Store,
  locked: LockedRequest,
  caller: Caller,
  action: Action
): Change & Transition {
  const change = applyRules(store, locked, { type: 'act', actor: caller, action });
  return change.acted
    ? { ...change, event: { action: LOGGED_AS[action.type], actorId: caller.user.id } }
    : change;
}

/** Carries out what a person does to a request, or throws why it cannot be done. */
export async function perform(
  store: Store,
  caller: Caller,
  id: string,
  action: Action
): Promise<CheckRequest> {
  const { locked, outcome } = await transaction(store.db, async (tx, commitWith) => {
    if (action.type === 'approve' || action.type === 'administer') await lockClientOf(tx, id);
    // A decline is the one action that answers without the request and its warnings.
    const lock = action.type === 'decline' ? lockRequests : lockWithCircumstances;
    const [row] = await lock(tx, [id], store.clock.now());
    if (!row || !mayAct(row.request, asViewer(caller, row.request.teamId), action))
      throw new Refusal('not_found');
    const change = applyAction(store, row, caller, action);
    if (change.request.revision !== row.request.revision)
      await commitWith(updateRequests(tx, [change], store.clock.now()));
    return { locked: row, outcome: change };
  });
  if (outcome.refusal) throw new Refusal(outcome.refusal);
  return fullView(outcome.request, caller, momentOf(store, locked));
}

/** One transaction that locks some requests and runs a command on each. Returns them as they were. */
export function runOnLocked(
  store: Store,
  lock: (tx: Db) => Promise<LockedRequest[]>,
  command: Command
): Promise<LockedRequest[]> {
  return transaction(store.db, async (tx, commitWith) => {
    const rows = await lock(tx);
    await commitWith(
      updateRequests(
        tx,
        rows.map((row) => applyRules(store, row, command)),
        store.clock.now()
      )
    );
    return rows;
  });
}

export function confirmOffer(
  store: Store,
  { userId, deviceId }: { userId: string; deviceId: string },
  id: string
): Promise<unknown> {
  return runOnLocked(store, (tx) => lockRequests(tx, [id], store.clock.now()), {
    type: 'confirm',
    userId,
    deviceId,
  });
}

/** Runs the rules on a person's open requests, in the transaction that changed their standing. */
export async function reconsiderFor(
  store: Store,
  tx: Db,
  userId: string,
  type: 'tick' | 'signed_out' = 'tick'
): Promise<void> {
  const rows = await lockOpenRequestsOf(tx, [userId], store.clock.now());
  await updateRequests(
    tx,
    rows.map((row) => applyRules(store, row, { type, userId })),
    store.clock.now()
  );
}
