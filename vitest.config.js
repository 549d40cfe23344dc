import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/src/**/*.test.ts', 'test/server/*.test.ts', 'scripts/**/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    // Each test has its own server and database, so files can share the loaded modules.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 240_000,
  },
});
