import { index, numeric, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';

export const chainEnum = pgEnum('chain', ['bitcoin', 'ethereum']);
export const whaleAssetEnum = pgEnum('whale_asset', [
  'BTC',
  'ETH',
  'USDT',
  'USDC',
  'DAI',
  'WBTC',
  'WETH',
]);

export const whaleTransfers = pgTable(
  'whale_transfers',
  {
    id: uuid().primaryKey().defaultRandom(),
    chain: chainEnum().notNull(),
    asset: whaleAssetEnum().notNull(),
    /** The coin that prices the asset and that whale alerts match. */
    coinId: text().notNull(),
    amount: numeric().notNull(),
    usdValue: numeric().notNull(),
    /** An exchange's name, `mint`, `burn` or `unknown`. */
    fromLabel: text().notNull(),
    toLabel: text().notNull(),
    txHash: text().notNull(),
    /** The time of the block. */
    ts: timestamptz().notNull(),
    /** When the scanner stored the transfer. */
    detectedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.ts, table.id)],
);

export type WhaleTransferRow = typeof whaleTransfers.$inferSelect;
