import type { Language } from '@duovink/core';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  /** Null until someone chooses one. */
  language: text().$type<Language>(),
  phone: text(),
  /** Null while the person is only invited. */
  passwordHash: text(),
  /** Name and address of the coordinator who first brought them in. */
  invitedBy: text(),
  disabled: boolean().notNull().default(false),
  codeHash: text(),
  codeExpiresAt: instant(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    deviceId: text().notNull(),
    usedAt: instant().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)]
);

export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
