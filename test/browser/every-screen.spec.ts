import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../support/browser-test';
import { tour } from '../tour/tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.describe.configure({ timeout: 480_000 });

test('axe finds no WCAG AA violation on any screen', async ({ system, record, camera, visit }) => {
  await tour({ system, record, camera, visit }, 'en', async (page, name) => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_AA)
      .setLegacyMode()
      .analyze();
    expect
      .soft(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        name
      )
      .toEqual([]);
  });
});

function cutOffAtLargeText() {
  document.documentElement.style.fontSize = '200%';
  const shown = [...document.querySelectorAll('[dir=auto], button, input')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]')
  );
  const cutOff = shown.filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (
      left < -1 ||
      right > 321 ||
      (element.tagName !== 'INPUT' && element.scrollWidth > element.clientWidth + 1)
    );
  });
  const squeezed = [...document.querySelectorAll('div[tabindex="0"]')].filter(
    (area) => area.checkVisibility() && area.scrollHeight > 300 && area.clientHeight < 130
  );
  return [...cutOff, ...squeezed].map((element) => element.textContent || element.ariaLabel);
}

test('every screen holds in Dutch, 320 wide, at 200% text', async ({
  system,
  record,
  camera,
  visit,
}) => {
  const look = async (page, name) => {
    expect.soft(await page.evaluate(cutOffAtLargeText), name).toEqual([]);
  };
  await tour({ system, record, camera, visit }, 'nl', look, {
    viewport: { width: 320, height: 640 },
  });
});
