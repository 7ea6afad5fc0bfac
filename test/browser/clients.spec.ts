import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { button, field, fill, radio, sees, tab, tap } from '../support/screens';

test.beforeEach(async ({ karin }) => {
  await tab(karin, 'Team').click();
  await radio(karin, 'Manage').click();
  await tap(karin, /^Clients/);
});

test('a coordinator adds a client and a prescription, stops it, and archives the client', async ({
  ward,
  record,
  karin,
}) => {
  await record.addPatient({ recordId: '200', birthDate: '1941-11-02' });
  await tap(karin, 'Add client');
  await fill(karin, { Initials: 'É.K.', 'Birth date': '11-2-1941', 'Record id': '200' });
  await tap(karin, 'Save');
  await sees(karin, 'The care record has another birth date for this id');
  await fill(karin, { 'Birth date': '2-11-1941' });
  await tap(karin, 'Save', 'Add prescription');

  await fill(karin, {
    Medicine: 'Morfine',
    Dose: '2,5',
    'Highest dose': '2',
    'Times of day': '20.00, 8:00',
  });
  for (const choice of ['mg', 'Subcutaneous']) await radio(karin, choice).click();
  await tap(karin, 'Save');
  await sees(karin, 'The highest dose must be above the dose');
  await fill(karin, { 'Highest dose': '5' });
  await tap(
    karin,
    'Save',
    /Morfine 2\.5 to 5 mg Subcutaneous · 08:00 · 20:00/,
    'Stop prescription',
    'Stop'
  );
  await sees(karin, 'Stopped');

  await tap(karin, 'Archive client', 'Archive', 'Back');
  await field(karin, 'Search client').fill('ek');
  await sees(karin, 'No clients found');
  await radio(karin, 'Archived').click();
  await expect(button(karin, /É\.K\./)).toBeVisible();
  expect((await ward.anna.call('listClients', ward.team)).items).toHaveLength(1);
});

test("saving a form that was open does not undo a colleague's change of dose", async ({
  ward,
  karin,
}) => {
  await tap(karin, /A\.J\./, /Insuline aspart/);
  await fill(karin, { Instruction: 'Before the meal' });
  await ward.karin.call('changePrescription', { id: ward.prescription.id, body: { dose: 6 } });
  await tap(karin, 'Save');
  await expect(button(karin, /6 units.*Before the meal/)).toBeVisible();
});
