import { lineSchema, validate } from '@duovink/core';
import { program } from 'commander';
import { createInterface } from 'node:readline';
import { createUser, requireAccount } from './accounts/administration';
import type { Store } from './context';
import { databaseClock } from './database/clock';
import { openPool } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createLog } from './log';
import { exitWithOneLine } from './operator-error';
import { readStoreSettings } from './settings';
import { createTeam } from './teams/service';

/** Runs a command against the database, and prints its result as JSON. */
async function withStore(work: (store: Store) => Promise<unknown>): Promise<void> {
  const settings = readStoreSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);
  const store = {
    settings,
    db: openPool(settings.DATABASE_URL, createLog('error', process.stderr)),
    clock: databaseClock(),
  };
  await store.clock.follow?.(store.db);
  console.log(JSON.stringify(await work(store), null, process.stdout.isTTY ? 2 : 0));
  await store.db.$client.end();
}

/** On a terminal, readline without an output shows nothing of what is typed. */
async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) console.error('Password:');
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

program.name('npm run admin --');

program
  .command('create-user')
  .description('make an account; reads its password from standard input')
  .requiredOption('--email <address>')
  .requiredOption('--name <name>')
  .option('--language <nl|en>', "of the app and of mail; by default that of the person's phone")
  .action(async (options) => {
    const password = await readPassword();
    await withStore((store) => createUser(store, { ...options, password }));
  });

program
  .command('create-team')
  .description('make a team with its first coordinator')
  .requiredOption('--name <name>')
  .requiredOption('--coordinator <address>')
  .action(({ name, coordinator }) =>
    withStore(async (store) =>
      createTeam(store, validate(lineSchema(), name), (await requireAccount(store, coordinator)).id)
    )
  );

program.parseAsync().catch(exitWithOneLine);
