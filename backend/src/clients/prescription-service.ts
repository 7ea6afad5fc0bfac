import {
  isInForce,
  newPrescriptionSchema,
  TERM_NAMES,
  toIso,
  validate,
  wallClock,
  type ListedPrescription,
  type Parsed,
  type Prescription,
  type Terms,
} from '@duovink/core';
import { eq } from 'drizzle-orm';
import { describeChanges, describeTerms } from '../audit/changes';
import { audit } from '../audit/repository';
import type { Store } from '../context';
import { transaction } from '../database/database';
import { found } from '../database/errors';
import { announceEdits } from '../requests/writer';
import type { TeamScope } from '../teams/service';
import { courseFor } from './course';
import {
  getClient,
  getPrescription,
  listHighRiskPrescriptions,
  lockClient,
  PRESCRIPTION_COLUMNS,
} from './repository';
import { prescriptions } from './schema';

/** Those for which a check can be asked today. */
export async function listPickable(
  { db, clock, settings }: Store,
  clientId: string
): Promise<ListedPrescription[]> {
  if ((await getClient(db, clientId)).archived) return [];
  const today = wallClock(clock.now(), settings.TIME_ZONE).date;
  return (await listHighRiskPrescriptions(db, clientId)).filter((prescription) =>
    isInForce(prescription, today)
  );
}

export function addPrescription(
  { db, clock }: Store,
  { caller, teamId }: TeamScope,
  clientId: string,
  terms: Terms
): Promise<Prescription> {
  return transaction(db, async (tx) => {
    await lockClient(tx, clientId);
    const now = clock.now();
    const earlier = await tx
      .select()
      .from(prescriptions)
      .where(eq(prescriptions.clientId, clientId));
    const running = new Set(earlier.filter(({ active }) => active).map(({ courseId }) => courseId));
    const row = {
      ...terms,
      clientId,
      courseId: courseFor(terms, earlier, running),
      editedBy: caller.user.id,
      editedAt: toIso(now),
    };
    await audit(tx, now, [
      {
        action: 'prescription_added',
        actorId: caller.user.id,
        teamId,
        clientId,
        detail: describeTerms(terms),
      },
    ]);
    return found(await tx.insert(prescriptions).values(row).returning(PRESCRIPTION_COLUMNS));
  });
}

export function changePrescription(
  { db, clock }: Store,
  { caller, teamId }: TeamScope,
  id: string,
  change: Parsed<'changePrescription'>
): Promise<Prescription> {
  return transaction(db, async (tx) => {
    const { id: clientId } = await lockClient(tx, (await getPrescription(tx, id)).clientId);
    const now = clock.now();
    const before = await getPrescription(tx, id);
    const after = {
      ...before,
      ...change,
      version: before.version + 1,
      editedBy: caller.user.id,
      editedAt: toIso(now),
    };
    validate(newPrescriptionSchema, after);
    const changes = describeChanges(before, after, [...TERM_NAMES, 'active']);
    if (!changes) return before;

    await tx.update(prescriptions).set(after).where(eq(prescriptions.id, id));
    const action = before.active && !after.active ? 'prescription_stopped' : 'prescription_changed';
    await audit(tx, now, [
      {
        action,
        actorId: caller.user.id,
        teamId,
        clientId,
        detail: `${describeTerms(before)}. ${changes}`,
      },
    ]);
    await announceEdits(tx, [clientId]);
    return after;
  });
}
