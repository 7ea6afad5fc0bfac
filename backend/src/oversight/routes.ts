import { wholeList } from '@duovink/core';
import { auditReads } from '../audit/repository';
import type { Context } from '../context';
import type { Download, Handlers } from '../http/handlers';
import type { Jobs } from '../jobs/jobs';
import { pageOfRequests } from '../requests/history-repository';
import { present } from '../requests/reading';
import type { ExportJob } from './export';
import { listHistoryPeople, loadOverview, pageOfAccessLog, teamRequests } from './repository';
import { beginExport, retryAllRecords } from './service';

type Names =
  | 'getOverview'
  | 'listTeamHistory'
  | 'listHistoryPeople'
  | 'exportHistory'
  | 'retryAllRecords'
  | 'listAccessLog'
  | 'exportAccessLog';

export function oversightRoutes(context: Context, jobs: Jobs): Handlers<Names> {
  const { db, clock } = context;
  const download = (job: ExportJob): Download => ({
    fileName: `duovink-${job.of}.xlsx`,
    content: jobs.writeExport(context, job),
  });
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
    exportHistory: (call) => beginExport(context, call, 'history', call.query).then(download),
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
    exportAccessLog: (call) => beginExport(context, call, 'log', call.query).then(download),
  };
}
