import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/candlewire';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

function getTestDatabaseUrl(): string {
  if (existsSync('server/.env')) {
    process.loadEnvFile('server/.env');
  }
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = 'candlewire_e2e';
  return url.href;
}

const testServers: PlaywrightTestConfig['webServer'] = [
  {
    cwd: 'server',
    command: 'npm run build:tools && node build/dev/main.js --reset --sample-data',
    url: `${API_URL}/health/ready`,
    env: { DATABASE_URL: getTestDatabaseUrl(), HOST: '127.0.0.1', PORT: String(API_PORT) },
    timeout: 180_000,
  },
  {
    cwd: 'dev',
    command: `expo export --platform web && sirv dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
    url: APP_URL,
    env: {
      EXPO_PUBLIC_DEV_API_PORT: String(API_PORT),
      PORT: String(APP_PORT),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/wait-for-sample-data.ts',
  workers: 2,
  projects: [
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    // The flows share one market, whose prices they pin.
    { name: 'flows', testIgnore: 'accessibility.spec.ts', workers: 1 },
    { name: 'benchmark', testMatch: 'launch.bench.ts', timeout: 600_000 },
  ],
  timeout: 60_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: process.env.E2E_API_PORT ? [] : testServers,
});
