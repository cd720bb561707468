import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { inject } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  runAdminQuery,
} from '../../dev/database.js';
import type { Database } from '../../src/database/database.js';

/** `dropConnections` spares the connections that have this application name. */
export const OBSERVER_APPLICATION_NAME = 'test-observer';

export class TestDatabase {
  readonly url;

  constructor(private readonly name: string) {
    this.url = getDatabaseUrl(name);
  }

  drop() {
    return dropDatabase(this.name);
  }

  async dropConnections() {
    await runAdminQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend' AND application_name <> $2`,
      [this.name, OBSERVER_APPLICATION_NAME],
    );
  }

  /** Drops this database's connections and refuses new ones until `endOutage`. */
  async startOutage() {
    await runAdminQuery(`ALTER DATABASE ${this.name} ALLOW_CONNECTIONS false`);
    await this.dropConnections();
  }

  async endOutage() {
    await runAdminQuery(`ALTER DATABASE ${this.name} ALLOW_CONNECTIONS true`);
  }
}

export async function createTestDatabase() {
  const templateName = inject('templateDatabaseName');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(name, templateName);
  return new TestDatabase(name);
}

/** DELETE is much faster than TRUNCATE on small tables. Only `coins` has references that restrict. */
export async function deleteAllRows(database: Database) {
  const { rows } = await database.execute<{ name: string }>(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename = 'coins'`,
  );
  const tableNames = [...rows.map(({ name }) => name), 'graphile_worker._private_jobs'];
  await database.execute(tableNames.map((name) => `DELETE FROM ${name}`).join(';'));
}
