import type { List, Status } from '@duovink/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database/database';
import { olderThan, toPage, type Paging } from '../database/paging';
import { STORED_COLUMNS, type StoredRequest } from './repository';
import { requests } from './schema';

const NEWEST_FIRST = [desc(requests.createdAt), desc(requests.seq)];

/** A page of the requests that meet any one of the conditions. Each walks its own index. */
export async function pageOfRequests(
  db: Db,
  alternatives: (SQL | undefined)[],
  { cursor, limit }: Paging
): Promise<List<StoredRequest>> {
  const older = olderThan(cursor, requests.createdAt, requests.seq);
  const candidates = alternatives.map((condition) =>
    db
      .select({ id: requests.id })
      .from(requests)
      .where(and(condition, older))
      .orderBy(...NEWEST_FIRST)
      .limit(limit + 1)
  );
  const rows = await db
    .select({ ...STORED_COLUMNS, seq: requests.seq })
    .from(requests)
    .where(sql`requests.id = any(array(${sql.join(candidates, sql` union all `)}))`)
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  return toPage(rows, limit, ({ request, seq }) => [request.createdAt, seq]);
}

export function pageOfOwnHistory(
  db: Db,
  userId: string,
  { status, ...paging }: Paging & { status?: Status }
): Promise<List<StoredRequest>> {
  const asRequesterOrChecker = [requests.requesterId, requests.checkerId].map((person) =>
    and(eq(person, userId), status && eq(requests.status, status))
  );
  return pageOfRequests(db, asRequesterOrChecker, paging);
}
