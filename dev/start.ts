import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { concurrently } from 'concurrently';

if (!existsSync('server/node_modules/.bin/nest')) {
  console.error('The server packages are missing. Run: npm ci --prefix server');
  process.exit(1);
}
if (existsSync('server/.env')) {
  process.loadEnvFile('server/.env');
}
// The server runs under a file watcher, which would keep running after a failed start.
if (spawnSync('tsx server/dev/check-database.ts', { shell: true, stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

const apiPort = process.env.PORT ?? '3000';
const metroPort = process.env.RCT_METRO_PORT ?? '8081';
console.log(`Starting Candlewire. Press Ctrl-C to stop.

  Browser preview  Open http://localhost:${metroPort} in a phone-sized window.
  Phone            Install a development build (docs/development.md), join this computer's
                   network, then scan the QR code or choose this server in the build's launcher.
`);

const { result } = concurrently(
  [
    { command: 'npm run --silent start:dev', cwd: 'server' },
    {
      command: `expo start dev --dev-client --scheme candlewire --port ${metroPort}`,
      env: {
        EXPO_PUBLIC_DEV_API_PORT: apiPort,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
);
result.catch(() => process.exit(1));
