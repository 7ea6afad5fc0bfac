import {
  markLookAlikes,
  Refusal,
  SECOND,
  wallClock,
  type Client,
  type List,
  type ListedClient,
  type NewClient,
  type Parsed,
} from '@duovink/core';
import { eq } from 'drizzle-orm';
import { describeChanges } from '../audit/changes';
import { audit, auditReads } from '../audit/repository';
import type { Context } from '../context';
import { transaction } from '../database/database';
import { found, violates } from '../database/errors';
import { RecordError } from '../record/care-record';
import { announceEdits } from '../requests/writer';
import type { TeamScope } from '../teams/service';
import {
  CLIENT_COLUMNS,
  findClients,
  findSimilarClients,
  getClient,
  lockClient,
  withSearchKey,
} from './repository';
import { clients } from './schema';

export async function searchClients(
  { db, clock }: Context,
  { caller, teamId }: TeamScope,
  query: Parsed<'listClients', 'query'>
): Promise<List<ListedClient>> {
  const listing = { teamId, archived: query.archived === 'true' };
  const offset = Number(query.cursor ?? 0);
  const matches = await findClients(db, listing, query.q, offset, query.limit + 1);
  const shown = matches.slice(0, query.limit);
  const items = markLookAlikes([...shown, ...(await findSimilarClients(db, listing, shown))]).slice(
    0,
    shown.length
  );
  await auditReads(
    db,
    clock.now(),
    items.map(({ id }) => ({
      action: 'client_listed',
      actorId: caller.user.id,
      teamId,
      clientId: id,
    }))
  );
  return { items, nextCursor: matches.length > query.limit ? String(offset + query.limit) : null };
}

/** A record that does not answer now is asked again before the first entry is written. */
async function checkIdentity(
  { careRecord, clock, settings }: Context,
  client: NewClient
): Promise<Client['recordCheck']> {
  if (client.birthDate > wallClock(clock.now(), settings.TIME_ZONE).date)
    throw new Refusal('birth_date_invalid', 'birthDate');
  const check = await careRecord
    .checkPatient(client, AbortSignal.timeout(4 * SECOND))
    .catch((error: unknown) => {
      if (error instanceof RecordError) return 'unchecked' as const;
      throw error;
    });
  if (check === 'differs') throw new Refusal('record_birth_date_differs', 'recordId');
  return check;
}

function refuseTakenRecordId(error: unknown): never {
  throw violates(error, 'clients_record_id_unique')
    ? new Refusal('record_id_taken', 'recordId')
    : error;
}

export async function addClient(
  context: Context,
  { caller, teamId }: TeamScope,
  input: NewClient
): Promise<Client> {
  const recordCheck = await checkIdentity(context, input);
  return transaction(context.db, async (tx) => {
    const client = found(
      await tx
        .insert(clients)
        .values({ ...withSearchKey(input), teamId, recordCheck })
        .returning(CLIENT_COLUMNS)
    );
    await audit(tx, context.clock.now(), [
      { action: 'client_added', actorId: caller.user.id, teamId, clientId: client.id },
    ]);
    return client;
  }).catch(refuseTakenRecordId);
}

export async function changeClient(
  context: Context,
  { caller, teamId }: TeamScope,
  clientId: string,
  change: Parsed<'changeClient'>
): Promise<Client> {
  const { initials, birthDate, recordId } = {
    ...(await getClient(context.db, clientId)),
    ...change,
  };
  // Stored together with what was checked, whatever another edit did in the meantime.
  const identity =
    (change.birthDate ?? change.recordId)
      ? {
          birthDate,
          recordId,
          recordCheck: await checkIdentity(context, { initials, birthDate, recordId }),
        }
      : {};
  return transaction(context.db, async (tx) => {
    const before = await lockClient(tx, clientId);
    const after = { ...before, ...change, ...identity };
    const detail = describeChanges(before, after, [
      'initials',
      'birthDate',
      'recordId',
      'archived',
    ]);
    if (detail) {
      after.version += 1;
      await audit(tx, context.clock.now(), [
        { action: 'client_changed', actorId: caller.user.id, teamId, clientId, detail },
      ]);
      await announceEdits(tx, [clientId]);
    }
    await tx.update(clients).set(withSearchKey(after)).where(eq(clients.id, clientId));
    return after;
  }).catch(refuseTakenRecordId);
}
