import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/schema';
import { instant } from '../database/columns';

/** A signed-in device that allows notifications. A trigger announces each deletion. */
export const registrations = pgTable(
  'registrations',
  {
    id: uuid().primaryKey().defaultRandom(),
    pushToken: text().notNull().unique('registrations_push_token_unique'),
    sessionId: uuid()
      .notNull()
      .unique('registrations_session_unique')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    deviceId: text().notNull(),
  },
  (table) => [
    index('registrations_by_user').on(table.userId),
    index('registrations_by_device').on(table.deviceId),
  ]
);

/** One heartbeat per server process vouches for all of its connections. */
export const replicas = pgTable('replicas', {
  id: uuid().primaryKey(),
  seenAt: instant().notNull(),
});

export const connections = pgTable(
  'connections',
  {
    id: uuid().primaryKey(),
    registrationId: uuid()
      .notNull()
      .references(() => registrations.id, { onDelete: 'cascade' }),
    replicaId: uuid()
      .notNull()
      .references(() => replicas.id, { onDelete: 'cascade' }),
    heardAt: instant().notNull(),
  },
  (table) => [index('connections_by_registration').on(table.registrationId)]
);
