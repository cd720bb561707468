import { pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';

export const sourceStatuses = pgTable('source_statuses', {
  name: text().primaryKey(),
  lastSuccessAt: timestamptz(),
  /** The cause of the latest attempt's failure; null when that attempt succeeded. */
  error: text(),
});

export type SourceStatusRow = typeof sourceStatuses.$inferSelect;
