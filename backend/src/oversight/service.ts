import { LIMITS, type AuditAction, type HistoryFilter, type List } from '@duovink/core';
import { audit } from '../audit/repository';
import { listClients } from '../clients/repository';
import type { Store } from '../context';
import { transaction } from '../database/database';
import type { Paging } from '../database/paging';
import type { Download } from '../http/handlers';
import { languageOf } from '../me/service';
import { pageOfRequests } from '../requests/history-repository';
import { lockRequests } from '../requests/repository';
import { applyAction } from '../requests/service';
import { updateRequests } from '../requests/writer';
import { writeSpreadsheet, type Cell } from '../spreadsheet';
import type { TeamScope } from '../teams/service';
import { accessLogColumns, historyColumns, type ExportColumn, type Locale } from './export-columns';
import { listClientsIn, listFailedWrites, pageOfAccessLog, teamRequests } from './repository';

interface Export<Row> {
  action: AuditAction;
  clientIds: string[];
  columnsFor(locale: Locale): ExportColumn<Row>[];
  fetchPage(paging: Paging): Promise<List<Row>>;
}

/** Logs the export for each client in it, then streams it in pages too short to make a timer wait. */
async function download<Row>(
  store: Store,
  { caller, teamId }: TeamScope,
  fileName: string,
  { action, clientIds, columnsFor, fetchPage }: Export<Row>
): Promise<Download> {
  const subjects = clientIds.length > 0 ? clientIds : [undefined];
  await audit(
    store.db,
    store.clock.now(),
    subjects.map((clientId) => ({ action, actorId: caller.user.id, teamId, clientId }))
  );
  const columns = columnsFor({
    language: await languageOf(store, caller),
    timeZone: store.settings.TIME_ZONE,
  });

  async function* batches(): AsyncGenerator<Cell[][]> {
    let cursor: string | undefined;
    do {
      const page = await fetchPage({ cursor, limit: LIMITS.pageSize.usual });
      yield page.items.map((row) => columns.map(({ cell }) => cell(row)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return { fileName, content: writeSpreadsheet(columns, batches()) };
}

export async function exportHistory(
  store: Store,
  scope: TeamScope,
  filter: HistoryFilter
): Promise<Download> {
  const condition = teamRequests(store, scope.teamId, filter);
  return download(store, scope, 'duovink-history.xlsx', {
    action: 'history_exported',
    clientIds: (await listClientsIn(store.db, condition)).map(({ clientId }) => clientId),
    columnsFor: historyColumns,
    fetchPage: async (paging) => {
      const { items, nextCursor } = await pageOfRequests(store.db, [condition], paging);
      return { items: items.map(({ request }) => request), nextCursor };
    },
  });
}

export async function exportAccessLog(
  store: Store,
  scope: TeamScope,
  clientId?: string
): Promise<Download> {
  return download(store, scope, 'duovink-access-log.xlsx', {
    action: 'log_exported',
    clientIds: (await listClients(store.db, scope.teamId))
      .map(({ id }) => id)
      .filter((id) => id === (clientId ?? id)),
    columnsFor: accessLogColumns,
    fetchPage: (paging) => pageOfAccessLog(store.db, scope.teamId, { ...paging, clientId }),
  });
}

export async function retryAllRecords(
  store: Store,
  { caller, teamId }: TeamScope
): Promise<{ retried: number }> {
  const ids = (await listFailedWrites(store.db, teamId)).map(({ id }) => id);
  const retried = ids.length;
  while (ids.length > 0) {
    await transaction(store.db, async (tx) => {
      const rows = await lockRequests(tx, ids.splice(0, LIMITS.pageSize.usual), store.clock.now());
      await updateRequests(
        tx,
        rows.map((row) => applyAction(store, row, caller, { type: 'retry_record' })),
        store.clock.now()
      );
    });
  }
  return { retried };
}
