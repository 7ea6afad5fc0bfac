import type {
  Particulars,
  Progress,
  RecordFailure,
  RecordSync,
  RejectReason,
  RequestState,
  Status,
} from '@duovink/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** SQL for a request that is open, or approved and not yet recorded as given or not given. */
export const MAY_STILL_BE_GIVEN =
  "(resolved_at is null or (status = 'approved' and administration is null))";

/**
 * One row holds a whole request, so that a command locks, reads and writes just one.
 * It has no foreign keys, since it keeps its own copies. A trigger guards final outcomes.
 */
export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    /** Orders requests of the same millisecond. */
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    teamId: uuid().notNull(),
    clientId: uuid().notNull(),
    prescriptionId: uuid().notNull(),
    courseId: uuid().notNull(),
    /** The sum of the client's and the prescription's versions, which only ever rise. */
    basis: integer().notNull(),
    requesterId: uuid().notNull(),
    checkerId: uuid(),
    idempotencyKey: text(),
    bodyHash: text(),
    status: text().$type<Status>().notNull(),
    escalated: boolean().notNull(),
    createdAt: instant().notNull(),
    deadlineAt: instant().notNull(),
    resolvedAt: instant(),
    dueAt: instant(),
    /** When it was given, or else approved. Null if it was not, or was recorded as not given. */
    dosedAt: instant(),
    involved: uuid().array().notNull(),
    rejectReason: text().$type<RejectReason>(),
    recordSync: text().$type<RecordSync>(),
    administration: jsonb().$type<RequestState['administration']>(),
    administrationSync: text().$type<RecordSync>(),
    recordFailure: text().$type<RecordFailure>(),
    revision: integer().notNull(),
    // json, not jsonb: they are read whole on every poll, and json needs no conversion.
    particulars: json().$type<Particulars>().notNull(),
    progress: json().$type<Progress>().notNull(),
  },
  (table) => [
    check('checker_is_not_requester', sql`checker_id <> requester_id`),
    check(
      'decided_by_a_checker_in_time',
      sql`status not in ('approved', 'rejected') or (checker_id is not null and (resolved_at < deadline_at) is true)`
    ),
    check(
      'open_requests_have_a_timer',
      sql`(status in ('pending', 'offered', 'accepted')) = (due_at is not null)`
    ),
    uniqueIndex('requests_by_key')
      .on(table.requesterId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index('requests_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('requests_open_by_person')
      .using('gin', table.involved)
      .with({ fastupdate: false })
      .where(sql`resolved_at is null`),
    index('requests_open_by_course')
      .on(table.courseId)
      .where(sql`resolved_at is null`),
    index('requests_dosed')
      .on(table.courseId, table.dosedAt, table.seq)
      .where(sql`dosed_at is not null`),
    index('requests_rejected')
      .on(table.courseId, table.resolvedAt)
      .where(sql`status = 'rejected'`),
    index('requests_unrecorded')
      .on(table.requesterId)
      .where(sql`status = 'approved' and administration is null`),
    index('requests_failed')
      .on(table.teamId)
      .where(sql`record_failure is not null`),
    index('requests_by_requester').on(table.requesterId, table.createdAt, table.seq),
    index('requests_by_checker')
      .on(table.checkerId, table.createdAt, table.seq)
      .where(sql`checker_id is not null`),
    // The columns after `seq` let the overview use an index-only scan.
    index('requests_by_team').on(
      table.teamId,
      table.createdAt,
      table.seq,
      table.status,
      table.escalated,
      table.checkerId,
      table.rejectReason,
      table.resolvedAt
    ),
  ]
);
