import { test as base } from 'vitest';
import { provideCareRecord } from './care-record';
import { setUpWard } from './story';
import { startSystem } from './system';

export const test = base.extend({
  options: {},
  record: [provideCareRecord, { scope: 'file' }],
  system: async ({ record, options }, provide) => {
    const system = await startSystem(record, options);
    await provide(system);
    await system.stop();
  },
  ward: async ({ system }, provide) => provide(await setUpWard(system)),
});
