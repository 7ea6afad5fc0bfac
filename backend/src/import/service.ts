import {
  importReportSchema,
  SECOND,
  toIso,
  wallClock,
  type Client,
  type ImportReport,
} from '@duovink/core';
import pLimit from 'p-limit';
import { audit } from '../audit/repository';
import { listClients } from '../clients/repository';
import type { Store } from '../context';
import { transaction } from '../database/database';
import type { CareRecord, PatientCheck } from '../record/care-record';
import { planImport } from './plan';
import { problem } from './problems';
import { readListing, type ListedClient } from './reader';
import { applyPlan, lockListed } from './repository';

export interface ImportJob {
  teamId: string;
  /** Null for the admin command. */
  actorId: string | null;
  file: Uint8Array;
  dryRun: boolean;
}

const SHOWN = 200;
const LOOKUPS = { atOnce: 8, eachMs: 4 * SECOND, allMs: 30 * SECOND, mostFailures: 8 };

/** Whoever the record does not answer for in time stays unchecked, and is checked before their first entry. */
function checkAgainstRecord(
  careRecord: CareRecord,
  listed: ListedClient[],
  known: Client[]
): Promise<PatientCheck[]> {
  const verified = new Set(
    known.filter(({ recordCheck }) => recordCheck === 'match').map(({ recordId }) => recordId)
  );
  const giveUpAt = performance.now() + LOOKUPS.allMs;
  let failures = 0;
  return pLimit(LOOKUPS.atOnce).map(listed, async ({ client }) => {
    if (verified.has(client.recordId)) return 'match';
    if (failures >= LOOKUPS.mostFailures || performance.now() > giveUpAt) return 'unchecked';
    return careRecord.checkPatient(client, AbortSignal.timeout(LOOKUPS.eachMs)).catch(() => {
      failures += 1;
      return 'unchecked' as const;
    });
  });
}

/** All or nothing. Importing the same file again changes nothing. */
export async function importFile(
  { db, clock, settings, careRecord }: Store & { careRecord: CareRecord },
  { teamId, actorId, file, dryRun }: ImportJob
): Promise<ImportReport> {
  const listing = await readListing(
    Buffer.from(file),
    wallClock(clock.now(), settings.TIME_ZONE).date
  );
  const checks = await checkAgainstRecord(
    careRecord,
    listing.clients,
    await listClients(db, teamId)
  );
  const listed = listing.clients.flatMap((entry, index) => {
    const recordCheck = checks[index] ?? 'unchecked';
    if (recordCheck !== 'differs') return { ...entry, recordCheck };
    listing.problems.push(
      problem('record_birth_date_differs', {
        row: entry.row,
        column: 'record_id',
        value: entry.client.recordId,
      })
    );
    return [];
  });

  return transaction(db, async (tx) => {
    const existing = await lockListed(
      tx,
      teamId,
      listed.map(({ client }) => client.recordId)
    );
    const stamp = { teamId, editedBy: actorId, editedAt: toIso(clock.now()) };
    const plan = planImport(listed, await listClients(tx, teamId), existing, stamp);
    const problems = [...listing.problems, ...plan.problems].sort(
      (a, b) => Number(a.row) - Number(b.row)
    );
    const applied = !dryRun && problems.length === 0;
    if (applied && plan.events.length > 0) {
      await applyPlan(tx, plan, stamp);
      await audit(tx, clock.now(), [...plan.events, { action: 'imported', actorId, teamId }]);
    }
    return importReportSchema.parse({
      applied,
      counts: {
        clientsAdded: plan.newClients.length,
        clientsChanged: plan.changedClients.length,
        clientsUnverified: listed.filter(({ recordCheck }) => recordCheck !== 'match').length,
        added: plan.added.length,
        stopped: plan.stopped.length,
        unchanged: plan.unchanged,
        problems: problems.length,
      },
      changes:
        problems.length > 0
          ? []
          : ['stop', 'add'].flatMap((wanted) =>
              plan.changes.filter(({ kind }) => kind === wanted).slice(0, SHOWN)
            ),
      problems: problems.slice(0, SHOWN),
      ignoredColumns: listing.ignoredColumns,
    });
  });
}
