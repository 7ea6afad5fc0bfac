import { rootCause } from '@duovink/backend/database/errors';
import { OperatorError } from '@duovink/backend/operator-error';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDER = '/var/run/postgresql';

/** As psql would connect: Linux packages let a local user in through the socket, without a password. */
function localServer(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${user}@localhost/postgres${existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : ''}`;
}

const serverUrl = process.env.DATABASE_URL || localServer();

async function onServer(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Makes the database if it is not there, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await onServer(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
  ).catch((error: unknown) => {
    const { code, message } = rootCause(error);
    if (code === '42P04') return;
    throw new OperatorError(
      `Cannot make a database (${message}). Start PostgreSQL, and set DATABASE_URL to postgres://user:password@localhost/postgres for a user who may create databases.`
    );
  });
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

/** Not WITH (FORCE), which an ordinary user may not use while autovacuum is at work. */
export async function dropDatabase(name: string): Promise<void> {
  await onServer(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = ${pg.escapeLiteral(name)} and usename = current_user`);
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
