import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { describeError } from '../logging/describe-error.js';
import { buildConnectionOptions } from './connection-options.js';

/** Relative to the server's root, which is the working directory of every npm script. */
const MIGRATION_CONFIG = { migrationsFolder: 'migrations' };
const JOURNAL_TABLE = 'drizzle.__drizzle_migrations';

/** Applies our migrations and the job queue's. Safe to call from several processes at once. */
export function migrateDatabase(connectionString: string): Promise<void> {
  return runWithClient(connectionString, async (client) => {
    await client.query(`SELECT pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle({ client }), MIGRATION_CONFIG);
    await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
  });
}

/** Accepts a database that is ahead of this build, as it is during a rolling upgrade. */
export async function assertDatabaseMigrated(connectionString: string): Promise<void> {
  const appliedCount = await runWithClient(connectionString, countAppliedMigrations);
  if (appliedCount < readMigrationFiles(MIGRATION_CONFIG).length) {
    throw new Error('The database has pending migrations. Run "npm run db:migrate" first.');
  }
}

async function countAppliedMigrations(client: pg.Client): Promise<number> {
  const tables = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [JOURNAL_TABLE]);
  if (tables.rowCount === 0) {
    return 0;
  }
  const migrations = await client.query(`SELECT FROM ${JOURNAL_TABLE}`);
  return migrations.rows.length;
}

async function runWithClient<Result>(
  connectionString: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(buildConnectionOptions(connectionString));
  await client.connect().catch((error: unknown) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${describeError(error)}`);
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
