import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/**/*.spec.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file starts four server processes, which open up to 26 database connections.
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000, interval: 100 } },
  },
});
