import { date, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { FIAT_CURRENCIES } from './currencies.js';

/** The latest rate of each currency other than USD. */
export const fiatRates = pgTable('fiat_rates', {
  currency: text({ enum: FIAT_CURRENCIES }).primaryKey(),
  unitsPerUsd: numeric().notNull(),
  /** The source's publication date. */
  date: date().notNull(),
  /** The rate that applied until `replacedAt`. */
  previousUnitsPerUsd: numeric(),
  replacedAt: timestamptz(),
});

export type FiatRateRow = typeof fiatRates.$inferSelect;
export type PublishedRate = Pick<FiatRateRow, 'currency' | 'unitsPerUsd' | 'date'>;
