import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { languageOf } from '../me/service';
import { writeSpreadsheet } from '../spreadsheet';
import { templateColumns } from './columns';
import type { Importer } from './in-worker';

export function importRoutes(
  context: Context,
  importer: Importer
): Handlers<'importFile' | 'getImportTemplate'> {
  return {
    importFile: ({ caller, teamId, body, query }) =>
      importer(context, {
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
