import type { AuditAction } from '@duovink/core';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** A trigger refuses every update and delete. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    action: text().$type<AuditAction>().notNull(),
    actorId: uuid(),
    teamId: uuid(),
    clientId: uuid(),
    requestId: uuid(),
    detail: text(),
    /** Equal for repeats of one read, so that only the first is kept. */
    readKey: uuid(),
  },
  (table) => [
    index('audit_by_team').on(table.teamId, table.at, table.id),
    index('audit_by_client')
      .on(table.clientId, table.at, table.id)
      .where(sql`client_id is not null`),
    uniqueIndex('audit_reads')
      .on(table.readKey)
      .where(sql`read_key is not null`),
  ]
);
