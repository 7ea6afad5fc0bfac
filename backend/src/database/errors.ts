import { Refusal } from '@duovink/core';
import pg from 'pg';

/** Drizzle wraps the driver's error in one whose message lists the query's parameters. */
export function rootCause(error: unknown): Error & { code?: string } {
  if (error instanceof AggregateError) return rootCause(error.errors[0]);
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

export function violates(error: unknown, constraint: string): boolean {
  const cause = rootCause(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraint;
}

/** The database was away, busy or in a deadlock, so the same call may well work next time. */
export function isPassing(error: unknown): boolean {
  const { code = '', message } = rootCause(error);
  return /^(08|25P03|40|53|55|57|E[A-Z]+$)/.test(code) || /connection|timeout/i.test(message);
}

export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
