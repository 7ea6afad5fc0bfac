import { fullView, Refusal, viewFor, type CheckRequest, type RequestView } from '@duovink/core';
import { auditReads, type AuditEvent } from '../audit/repository';
import { asViewer, type Caller } from '../auth/repository';
import type { Store } from '../context';
import { findRequest, type StoredRequest } from './repository';
import { momentOf } from './service';

type Read = 'request_read' | 'history_read';

function readEvent(
  action: Read,
  { user }: Caller,
  { id, teamId, clientId }: CheckRequest
): AuditEvent {
  return {
    action,
    actorId: user.id,
    teamId,
    clientId,
    requestId: action === 'request_read' ? id : undefined,
  };
}

/** The log already says that she sent it, so watching her own open request adds nothing. */
const isWorthLogging = (view: CheckRequest, { user }: Caller): boolean =>
  view.requesterId !== user.id || view.resolvedAt !== null;

export async function readRequest(store: Store, caller: Caller, id: string): Promise<RequestView> {
  const stored = await findRequest(store.db, id);
  if (!stored) throw new Refusal('not_found');
  const view = viewFor(
    stored.request,
    asViewer(caller, stored.request.teamId),
    momentOf(store, stored)
  );
  if (!('lost' in view) && isWorthLogging(view, caller))
    await auditReads(store.db, store.clock.now(), [readEvent('request_read', caller, view)]);
  return view;
}

/** Shows and logs requests that were selected as this person's to see. */
export async function present(
  store: Store,
  caller: Caller,
  rows: StoredRequest[],
  action: Read
): Promise<CheckRequest[]> {
  const views = rows.map((stored) => fullView(stored.request, caller, momentOf(store, stored)));
  await auditReads(
    store.db,
    store.clock.now(),
    views
      .filter((view) => isWorthLogging(view, caller))
      .map((view) => readEvent(action, caller, view))
  );
  return views;
}
