import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,scripts,test}/**/*.spec.ts'],
    exclude: ['test/faults/**'],
    globalSetup: 'test/support/global-setup.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    restoreMocks: true,
  },
});
