import { sql } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/schema';
import { bytes, instant } from '../database/columns';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** More than one when an expired request was sent again. */
    requestIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull(),
    jpeg: bytes().notNull(),
  },
  (table) => [
    index('photos_unsent')
      .on(table.ownerId)
      .where(sql`request_ids = '{}'`),
  ]
);
