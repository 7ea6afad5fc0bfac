import { test as base } from 'vitest';
import { startFaultyCareRecord } from './care-record';
import { setUpWard } from './story';
import { startSystem } from './system';

export const test = base.extend({
  options: {},
  record: [
    async ({}, provide) => {
      const record = await startFaultyCareRecord();
      await provide(record);
      await record.stop();
    },
    { scope: 'file' },
  ],
  system: async ({ record, options }, provide) => {
    const system = await startSystem(record, options);
    await provide(system);
    await system.stop();
  },
  ward: async ({ system }, provide) => provide(await setUpWard(system)),
});
