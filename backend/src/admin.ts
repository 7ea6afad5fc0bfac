import { lineSchema, SECOND, validate } from '@duovink/core';
import { program } from 'commander';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import * as accounts from './accounts/administration';
import type { Store } from './context';
import { migrateDatabase } from './database/migrate';
import { importFile } from './import/service';
import { exitWithOneLine, OperatorError } from './operator-error';
import { fhirCareRecord } from './record/fhir-client';
import { readSettings, readStoreSettings } from './settings';
import * as teams from './teams/administration';
import { withStore } from './wiring';

function print(result: unknown): void {
  console.log(JSON.stringify(result, null, process.stdout.isTTY ? 2 : 0));
}

async function run(work: (store: Store) => Promise<unknown>): Promise<void> {
  const settings = readStoreSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);
  print(await withStore(settings, work));
}

/** On a terminal, readline without an output shows nothing of what is typed. */
async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) console.error('Password:');
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

const command = (name: string, description: string): typeof program =>
  program.command(name).description(description);
const aboutUser = (name: string, description: string): typeof program =>
  command(name, description).requiredOption('--email <address>');

program.name('npm run admin --');

aboutUser('create-user', 'make an account; reads its password from standard input')
  .requiredOption('--name <name>')
  .option('--language <nl|en>', "of the app and of mail; by default that of the person's phone")
  .action(async (options) => {
    const password = await readPassword();
    await run((store) => accounts.createUser(store, { ...options, password }));
  });

command('list-users', 'list every account').action(() => run(accounts.listUsers));
aboutUser('disable-user', 'end all sign-ins of an account, and refuse new ones').action(
  ({ email }) => run((store) => accounts.setDisabled(store, email, true))
);
aboutUser('enable-user', 'undo disable-user').action(({ email }) =>
  run((store) => accounts.setDisabled(store, email, false))
);
aboutUser('issue-code', 'print an invitation or reset code for someone without mail').action(
  ({ email }) => run((store) => accounts.issueCodeByHand(store, email))
);

command('create-team', 'make a team with its first coordinator')
  .requiredOption('--name <name>')
  .requiredOption('--coordinator <address>')
  .action(({ name, coordinator }) =>
    run(async (store) =>
      teams.createTeam(
        store,
        validate(lineSchema(), name),
        (await accounts.requireAccount(store, coordinator)).id
      )
    )
  );

command('list-teams', 'list every team').action(() => run(teams.listTeams));
aboutUser('appoint', 'make someone a coordinator, for a team whose own have left')
  .requiredOption('--team <id>')
  .action(({ email, team }) =>
    run(async (store) =>
      teams.appoint(
        store,
        await teams.requireTeam(store, team),
        await accounts.requireAccount(store, email)
      )
    )
  );

command('import', 'import clients and prescriptions from CSV or xlsx')
  .requiredOption('--team <id>')
  .option('--dry-run', 'only show what would change', false)
  .argument('<file>')
  .action((path, { team, dryRun }) =>
    run(async (store) => {
      // npm runs a script in the project's root, not where the operator typed the path.
      const file = await readFile(resolve(process.env.INIT_CWD ?? '', path));
      const careRecord = fhirCareRecord(readSettings(process.env));
      const report = await importFile(
        { ...store, careRecord },
        { teamId: (await teams.requireTeam(store, team)).id, actorId: null, file, dryRun }
      );
      for (const { row, column, value, message } of report.problems) {
        console.error(
          `${[path, row && `row ${row}`, column && `column ${column}`, value && JSON.stringify(value)].filter(Boolean).join(', ')}: ${message}`
        );
        process.exitCode = 1;
      }
      return report;
    })
  );

command('test-record', 'test the connection to the care record, without writing').action(
  async () => {
    await fhirCareRecord(readSettings(process.env))
      .probe(AbortSignal.timeout(10 * SECOND))
      .catch(({ message }: Error) => {
        throw new OperatorError(
          `The care record failed the test: ${message}. Check the CARE_RECORD_ settings.`
        );
      });
    print({ careRecord: 'ok' });
  }
);

program.parseAsync().catch(exitWithOneLine);
