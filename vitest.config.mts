import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    // Each file starts its own servers, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
  },
});
