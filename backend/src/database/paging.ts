import { toIso, type List } from '@duovink/core';
import { sql, type AnyColumn, type SQL } from 'drizzle-orm';

export interface Paging {
  cursor?: string;
  limit: number;
}

/** Rows that come after the cursor in a list that runs from new to old. */
export function olderThan(
  cursor: string | undefined,
  time: AnyColumn,
  serial: AnyColumn
): SQL | undefined {
  if (!cursor) return undefined;
  const [instant, number] = cursor.split('_');
  return sql`(${time}, ${serial}) < (${toIso(Number(instant))}, ${number})`;
}

/** Takes one row more than the limit, which tells whether there is a next page. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => [time: string, serial: number]
): List<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (!last || rows.length <= limit) return { items, nextCursor: null };
  const [time, serial] = positionOf(last);
  return { items, nextCursor: `${Date.parse(time)}_${serial}` };
}
