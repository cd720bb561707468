import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** A test file holds up to 22 database connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['{src,dev,scripts,test}/**/*.spec.ts'],
    exclude: ['test/faults/**'],
    globalSetup: 'test/support/global-setup.ts',
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // Each worker imports the application once. A file still gets its own instance and database.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 10 } },
    restoreMocks: true,
  },
});
