import {
  addDays,
  instantOf,
  toIso,
  type AuditEntry,
  type HistoryFilter,
  type List,
  type Overview,
  type Period,
} from '@duovink/core';
import { and, desc, eq, gte, isNotNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { auditLog } from '../audit/schema';
import { users } from '../auth/schema';
import { clients } from '../clients/schema';
import type { Store } from '../context';
import type { Db } from '../database/database';
import { found } from '../database/errors';
import { olderThan, toPage, type Paging } from '../database/paging';
import { requests } from '../requests/schema';

export function teamRequests(
  { settings }: Store,
  teamId: string,
  { from, to, clientId, userId, status }: HistoryFilter
): SQL | undefined {
  const startOf = (date: string): string =>
    toIso(instantOf({ date, time: '00:00' }, settings.TIME_ZONE));
  return and(
    eq(requests.teamId, teamId),
    from ? gte(requests.createdAt, startOf(from)) : undefined,
    to ? lt(requests.createdAt, startOf(addDays(to, 1))) : undefined,
    clientId ? eq(requests.clientId, clientId) : undefined,
    userId ? or(eq(requests.requesterId, userId), eq(requests.checkerId, userId)) : undefined,
    status && eq(requests.status, status)
  );
}

export async function loadOverview(
  store: Store,
  teamId: string,
  period: Period
): Promise<Overview> {
  const median = sql`round(percentile_cont(0.5) within group (order by seconds))`;
  const { rows } = await store.db.execute<Overview>(sql`
    with sent as (
      select status, escalated, checker_id, reject_reason, created_at,
        case when status in ('approved', 'rejected') then date_part('epoch', resolved_at - created_at) end as seconds
      from requests where ${teamRequests(store, teamId, period)}
    ), checked as (select * from sent where seconds is not null)
    select count(*)::int as total, count(seconds)::int as checked, ${median} as "medianSeconds",
      count(*) filter (where status = 'expired')::int as expired,
      count(*) filter (where escalated)::int as escalated,
      (select coalesce(json_agg(days order by date), '[]') from (
        select (created_at at time zone ${store.settings.TIME_ZONE})::date as date,
          count(*) as checked, ${median} as "medianSeconds"
        from checked group by 1) as days) as days,
      (select coalesce(json_agg(reasons order by count desc), '[]') from (
        select reject_reason as reason, count(*)
        from checked where reject_reason is not null group by 1) as reasons) as rejections,
      (select coalesce(json_agg(people order by count desc), '[]') from (
        select checker_id as "userId", count(*),
          (select display_name from users where id = checker_id) as "displayName"
        from checked group by checker_id) as people) as checkers,
      (select count(*)::int from requests
        where team_id = ${teamId} and record_failure is not null) as "failedWrites",
      (select count(*)::int from outbox
        where (select team_id from requests where id = request_id) = ${teamId}) as "pendingWrites"
    from sent`);
  return found(rows);
}

export function listFailedWrites(db: Db, teamId: string): Promise<{ id: string }[]> {
  return db
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.teamId, teamId), isNotNull(requests.recordFailure)));
}

export function listClientsIn(db: Db, condition: SQL | undefined): Promise<{ id: string }[]> {
  return db.selectDistinct({ id: requests.clientId }).from(requests).where(condition);
}

export async function pageOfAccessLog(
  db: Db,
  teamId: string,
  { clientId, cursor, limit }: Paging & { clientId?: string }
): Promise<List<AuditEntry>> {
  const { id, at, action, requestId, detail } = auditLog;
  const rows = await db
    .select({
      id,
      at,
      action,
      requestId,
      detail,
      actor: { displayName: users.displayName, email: users.email },
      client: {
        id: clients.id,
        initials: clients.initials,
        birthDate: clients.birthDate,
        recordId: clients.recordId,
      },
    })
    .from(auditLog)
    .leftJoin(users, eq(users.id, auditLog.actorId))
    .leftJoin(clients, eq(clients.id, auditLog.clientId))
    .where(
      and(
        eq(auditLog.teamId, teamId),
        clientId ? eq(auditLog.clientId, clientId) : undefined,
        olderThan(cursor, at, id)
      )
    )
    .orderBy(desc(at), desc(id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.at, row.id]);
}

/** Everyone who ever asked or checked in this team, also if they have left it. */
export function listHistoryPeople(
  db: Db,
  teamId: string
): Promise<{ id: string; displayName: string }[]> {
  return db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(
      sql`id = any(array(select distinct unnest(involved) from requests where team_id = ${teamId}))`
    )
    .orderBy(users.displayName);
}
