import { dropDatabase, ensureDatabase } from '@duovink/dev/postgres';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

export async function throwawayDatabase() {
  const name = `duovink_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  const pool = new pg.Pool({ connectionString: url, max: 2 }).on('error', () => {});
  return {
    url,
    sql: async (text, ...values) => (await pool.query(text, values)).rows,
    drop: () => pool.end().then(() => dropDatabase(name)),
  };
}
