import { LIMITS, type HistoryFilter } from '@duovink/core';
import { audit } from '../audit/repository';
import { listClients } from '../clients/repository';
import type { Store } from '../context';
import { transaction } from '../database/database';
import { languageOf } from '../me/service';
import { lockRequests } from '../requests/repository';
import { applyAction } from '../requests/service';
import { updateRequests } from '../requests/writer';
import type { TeamScope } from '../teams/service';
import type { ExportJob } from './export';
import { listClientsIn, listFailedWrites, teamRequests } from './repository';

/** Logs an export for each client in it, before its first byte leaves. */
export async function beginExport(
  store: Store,
  { caller, teamId }: TeamScope,
  of: ExportJob['of'],
  filter: HistoryFilter
): Promise<ExportJob> {
  const clients =
    of === 'history'
      ? await listClientsIn(store.db, teamRequests(store, teamId, filter))
      : (await listClients(store.db, teamId)).filter(({ id }) => id === (filter.clientId ?? id));
  const event = { action: `${of}_exported`, actorId: caller.user.id, teamId } as const;
  await audit(
    store.db,
    store.clock.now(),
    clients.length > 0 ? clients.map(({ id }) => ({ ...event, clientId: id })) : [event]
  );
  return { of, teamId, filter, language: await languageOf(store, caller) };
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
