import * as z from 'zod';
import { LIMITS } from '../../limits';
import { idSchema, listOf, pageQuerySchema } from '../fields';
import * as requests from '../requests';
import type { Endpoint } from './endpoint';

const answer = requests.requestSchema;

export const requestEndpoints = {
  sendRequest: {
    summary: 'Ask for a double check; takes an Idempotency-Key header',
    route: 'POST /requests',
    access: 'signed-in',
    body: requests.newRequestSchema,
    answer,
    creates: true,
  },
  getRequest: {
    summary: 'A request, or why it is no longer mine',
    route: 'GET /requests/:id',
    access: 'involved',
    answer: z.union([answer, requests.lostOfferSchema]),
  },
  accept: {
    summary: 'Accept an offer; the first wins',
    route: 'POST /requests/:id/accept',
    access: 'involved',
    answer,
  },
  decline: {
    summary: 'Pass an offer on',
    route: 'POST /requests/:id/decline',
    access: 'involved',
    body: requests.declineSchema,
  },
  cancel: {
    summary: 'Withdraw a request before it is accepted',
    route: 'POST /requests/:id/cancel',
    access: 'involved',
    answer,
  },
  approve: {
    summary: 'Approve',
    route: 'POST /requests/:id/approve',
    access: 'involved',
    body: requests.approvalSchema,
    answer,
  },
  reject: {
    summary: 'Reject',
    route: 'POST /requests/:id/reject',
    access: 'involved',
    body: requests.rejectionSchema,
    answer,
  },
  recordAdministration: {
    summary: 'Say whether an approved dose was given',
    route: 'POST /requests/:id/administration',
    access: 'involved',
    body: requests.administrationSchema,
    answer,
  },
  retryRecord: {
    summary: 'Try a failed record entry again',
    route: 'POST /requests/:id/retry-record',
    access: 'involved',
    answer,
  },
  listOpenRequests: {
    summary: 'Open requests that I made, hold or am checking',
    route: 'GET /me/requests',
    access: 'signed-in',
    answer: listOf(answer),
  },
  listUnrecorded: {
    summary: 'My approved requests that lack "given" or "not given"',
    route: 'GET /me/unrecorded',
    access: 'signed-in',
    answer: listOf(answer),
  },
  listHistory: {
    summary: 'My requests and checks, newest first',
    route: 'GET /history',
    access: 'signed-in',
    query: pageQuerySchema.extend({ status: requests.statusSchema.optional() }),
    answer: listOf(answer),
  },
  addPhoto: {
    summary: 'Upload a photo for a request',
    route: 'POST /photos',
    access: 'signed-in',
    upload: LIMITS.photoBytes,
    answer: z.object({ id: idSchema }),
    creates: true,
  },
  getPhoto: {
    summary: 'A photo',
    route: 'GET /photos/:id',
    access: 'involved',
    download: 'image/jpeg',
  },
} as const satisfies Record<string, Endpoint>;
