import type { Recent } from '@duovink/core';
import { sql, type SQL } from 'drizzle-orm';

/** What other requests did with a prescription, as one column. Each part is one index probe. */
export function recentOf(courseId: SQL, ownId: SQL = sql`null`): SQL<Recent> {
  const others = sql`requests as other where other.course_id = ${courseId} and other.id is distinct from ${ownId}`;
  const iso = (column: string): SQL =>
    sql.raw(`to_char(other.${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
  const requesterName = sql`'requesterName', other.particulars #> '{requester,displayName}'`;
  const checkerName = sql`'checkerName', other.progress #> '{checker,displayName}'`;
  return sql`json_build_object(
    'lastDose', (
      select json_build_object('requestId', other.id, 'at', ${iso('dosed_at')},
        'given', other.administration is not null, 'dose', other.particulars -> 'dose',
        'unit', other.particulars -> 'unit', ${requesterName}, ${checkerName})
      from (select * from ${others} and other.dosed_at is not null
        order by other.dosed_at desc, other.seq desc limit 1) as other),
    'lastRejection', (
      select json_build_object('at', ${iso('resolved_at')}, 'reason', other.reject_reason,
        'text', other.progress #> '{verdict,text}', ${checkerName})
      from (select * from ${others} and other.status = 'rejected'
        order by other.resolved_at desc limit 1) as other),
    'otherOpen', (
      select json_build_object('at', ${iso('created_at')}, ${requesterName})
      from ${others} and other.resolved_at is null limit 1))`;
}
