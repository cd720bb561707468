import { customType, integer, numeric, pgTable, real, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';

/** A row is never deleted, because holdings, watch items, alerts and stories refer to it. */
export const coins = pgTable('coins', {
  id: text().primaryKey(),
  /** Upper case, and not unique. */
  symbol: text().notNull(),
  name: text().notNull(),
  /** Null for a coin outside the catalog's top ranks. */
  rank: integer(),
  priceUsd: numeric(),
  change24hPct: numeric('change_24h_pct'),
  high24h: numeric('high_24h'),
  low24h: numeric('low_24h'),
  volume24hUsd: numeric('volume_24h_usd'),
  marketCapUsd: numeric(),
  /** When `priceUsd` was last known to be current. */
  updatedAt: timestamptz().notNull(),
  /** Hourly USD prices over the last 24 hours, oldest first. */
  sparkline: real().array().notNull().default([]),
  imageUrl: text(),
});

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const coinLogos = pgTable('coin_logos', {
  coinId: text()
    .primaryKey()
    .references(() => coins.id),
  /** The `imageUrl` that `bytes` was downloaded from. */
  sourceUrl: text().notNull(),
  contentType: text().notNull(),
  bytes: bytea().notNull(),
});

export type CoinRow = typeof coins.$inferSelect;
export type CoinLogoRow = typeof coinLogos.$inferSelect;
