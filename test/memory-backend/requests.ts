import {
  fullView,
  involvedIn,
  isUnrecordedApproval,
  mayAct,
  maySee,
  openRequest,
  Refusal,
  viewFor,
  wholeList,
  type Action,
  type CheckRequest,
  type RequestState,
} from '@duovink/core';
import { found, type Handlers, type Memory, type Session } from './memory';
import { keep, run, viewerOf, worldOf } from './rules';

export function requestHandlers(memory: Memory): Handlers {
  const show = (session: Session, request: RequestState): CheckRequest =>
    fullView(request, session, worldOf(memory, request));
  const list = (session: Session, isWanted: (request: RequestState) => boolean): CheckRequest[] =>
    [...memory.requests.values()].filter(isWanted).map((request) => show(session, request));

  function act({ session, id }: { session: Session; id: string }, action: Action): CheckRequest {
    const before = found(memory.requests.get(id));
    if (!mayAct(before, viewerOf(memory, session, before), action)) throw new Refusal('not_found');
    const { request, refusal } = run(memory, before, { type: 'act', actor: session, action });
    if (refusal) throw new Refusal(refusal);
    return show(session, request);
  }

  return {
    sendRequest: ({ session, body: input, key = memory.newId() }) => {
      const body = JSON.stringify(input);
      const earlier = memory.sends.get(session.user.id + key);
      if (earlier && earlier.body !== body)
        throw new Refusal('idempotency_mismatch', undefined, earlier.id);
      if (earlier) return show(session, found(memory.requests.get(earlier.id)));
      const subject = {
        client: memory.clients.get(input.clientId),
        prescription: memory.prescriptions.get(input.prescriptionId),
        repeated: memory.requests.get(input.repeats ?? ''),
      };
      const { request } = keep(
        memory,
        openRequest(
          { id: memory.newId(), actor: session, input, ...subject },
          worldOf(memory, input)
        )
      );
      memory.sends.set(session.user.id + key, { id: request.id, body });
      return show(session, request);
    },
    getRequest: ({ session, id }) => {
      const request = found(memory.requests.get(id));
      return viewFor(request, viewerOf(memory, session, request), worldOf(memory, request));
    },
    accept: (call) => act(call, { type: 'accept' }),
    decline: (call) => void act(call, { type: 'decline', ...call.body }),
    cancel: (call) => act(call, { type: 'cancel' }),
    approve: (call) => act(call, { type: 'approve', ...call.body }),
    reject: (call) => act(call, { type: 'reject', ...call.body }),
    recordAdministration: (call) => act(call, { type: 'administer', ...call.body }),
    retryRecord: (call) => act(call, { type: 'retry_record' }),
    listOpenRequests: ({ session }) =>
      wholeList(
        list(
          session,
          (request) => !request.resolvedAt && involvedIn(request).includes(session.user.id)
        )
      ),
    listUnrecorded: ({ session }) =>
      wholeList(
        list(
          session,
          (request) => request.requesterId === session.user.id && isUnrecordedApproval(request)
        ).reverse()
      ),
    listHistory: ({ session, query }) => {
      const all = list(
        session,
        ({ requesterId, checkerId, status }) =>
          [requesterId, checkerId].includes(session.user.id) && (query.status ?? status) === status
      ).reverse();
      const end = parseInt(query.cursor ?? '0', 10) + query.limit;
      return {
        items: all.slice(end - query.limit, end),
        nextCursor: end < all.length ? `${end}_0` : null,
      };
    },
    addPhoto: ({ upload }) => {
      const id = memory.newId();
      memory.photos.set(id, upload);
      return { id };
    },
    getPhoto: ({ session, id }) => {
      found(
        [...memory.requests.values()].find(
          (request) =>
            request.particulars.photoIds.includes(id) &&
            maySee(request, viewerOf(memory, session, request))
        )
      );
      return found(memory.photos.get(id));
    },
  };
}
