import type { Database } from '../database/database.js';
import { acquireTransactionLock } from '../database/transaction-lock.js';

/** Serialises the transactions that update many coins, whose row locks would otherwise deadlock. */
export function lockCoins(transaction: Database): Promise<void> {
  return acquireTransactionLock(transaction, 'coins');
}
