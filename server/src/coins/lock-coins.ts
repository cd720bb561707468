import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';

/** Serialises the transactions that update many coins, whose row locks would otherwise deadlock. */
export async function lockCoins(transaction: Database): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended('coins', 0))`);
}
