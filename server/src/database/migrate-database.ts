import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';

/** Relative to the server's root, which is the working directory of every npm script. */
const MIGRATIONS_DIRECTORY = 'migrations';

/** Applies our migrations and the job queue's. Safe to call from several processes at once. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
  } finally {
    await client.end();
  }
}
