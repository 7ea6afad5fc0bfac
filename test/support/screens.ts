import { expect } from '@playwright/test';
import { emailOf, PASSWORD } from './story';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true }).first();
export const sees = (page, words) => expect(text(page, words)).toBeVisible();

export async function tap(page, ...names) {
  for (const name of names) await button(page, name).click();
}

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function signInAs(page, name, password = PASSWORD) {
  await fill(page, { 'E-mail': name.includes('@') ? name : emailOf(name), Password: password });
  await tap(page, 'Sign in');
}

export async function prepare(page, dose = '8') {
  await tap(page, 'New double check', /A\.J\./, /Insuline aspart/);
  await field(page, 'Prepared dose').fill(dose);
}

export async function send(page, dose) {
  await prepare(page, dose);
  await tap(page, 'Send');
}

export async function tick(page, rights = ['client', 'medicine', 'dose', 'route', 'time']) {
  for (const right of rights) await page.getByRole('checkbox', { name: `Right ${right}` }).click();
}

export async function acceptAndApprove(page) {
  await tap(page, 'Accept');
  await tick(page);
  await tap(page, 'Approve');
}

export async function chooseFile(page, content, label = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (
    await chooser
  ).setFiles({ name: 'toedienlijst.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
