import { wholeList } from '@duovink/core';
import { auditReads } from '../audit/repository';
import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { pageOfRequests } from '../requests/history-repository';
import { present } from '../requests/reading';
import { listHistoryPeople, loadOverview, pageOfAccessLog, teamRequests } from './repository';
import { exportAccessLog, exportHistory, retryAllRecords } from './service';

type Names =
  | 'getOverview'
  | 'listTeamHistory'
  | 'listHistoryPeople'
  | 'exportHistory'
  | 'retryAllRecords'
  | 'listAccessLog'
  | 'exportAccessLog';

export function oversightRoutes(context: Context): Handlers<Names> {
  const { db, clock } = context;
  return {
    getOverview: ({ teamId, query }) => loadOverview(context, teamId, query),
    listTeamHistory: async ({ caller, teamId, query }) => {
      const { items, nextCursor } = await pageOfRequests(
        db,
        [teamRequests(context, teamId, query)],
        query
      );
      return { items: await present(context, caller, items, 'history_read'), nextCursor };
    },
    listHistoryPeople: async ({ teamId }) => wholeList(await listHistoryPeople(db, teamId)),
    exportHistory: (call) => exportHistory(context, call, call.query),
    retryAllRecords: (call) => retryAllRecords(context, call),
    listAccessLog: async ({ caller, teamId, query }) => {
      const page = await pageOfAccessLog(db, teamId, query);
      await auditReads(db, clock.now(), [
        {
          action: 'log_read',
          actorId: caller.user.id,
          teamId,
          clientId: query.clientId && page.items[0]?.client?.id,
        },
      ]);
      return page;
    },
    exportAccessLog: (call) => exportAccessLog(context, call, call.query.clientId),
  };
}
