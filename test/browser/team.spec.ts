import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { button, fill, radio, sees, send, tab, tap } from '../support/screens';

const shownOrder = (page) =>
  page
    .getByRole('button', { name: /^Drag / })
    .evaluateAll((handles) => handles.map((handle) => handle.ariaLabel.slice(5)));
const storedOrder = async ({ karin, team }) =>
  (await karin.call('listMembers', team)).items.map(({ displayName }) => displayName);

test('the list is reordered by touch, by mouse and by buttons', async ({ ward, karin }) => {
  await tab(karin, 'Team').click();
  const centreOf = async (name) => {
    const { x, y, width, height } = await button(karin, `Drag ${name}`).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  async function drag(name, onto, pointer) {
    const [from, to] = [await centreOf(name), await centreOf(onto)];
    await pointer.down(from);
    for (let step = 0; step <= 10; step++) {
      await karin.waitForTimeout(step === 0 ? 300 : 50);
      await pointer.move({ x: from.x, y: from.y + ((to.y - from.y) * step) / 10 });
    }
    await karin.waitForTimeout(300);
    await pointer.up();
  }
  const devtools = await karin.context().newCDPSession(karin);
  const touch = (type) => (point) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  const moveMouse = ({ x, y }) => karin.mouse.move(x, y);

  await drag('Cleo', 'Anna', {
    down: touch('touchStart'),
    move: touch('touchMove'),
    up: touch('touchEnd'),
  });
  await expect.poll(() => storedOrder(ward)).toEqual(['Karin', 'Cleo', 'Anna', 'Bram']);
  await drag('Karin', 'Bram', {
    down: (point) => moveMouse(point).then(() => karin.mouse.down()),
    move: moveMouse,
    up: () => karin.mouse.up(),
  });
  await expect.poll(() => storedOrder(ward)).toEqual(['Cleo', 'Anna', 'Bram', 'Karin']);
  await tap(karin, /^Bram/, 'Move up', 'Close');
  await expect.poll(() => storedOrder(ward)).toEqual(['Cleo', 'Bram', 'Anna', 'Karin']);
  expect(await shownOrder(karin)).toEqual(await storedOrder(ward));
});

test('a coordinator sets the timeout, appoints and removes, and the member sees it at once', async ({
  ward,
  karin,
  bram,
}) => {
  await expect(tab(bram, 'Team')).toBeHidden();
  await tab(karin, 'Team').click();
  await tap(karin, 'Shorter', 'Shorter');
  await sees(karin, '30 seconds');
  await tap(karin, /^Bram/, 'Make coordinator');
  await tab(bram, 'Team').click();
  await tap(karin, 'Remove from team', 'Remove from team');
  await sees(bram, 'No team or shift yet');
  expect(await storedOrder(ward)).toEqual(['Karin', 'Anna', 'Cleo']);
});

test('the roster marks its gaps, and a backup who cannot be reached or phoned', async ({
  ward,
  karin,
}) => {
  await tab(karin, 'Team').click();
  await radio(karin, 'Backup').click();
  await sees(karin, 'today 08:00 – Mon 8 Mar 08:00');
  await tap(karin, 'Fill this gap');
  await fill(karin, { 'E-mail': ward.olga.email });
  await tap(karin, 'Save');
  for (const words of ['today 16:00 – Mon 8 Mar 08:00', 'Not reachable', 'No phone number'])
    await sees(karin, words);

  await tap(karin, 'Add shift');
  await fill(karin, {
    'E-mail': ward.cleo.email,
    'Start, date': '2027-10-30',
    'Start, time': '23:00',
  });
  await tap(karin, 'Save');
  await sees(karin, 'The end must come after the start');
  await fill(karin, { 'End, date': '2027-10-31', 'End, time': '07:00' });
  await tap(karin, 'Save', 'Remove the shift of Olga', 'Remove shift');
  await sees(karin, 'today 08:00 – Mon 8 Mar 08:00');
  expect((await ward.karin.call('listShifts', ward.team)).items).toMatchObject([
    { startsAt: '2027-10-30T21:00:00.000Z', endsAt: '2027-10-31T06:00:00.000Z' },
  ]);
});

test('a phone number from Settings can be called from Waiting and from the expired Result', async ({
  system,
  karin,
  anna,
}) => {
  await tap(karin, 'Settings', /Phone number/);
  await fill(karin, { 'Phone number': '06 - 0000 0001' });
  await tap(karin, 'Save');
  await sees(karin, '0600000001');
  await send(anna);
  await sees(anna, 'Coordinator · 0600000001');
  await system.advance(180);
  await sees(anna, 'No check done — do not administer');
  await expect(button(anna, /Call Karin/)).toBeVisible();
});
