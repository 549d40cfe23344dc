import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/src/**/*.test.ts', 'test/server/*.test.ts', 'scripts/**/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    testTimeout: 120_000,
    hookTimeout: 240_000,
  },
});
