import { RECIPIENT_TIMEOUT_SEC, type Availability, type Role } from '@duovink/core';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/schema';
import { instant } from '../database/columns';

export const teams = pgTable('teams', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  perRecipientTimeoutSec: integer().notNull().default(RECIPIENT_TIMEOUT_SEC.usual),
});

export const memberships = pgTable(
  'memberships',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text().$type<Role>().notNull(),
    position: integer().notNull(),
    availability: text().$type<Availability>().notNull().default('busy'),
    availabilityUpdatedAt: instant().notNull(),
    availabilityLapsed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index('memberships_by_user').on(table.userId),
  ]
);

export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [
    index('shifts_by_team').on(table.teamId, table.endsAt),
    index('shifts_by_user').on(table.userId, table.endsAt),
  ]
);
