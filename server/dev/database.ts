import pg from 'pg';
import { describeError } from '../src/logging/describe-error.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/candlewire';
const CONNECTION_TIMEOUT_MS = 5000;

/** Returns `DATABASE_URL`, or the URL of the database `name` on the same server. */
export function getDatabaseUrl(name?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (name !== undefined) {
    url.pathname = name;
  }
  return url.href;
}

export async function createDatabaseIfMissing(
  name: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    const template = pg.escapeIdentifier(templateName);
    await runAdminQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${template} ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

export async function runAdminQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    const { host } = new URL(connectionString);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${describeError(error)}). Start it, or set DATABASE_URL in server/.env.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
