import type { Client, Route } from '@duovink/core';
import {
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { teams } from '../teams/schema';

export const clients = pgTable(
  'clients',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id),
    initials: text().notNull(),
    birthDate: date({ mode: 'string' }).notNull(),
    recordId: text().notNull(),
    searchKey: text().notNull(),
    archived: boolean().notNull().default(false),
    recordCheck: text().$type<Client['recordCheck']>().notNull().default('unchecked'),
    version: integer().notNull().default(1),
  },
  (table) => [unique('clients_record_id_unique').on(table.teamId, table.recordId)]
);

export const prescriptions = pgTable(
  'prescriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    clientId: uuid()
      .notNull()
      .references(() => clients.id),
    /** Shared with the prescription that this one replaced, so that its last dose still counts. */
    courseId: uuid().notNull().defaultRandom(),
    medicineName: text().notNull(),
    barcode: text(),
    dose: numeric({ mode: 'number' }).notNull(),
    maxDose: numeric({ mode: 'number' }),
    unit: text().notNull(),
    route: text().$type<Route>().notNull(),
    highRisk: boolean().notNull(),
    instruction: text(),
    times: text().array().notNull().default([]),
    minIntervalHours: numeric({ mode: 'number' }),
    endsOn: date({ mode: 'string' }),
    active: boolean().notNull().default(true),
    version: integer().notNull().default(1),
    editedBy: uuid(),
    editedAt: instant().notNull(),
  },
  (table) => [index('prescriptions_by_client').on(table.clientId)]
);
