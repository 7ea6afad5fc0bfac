import { LIMITS, type HistoryFilter, type Language, type List } from '@duovink/core';
import type { Readable } from 'node:stream';
import type { Store } from '../context';
import type { Paging } from '../database/paging';
import { pageOfRequests } from '../requests/history-repository';
import { writeSpreadsheet, type Cell } from '../spreadsheet';
import { accessLogColumns, historyColumns, type ExportColumn } from './export-columns';
import { pageOfAccessLog, teamRequests } from './repository';

export interface ExportJob {
  of: 'history' | 'log';
  teamId: string;
  filter: HistoryFilter;
  language: Language;
}

function writePages<Row>(
  columns: ExportColumn<Row>[],
  fetchPage: (paging: Paging) => Promise<List<Row>>
): Readable {
  async function* batches(): AsyncGenerator<Cell[][]> {
    let cursor: string | undefined;
    do {
      const page = await fetchPage({ cursor, limit: LIMITS.pageSize.most });
      yield page.items.map((row) => columns.map(({ cell }) => cell(row)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return writeSpreadsheet(columns, batches());
}

export function writeExport(store: Store, { of, teamId, filter, language }: ExportJob): Readable {
  const locale = { language, timeZone: store.settings.TIME_ZONE };
  if (of === 'log')
    return writePages(accessLogColumns(locale), (paging) =>
      pageOfAccessLog(store.db, teamId, { ...filter, ...paging })
    );
  return writePages(historyColumns(locale), async (paging) => {
    const { items, nextCursor } = await pageOfRequests(
      store.db,
      [teamRequests(store, teamId, filter)],
      paging
    );
    return { items: items.map(({ request }) => request), nextCursor };
  });
}
