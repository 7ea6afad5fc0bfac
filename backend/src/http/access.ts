import { Refusal, requireRole, type Endpoint } from '@duovink/core';
import type { Caller } from '../auth/repository';
import { getClient, getPrescription } from '../clients/repository';
import type { Db } from '../database/database';

/** For each kind of thing that a path can start with, the team that owns it. */
const OWNERS: Record<string, (db: Db, id: string) => Promise<string>> = {
  teams: async (_db, id) => id,
  clients: async (db, id) => (await getClient(db, id)).teamId,
  prescriptions: async (db, id) =>
    (await getClient(db, (await getPrescription(db, id)).clientId)).teamId,
};

/** Throws unless the caller may use the endpoint. Returns the team, where the rule is about one. */
export async function authorise(
  db: Db,
  { access, route }: Endpoint,
  caller: Caller | null,
  id: string | undefined
): Promise<string | null> {
  if (access === 'anyone') return null;
  if (!caller) throw new Refusal('signed_out');
  if (access === 'signed-in' || access === 'involved') return null;
  const teamId = id && (await OWNERS[route.split('/')[1] ?? '']?.(db, id));
  if (!teamId) throw new Refusal('not_found');
  requireRole(access, caller.roles[teamId]);
  return teamId;
}
