import {
  LIMITS,
  opaqueSchema,
  validate,
  wholeList,
  type Action,
  type CheckRequest,
} from '@duovink/core';
import * as z from 'zod';
import type { Caller } from '../auth/repository';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { pageOfOwnHistory } from './history-repository';
import { present, readRequest } from './reading';
import { listOpenRequestsOf, listUnrecorded } from './repository';
import { sendRequest } from './sending';
import { perform } from './service';

type Names =
  | 'sendRequest'
  | 'getRequest'
  | 'accept'
  | 'decline'
  | 'cancel'
  | 'approve'
  | 'reject'
  | 'recordAdministration'
  | 'retryRecord'
  | 'listOpenRequests'
  | 'listUnrecorded'
  | 'listHistory';

const keyHeader = z.object({ 'idempotency-key': opaqueSchema.optional() });

export function requestRoutes(context: Context, wakeOutbox: () => void): Handlers<Names> {
  const { db } = context;

  async function act(
    { caller, params }: { caller: Caller; params: { id: string } },
    action: Action
  ): Promise<CheckRequest> {
    const request = await perform(context, caller, params.id, action);
    if (request.recordSync) wakeOutbox();
    return request;
  }

  return {
    sendRequest: ({ caller, body, headers }) =>
      sendRequest(context, caller, body, validate(keyHeader, headers)['idempotency-key']),
    getRequest: ({ caller, params }) => readRequest(context, caller, params.id),
    accept: (call) => act(call, { type: 'accept' }),
    decline: async (call) => {
      await act(call, { type: 'decline', ...call.body });
    },
    cancel: (call) => act(call, { type: 'cancel' }),
    approve: (call) => act(call, { type: 'approve', ...call.body }),
    reject: (call) => act(call, { type: 'reject', ...call.body }),
    recordAdministration: (call) => act(call, { type: 'administer', ...call.body }),
    retryRecord: (call) => act(call, { type: 'retry_record' }),
    listOpenRequests: async ({ caller }) =>
      wholeList(
        await present(
          context,
          caller,
          await listOpenRequestsOf(db, [caller.user.id]),
          'request_read'
        )
      ),
    listUnrecorded: async ({ caller }) =>
      wholeList(
        await present(
          context,
          caller,
          await listUnrecorded(db, caller.user.id, LIMITS.pageSize.usual),
          'history_read'
        )
      ),
    listHistory: async ({ caller, query }) => {
      const { items, nextCursor } = await pageOfOwnHistory(db, caller.user.id, query);
      return { items: await present(context, caller, items, 'history_read'), nextCursor };
    },
  };
}
