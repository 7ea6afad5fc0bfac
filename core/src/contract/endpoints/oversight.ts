import * as z from 'zod';
import { idSchema, listOf, pageQuerySchema } from '../fields';
import {
  auditEntrySchema,
  auditFilterSchema,
  historyFilterSchema,
  overviewSchema,
  periodSchema,
} from '../oversight';
import { requestSchema } from '../requests';
import { XLSX_TYPE, type Endpoint } from './endpoint';

export const oversightEndpoints = {
  getOverview: {
    summary: "The team's figures for a period",
    route: 'GET /teams/:id/overview',
    access: 'coordinator',
    query: periodSchema,
    answer: overviewSchema,
  },
  listTeamHistory: {
    summary: "The team's requests, newest first",
    route: 'GET /teams/:id/history',
    access: 'coordinator',
    query: historyFilterSchema.safeExtend(pageQuerySchema.shape),
    answer: listOf(requestSchema),
  },
  listHistoryPeople: {
    summary: "Everyone in the team's history",
    route: 'GET /teams/:id/history/people',
    access: 'coordinator',
    answer: listOf(z.object({ id: idSchema, displayName: z.string() })),
  },
  exportHistory: {
    summary: "The team's requests as a spreadsheet",
    route: 'GET /teams/:id/history/export',
    access: 'coordinator',
    query: historyFilterSchema,
    download: XLSX_TYPE,
  },
  retryAllRecords: {
    summary: 'Try every failed record entry again',
    route: 'POST /teams/:id/retry-records',
    access: 'coordinator',
    answer: z.object({ retried: z.int() }),
  },
  listAccessLog: {
    summary: 'Who read or changed what, newest first',
    route: 'GET /teams/:id/access-log',
    access: 'coordinator',
    query: auditFilterSchema.extend(pageQuerySchema.shape),
    answer: listOf(auditEntrySchema),
  },
  exportAccessLog: {
    summary: 'The access log as a spreadsheet',
    route: 'GET /teams/:id/access-log/export',
    access: 'coordinator',
    query: auditFilterSchema,
    download: XLSX_TYPE,
  },
} as const satisfies Record<string, Endpoint>;
