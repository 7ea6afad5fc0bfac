import { toIso, type Roster } from '@duovink/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { perConnection, type Db } from '../database/database';
import { found } from '../database/errors';
import { LIVE_CONNECTIONS } from '../push/repository';
import { teams } from './schema';

const epochMs = (column: string): SQL => sql.raw(`(date_part('epoch', ${column}) * 1000)::bigint`);

/**
 * A team's roster as one column, so that it comes along with the request that needs it.
 * It takes the placeholder `now`, and includes every shift that an open request may rest on.
 */
export function rosterOf(teamId: SQL): SQL<Roster> {
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  return sql`json_build_object(
    'timeoutSec', (select per_recipient_timeout_sec from teams as team where team.id = ${teamId}),
    'people', array(
      select json_build_object(
        'userId', users.id, 'displayName', users.display_name, 'phone', users.phone, 'role', member.role,
        'availableSince', case when availability = 'available' then ${epochMs('availability_updated_at')} end,
        'shifts', coalesce(backup.spans, '[]'),
        'devices', array(
          select (
            select json_build_object('deviceId', device_id, 'connected', count(*) > 0,
              'heardAt', coalesce(${epochMs('max(heard_at)')}, 0))
            from ${LIVE_CONNECTIONS})
          from registrations where registrations.user_id = users.id))
      from (select * from memberships where memberships.team_id = ${teamId}) as member
      full join (
        select user_id,
          json_agg(json_build_object('startsAt', ${epochMs('starts_at')}, 'endsAt', ${epochMs('ends_at')})) as spans
        from shifts
        where shifts.team_id = ${teamId}
          and ends_at > ${now} - interval '5 minutes' and starts_at < ${now} + interval '5 minutes'
        group by user_id) as backup using (user_id)
      cross join lateral (select * from users where id = user_id and not disabled limit 1) as users
      order by member.position, users.id))`;
}

const selectRoster = perConnection((db) =>
  db
    .select({ roster: rosterOf(sql`teams.id`) })
    .from(teams)
    .where(eq(teams.id, sql.placeholder('teamId')))
    .prepare('roster')
);

export async function loadRoster(db: Db, teamId: string, now: number): Promise<Roster> {
  return found(await selectRoster(db).execute({ teamId, now: toIso(now) })).roster;
}
