import { sql } from 'drizzle-orm';
import type { Database } from './database.js';

/** Waits for the advisory lock `name` and holds it until `transaction` ends. */
export async function acquireTransactionLock(transaction: Database, name: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
