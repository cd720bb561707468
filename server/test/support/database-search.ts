import { sql } from 'drizzle-orm';
import type { TestApp } from './test-app.js';

/** Returns the tables, in every schema, in which any column of any row contains one of `texts`. */
export async function findTablesContaining(app: TestApp, texts: string[]) {
  const { rows: tables } = await app.database.execute<{ name: string }>(sql`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name
    FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
    ORDER BY name
  `);
  const patterns = sql.param(texts.map((text) => `%${text}%`));
  const tableNames = [];
  for (const { name } of tables) {
    const { rows } = await app.database.execute(
      sql`SELECT FROM ${sql.raw(name)} AS record WHERE record::text LIKE ANY(${patterns})`,
    );
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
