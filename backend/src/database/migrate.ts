import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_FOLDER as migrationsFolder } from '../paths';
import { connectionOptions } from './database';
import { rootCause } from './errors';

export async function migrateDatabase(url: string): Promise<void> {
  const client = new pg.Client(connectionOptions(url));
  try {
    await client.connect().catch((error: unknown) => {
      throw new OperatorError(
        `Cannot use the database (${rootCause(error).message}). Check DATABASE_URL, and that PostgreSQL is running.`
      );
    });
    // Held until this connection ends, so replicas that start together take turns.
    await client.query("select pg_advisory_lock(hashtext('duovink migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
    const { rows } = await client.query('select id from drizzle.__drizzle_migrations');
    if (rows.length > readMigrationFiles({ migrationsFolder }).length) {
      throw new OperatorError(
        'A newer Duovink has upgraded this database. Run that version, or restore a backup.'
      );
    }
  } finally {
    await client.end();
  }
}
