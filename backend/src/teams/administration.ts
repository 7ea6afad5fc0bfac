import type { Membership, Team } from '@duovink/core';
import { audit } from '../audit/repository';
import type { Account } from '../auth/repository';
import type { Store } from '../context';
import { transaction, type Db } from '../database/database';
import { found } from '../database/errors';
import { OperatorError } from '../operator-error';
import { notify } from '../push/notices';
import { insertMember, listMembers, lockTeam, TEAM_COLUMNS, updateRole } from './member-repository';
import { teams } from './schema';

async function makeCoordinator(
  tx: Db,
  teamId: string,
  userId: string,
  now: number
): Promise<Membership[]> {
  await lockTeam(tx, teamId);
  const isMember = (await listMembers(tx, teamId, now)).some((member) => member.userId === userId);
  await (isMember ? updateRole : insertMember)(tx, teamId, userId, 'coordinator', now);
  const members = await listMembers(tx, teamId, now);
  const { email } = found(members.filter((member) => member.userId === userId));
  await audit(tx, now, [
    {
      action: isMember ? 'member_changed' : 'member_added',
      actorId: null,
      teamId,
      detail: `${email} (coordinator)`,
    },
  ]);
  await notify(tx, [userId], { type: 'profile' });
  return members;
}

export function createTeam(
  { db, clock }: Store,
  name: string,
  coordinatorId: string
): Promise<Team> {
  return transaction(db, async (tx) => {
    const team = found(await tx.insert(teams).values({ name }).returning(TEAM_COLUMNS));
    await makeCoordinator(tx, team.id, coordinatorId, clock.now());
    return team;
  });
}

export function appoint({ db, clock }: Store, team: Team, account: Account): Promise<Membership[]> {
  return transaction(db, (tx) => makeCoordinator(tx, team.id, account.id, clock.now()));
}

export function listTeams({ db }: Store): Promise<Team[]> {
  return db.select(TEAM_COLUMNS).from(teams).orderBy(teams.name);
}

export async function requireTeam(store: Store, id: string): Promise<Team> {
  const team = (await listTeams(store)).find((each) => each.id === id.trim().toLowerCase());
  if (!team) throw new OperatorError(`No team has the id ${id}. See list-teams.`);
  return team;
}
