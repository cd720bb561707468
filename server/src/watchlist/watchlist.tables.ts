import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/auth.tables.js';
import { coins } from '../coins/coins.tables.js';
import { timestamptz } from '../database/columns.js';
import { FIAT_CURRENCIES } from '../fiat-rates/currencies.js';

export const QUOTE_CURRENCIES = [...FIAT_CURRENCIES, 'BTC', 'ETH'] as const;

export const watchItems = pgTable(
  'watch_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    coinId: text()
      .notNull()
      .references(() => coins.id),
    quoteCurrency: text({ enum: QUOTE_CURRENCIES }).notNull(),
    addedAt: timestamptz().notNull(),
  },
  (table) => [
    unique('watch_items_pair_unique').on(table.userId, table.coinId, table.quoteCurrency),
    index().on(table.coinId),
  ],
);

export type WatchItemRow = typeof watchItems.$inferSelect;
