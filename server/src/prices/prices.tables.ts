import { integer, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { coins } from '../coins/coins.tables.js';
import { timestamptz } from '../database/columns.js';

/** The price at `ts`. Downsampling keeps each 00:00 UTC point: the close of the day before. */
export const pricePoints = pgTable(
  'price_points',
  {
    coinId: text()
      .notNull()
      .references(() => coins.id),
    ts: timestamptz().notNull(),
    priceUsd: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.coinId, table.ts] })],
);

/** The exchange's USDT pairs that are trading. */
export const exchangePairs = pgTable('exchange_pairs', {
  symbol: text().primaryKey(),
  baseAsset: text().notNull(),
  /** Null until the pair's price has agreed with a coin's catalog price. */
  coinId: text()
    .unique('exchange_pairs_coin_unique')
    .references(() => coins.id),
});

/** One row per coin whose history is kept complete. */
export const priceBackfills = pgTable('price_backfills', {
  coinId: text()
    .primaryKey()
    .references(() => coins.id),
  /** Points may be missing from this time on. Null while the history is complete. */
  missingSince: timestamptz(),
  /** Counts the times that points were marked as missing. */
  revision: integer().notNull().default(0),
  /** When a user first asked for the chart while points were missing. */
  viewedAt: timestamptz(),
  failureCount: integer().notNull().default(0),
  retryAt: timestamptz(),
});

export type PriceBackfillRow = typeof priceBackfills.$inferSelect;
