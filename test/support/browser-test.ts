import { WEB_FOLDER } from '@duovink/backend/paths';
import { test as base, expect } from '@playwright/test';
import { fakeCamera } from './camera';
import { provideCareRecord } from './care-record';
import { chromiumOptions } from './chromium';
import { sees, signInAs } from './screens';
import { setUpWard } from './story';
import { startSystem } from './system';

export const test = base.extend({
  record: [provideCareRecord, { scope: 'worker' }],
  camera: [
    async ({}, provide) => {
      const camera = fakeCamera();
      await camera.show('(01)08712345678906');
      await provide(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ camera }, provide) => provide(chromiumOptions(...camera.flags)),
    { scope: 'worker' },
  ],

  system: async ({ record }, provide) => {
    const system = await startSystem(record, { webFolder: WEB_FOLDER });
    await provide(system);
    await system.stop();
  },
  ward: async ({ system }, provide) => provide(await setUpWard(system)),

  /** A browser of one's own. Any test fails if its page throws, or contacts another origin. */
  visit: async ({ browser }, provide) => {
    const [contexts, complaints] = [[], []];
    await provide(async (url, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on(
        'request',
        (request) =>
          /^(data|blob):/.test(request.url()) ||
          request.url().startsWith(new URL(url).origin) ||
          complaints.push(request.url())
      );
      context.on('weberror', (error) => complaints.push(error.error().message));
      context.on(
        'console',
        (message) =>
          /Content Security Policy/.test(message.text()) && complaints.push(message.text())
      );
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },

  /** Someone's phone: signed in and reachable, on the replicas in turn. */
  phoneOf: async ({ system, visit }, provide) => {
    let opened = 0;
    await provide(async (person, { available, ...options } = {}) => {
      if (available) await person.call('setAvailability', { body: { availability: 'available' } });
      const page = await visit(system.urls[opened++ % 2], options);
      await signInAs(page, person.name);
      await sees(page, 'This device is reachable');
      return page;
    });
  },
  anna: async ({ ward, phoneOf }, provide) => provide(await phoneOf(ward.anna)),
  bram: async ({ ward, phoneOf }, provide) =>
    provide(await phoneOf(ward.bram, { available: true })),
  cleo: async ({ ward, phoneOf }, provide) =>
    provide(await phoneOf(ward.cleo, { available: true })),
  karin: async ({ ward, phoneOf }, provide) => provide(await phoneOf(ward.karin)),
});

export const latestRequest = async ({ anna }) => (await anna.call('listHistory')).items[0];
