import { fold, knownUnit, toGtin, type Client, type ImportReport, type Terms } from '@duovink/core';
import { randomUUID } from 'node:crypto';
import { describeChanges, describeTerms } from '../audit/changes';
import type { AuditEvent } from '../audit/repository';
import { courseFor } from '../clients/course';
import type { prescriptions } from '../clients/schema';
import { problem, type Problem } from './problems';
import type { ListedClient } from './reader';

type Row = typeof prescriptions.$inferSelect;

export interface Stamp {
  teamId: string;
  editedBy: string | null;
  editedAt: string;
}

/** What it takes to make the team's prescriptions those of a file. */
export interface Plan {
  newClients: Client[];
  changedClients: Client[];
  added: Row[];
  stopped: Row[];
  unchanged: number;
  changes: ImportReport['changes'];
  events: AuditEvent[];
  problems: Problem[];
}

/** Equal for two prescriptions that say the same, however each was spelled. */
function meaningOf({
  medicineName,
  dose,
  maxDose,
  unit,
  route,
  highRisk,
  barcode,
  instruction,
  times,
  minIntervalHours,
  endsOn,
}: Terms): string {
  return JSON.stringify([
    medicineName.toLowerCase(),
    dose,
    maxDose,
    knownUnit(unit),
    route,
    highRisk,
    toGtin(barcode ?? ''),
    instruction?.toLowerCase(),
    times,
    minIntervalHours,
    endsOn,
  ]);
}

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

function planPrescriptions(
  plan: Plan,
  { client, prescriptions: wanted }: ListedClient,
  clientId: string,
  existing: Row[],
  { teamId, editedBy, editedAt }: Stamp
): void {
  const unmatched = groupBy(
    existing.filter(({ active }) => active),
    meaningOf
  );
  const takenCourses = new Set<string>();
  const fresh: Terms[] = [];
  // One for one, so that two equal rows stay two prescriptions.
  for (const terms of wanted) {
    const same = unmatched.get(meaningOf(terms))?.pop();
    if (same) takenCourses.add(same.courseId);
    else fresh.push(terms);
  }
  plan.unchanged += wanted.length - fresh.length;

  const note = (kind: 'add' | 'stop', terms: Terms): void => {
    plan.changes.push({ kind, client, terms });
    plan.events.push({
      action: kind === 'add' ? 'prescription_added' : 'prescription_stopped',
      actorId: editedBy,
      teamId,
      clientId,
      detail: describeTerms(terms),
    });
  };
  for (const row of [...unmatched.values()].flat()) {
    plan.stopped.push(row);
    note('stop', row);
  }
  for (const terms of fresh) {
    const courseId = courseFor(terms, existing, takenCourses);
    takenCourses.add(courseId);
    plan.added.push({
      ...terms,
      id: randomUUID(),
      clientId,
      courseId,
      active: true,
      version: 1,
      editedBy,
      editedAt,
    });
    note('add', terms);
  }
}

export function planImport(
  listed: (ListedClient & Pick<Client, 'recordCheck'>)[],
  clients: Client[],
  existing: Row[],
  stamp: Stamp
): Plan {
  const { teamId, editedBy: actorId } = stamp;
  const plan: Plan = {
    newClients: [],
    changedClients: [],
    added: [],
    stopped: [],
    unchanged: 0,
    changes: [],
    events: [],
    problems: [],
  };
  const loosely = ({ recordId, birthDate }: ListedClient['client']): string =>
    `${recordId.toLowerCase().replace(/^0+/, '')} ${birthDate}`;
  const byRecordId = new Map(clients.map((client) => [client.recordId, client]));
  const nearMisses = new Set(clients.map(loosely));
  const byClient = groupBy(existing, ({ clientId }) => clientId);

  for (const entry of listed) {
    const { row, client, recordCheck } = entry;
    const known = byRecordId.get(client.recordId);
    const clientId = known?.id ?? randomUUID();
    if (!known) {
      if (nearMisses.has(loosely(client)))
        plan.problems.push(
          problem('record_id_altered', { row, column: 'record_id', value: client.recordId })
        );
      plan.newClients.push({
        ...client,
        id: clientId,
        teamId,
        recordCheck,
        archived: false,
        version: 1,
      });
      plan.events.push({ action: 'client_added', actorId, teamId, clientId });
    } else if (known.birthDate !== client.birthDate) {
      plan.problems.push(
        problem('birth_date_changed', { row, column: 'birth_date', value: client.birthDate })
      );
    } else if (known.archived || fold(known.initials) !== fold(client.initials)) {
      const changed = { ...known, initials: client.initials, archived: false };
      plan.changedClients.push(changed);
      plan.events.push({
        action: 'client_changed',
        actorId,
        teamId,
        clientId,
        detail: describeChanges(known, changed, ['initials', 'archived']),
      });
    }
    planPrescriptions(plan, entry, clientId, byClient.get(clientId) ?? [], stamp);
  }
  return plan;
}
