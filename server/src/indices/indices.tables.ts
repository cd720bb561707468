import { date, integer, pgTable } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';

/** One reading per UTC day. A stored reading is never revised. */
export const fearGreedReadings = pgTable('fear_greed_readings', {
  date: date().primaryKey(),
  value: integer().notNull(),
  computedAt: timestamptz().notNull(),
});
