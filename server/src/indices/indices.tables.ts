import { date, integer, numeric, pgTable } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';

/** One reading per UTC day. A stored reading is never revised. */
export const fearGreedReadings = pgTable('fear_greed_readings', {
  date: date().primaryKey(),
  value: integer().notNull(),
  momentum: integer().notNull(),
  volatility: integer().notNull(),
  /** Null when the day before had too few stories. */
  sentiment: integer(),
  computedAt: timestamptz().notNull(),
});

/** One reading per UTC day. A stored reading is never revised. */
export const cycleIndexReadings = pgTable('cycle_index_readings', {
  date: date().primaryKey(),
  value: integer().notNull(),
  ratioTo200DayAverage: numeric('ratio_to_200_day_average').notNull(),
  ratioTo4YearAverage: numeric('ratio_to_4_year_average').notNull(),
});

export type FearGreedRow = typeof fearGreedReadings.$inferSelect;
export type CycleIndexRow = typeof cycleIndexReadings.$inferSelect;
