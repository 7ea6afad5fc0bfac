import { startMailServer } from '@duovink/dev/mail-server';
import { expect } from '@playwright/test';
import { test as base } from '../support/browser-test';
import { throwawayDatabase } from '../support/database';
import { runBuilt, startProcess } from '../support/production';
import {
  acceptAndApprove,
  chooseFile,
  fill,
  prepare,
  radio,
  sees,
  signInAs,
  tab,
  tap,
} from '../support/screens';
import { rowsOf } from '../support/spreadsheet';
import { CLIENT, emailOf, PASSWORD } from '../support/story';

const AS_DUTCH_EXCEL_SAVES_IT = Buffer.from(
  'Toedienlijst;;;;;;;\r\nCliëntnummer;Initialen;Geboortedatum;Medicijn;Dosis;Eenheid;Toedieningsweg;Risicovol\r\n100231;A.J.;15-6-1938;Insuline aspart;8,5;IE;subcutaan;ja\r\n',
  'latin1'
);

const test = base.extend({
  installation: async ({ record }, provide) => {
    const [database, mail] = [await throwawayDatabase(), await startMailServer()];
    record.heal();
    await record.addPatient(CLIENT);
    const settings = {
      DATABASE_URL: database.url,
      CARE_RECORD_URL: record.fhirUrl,
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'duovink@zorg.example',
      TZ: 'America/Curacao',
    };
    const server = await startProcess(settings);
    const inbox = async () => (await fetch(`${mail.inboxUrl}/api/email`)).json();
    await provide({
      url: server.url,
      admin: (...args) => runBuilt('admin', settings, args, `${PASSWORD}\n`),
      async codeFor(subject) {
        const find = async () =>
          (await inbox()).find((message) => message.subject === subject)?.text;
        await expect.poll(find).toBeTruthy();
        return /\d{8}/.exec(await find())[0];
      },
    });
    expect(await server.stop()).toBe(0);
    await Promise.all([mail.stop(), database.drop()]);
  },
});

async function exported(page) {
  const download = page.waitForEvent('download');
  await tap(page, 'Export to Excel');
  return rowsOf(await (await download).path());
}

test('from an empty database to an inspection, on the production build', async ({
  installation: { url, admin, codeFor },
  visit,
}) => {
  test.slow();
  await admin('create-user', '--email', emailOf('Karin'), '--name', 'Karin');
  await admin('create-team', '--name', 'De Merel', '--coordinator', emailOf('Karin'));
  const karin = await visit(url);
  await signInAs(karin, 'Karin');
  await tab(karin, 'Team').click();
  await fill(karin, { 'E-mail': emailOf('Bram') });
  await tap(karin, 'Add member');

  const bram = await visit(url);
  await tap(bram, 'I have a code');
  await fill(bram, {
    'E-mail': ' Bram@Zorg.example',
    Code: await codeFor('Your invitation to Duovink'),
    'Your full name': 'Bram Smit',
    'New password': PASSWORD,
  });
  await tap(bram, 'Save and sign in');
  await radio(bram, 'Available').click();

  await radio(karin, 'Manage').click();
  await tap(karin, /^Import/);
  await chooseFile(karin, AS_DUTCH_EXCEL_SAVES_IT);
  await tap(karin, 'Import these changes');
  await sees(karin, 'Imported');
  await tap(karin, 'Back');
  await tab(karin, 'Home').click();
  await sees(karin, '1 colleague is reachable');
  await prepare(karin, '8,5');
  await fill(karin, { Note: '=1+1' });
  await tap(karin, 'Send');
  await acceptAndApprove(bram);
  await sees(karin, 'Stored');
  await tap(karin, 'Given', 'Done');

  await tab(karin, 'Team').click();
  await tap(karin, /^Overview/);
  await sees(karin, '100%');
  await tap(karin, 'Back', /^Team history/);
  expect(await exported(karin)).toMatchObject([
    {
      Status: 'Approved',
      'Birth date': new Date('1938-06-15'),
      Dose: 8.5,
      Note: '=1+1',
      Checker: 'Bram Smit',
      'Checker invited by': 'Karin (karin@zorg.example)',
      Given: 'yes',
    },
  ]);
  await tap(karin, 'Back', /^Clients/, /A\.J\. · 15 June 1938/, 'Access log');
  await sees(karin, 'Approved a dose');
  expect((await exported(karin)).map(({ Who, What }) => `${Who}: ${What}`)).toEqual(
    expect.arrayContaining([
      'Karin: Added client',
      'Bram Smit: Viewed a request',
      'Bram Smit: Approved a dose',
      'Karin: Exported history',
    ])
  );

  const otherPhone = await visit(url);
  await fill(otherPhone, { 'E-mail': emailOf('Bram') });
  await tap(otherPhone, 'Forgot password', 'Send code');
  await fill(otherPhone, {
    Code: await codeFor('A new password for Duovink'),
    'New password': 'another long password',
  });
  await tap(otherPhone, 'Save and sign in');
  await sees(otherPhone, 'Bram Smit');
  await sees(bram, 'Your sign-in has ended. Sign in again.');
});
