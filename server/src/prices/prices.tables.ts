import { numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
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
