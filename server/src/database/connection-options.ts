import type pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEPALIVE_DELAY_MS = 10_000;

const SESSION_SETTINGS = [
  'timezone=UTC',
  // JIT compilation takes longer than any of our queries runs.
  'jit=off',
  // PostgreSQL releases the locks of a host that vanished only when its TCP keepalive fails.
  'tcp_keepalives_idle=5',
  'tcp_keepalives_interval=2',
  'tcp_keepalives_count=3',
];

export function buildConnectionOptions(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
}
