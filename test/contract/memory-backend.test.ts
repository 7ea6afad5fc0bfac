import { test } from 'vitest';
import { memorySystem } from '../support/memory-system';
import { setUpWard } from '../support/story';
import { contractSuite } from './suite';

contractSuite(
  test.extend({
    system: ({}, provide) => provide(memorySystem()),
    ward: async ({ system }, provide) => provide(await setUpWard(system)),
  })
);
