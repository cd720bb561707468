import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Database } from '../../src/database/database.js';

/** Commits the transaction of `acquireLocks` only once `operation` waits for one of its locks. */
export async function runWhileLocked<Result>(
  database: Database,
  acquireLocks: (transaction: Database) => Promise<unknown>,
  operation: () => Promise<Result>,
) {
  const { pendingResult } = await database.transaction(async (transaction) => {
    await acquireLocks(transaction);
    const started = { pendingResult: operation() };
    await expect.poll(() => countBlockedQueries(database)).toBe(1);
    return started;
  });
  return pendingResult;
}

async function countBlockedQueries(database: Database) {
  const { rowCount } = await database.execute(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `);
  return rowCount;
}
