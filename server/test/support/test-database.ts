import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import type { Database } from '../../src/database/database.js';

export async function createTestDatabase() {
  const templateName = inject('templateDatabaseName');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfMissing(name, templateName);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** DELETE is much faster than TRUNCATE on small tables. Only `coins` has references that restrict. */
export async function deleteAllRows(database: Database) {
  const { rows } = await database.execute<{ name: string }>(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename = 'coins'`,
  );
  const tableNames = [...rows.map(({ name }) => name), 'graphile_worker._private_jobs'];
  await database.execute(tableNames.map((name) => `DELETE FROM ${name}`).join(';'));
}
