import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import type { Jobs } from '../jobs/jobs';
import { languageOf } from '../me/service';
import { writeSpreadsheet } from '../spreadsheet';
import { templateColumns } from './columns';

export function importRoutes(
  context: Context,
  jobs: Jobs
): Handlers<'importFile' | 'getImportTemplate'> {
  return {
    importFile: ({ caller, teamId, body, query }) =>
      jobs.importFile(context, {
        teamId,
        actorId: caller.user.id,
        file: body,
        dryRun: query.dryRun === 'true',
      }),
    getImportTemplate: async ({ caller }) => ({
      fileName: 'duovink-import.xlsx',
      content: writeSpreadsheet(templateColumns(await languageOf(context, caller)), []),
    }),
  };
}
