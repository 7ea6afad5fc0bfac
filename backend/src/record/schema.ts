import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** Each kind of entry, and the request's field that says how far it is. */
export const SYNC_FIELD = { check: 'recordSync', administration: 'administrationSync' } as const;
type EntryKind = keyof typeof SYNC_FIELD;

/** Record entries that are still to be written. */
export const outbox = pgTable(
  'outbox',
  {
    requestId: uuid().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    failures: integer().notNull().default(0),
    dueAt: instant().notNull(),
    leaseId: uuid(),
    leasedUntil: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.kind] }),
    index('outbox_due').on(table.dueAt),
  ]
);
