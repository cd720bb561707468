import { randomBytes } from 'node:crypto';
import { getOnlyRow } from '../../src/database/rows.js';
import { whaleTransfers } from '../../src/whales/whales.tables.js';
import type { TestApp } from './test-app.js';

/** Omitted columns describe 100 BTC, worth $6M, that reached Coinbase just now. */
export async function insertWhaleTransfer(
  app: TestApp,
  overrides: Partial<typeof whaleTransfers.$inferInsert> = {},
) {
  const rows = await app.database
    .insert(whaleTransfers)
    .values({
      chain: 'bitcoin',
      asset: 'BTC',
      coinId: 'bitcoin',
      amount: '100',
      usdValue: '6000000',
      fromLabel: 'unknown',
      toLabel: 'Coinbase',
      txHash: randomBytes(32).toString('hex'),
      ts: new Date(),
      detectedAt: new Date(),
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}
