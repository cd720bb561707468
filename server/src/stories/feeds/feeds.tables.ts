import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from '../../database/columns.js';

export const feedStates = pgTable('feed_states', {
  /** The SHA-256 of the feed's URL, which may hold a credential. */
  id: text().primaryKey(),
  etag: text(),
  lastModified: text(),
  ttlMinutes: integer().notNull().default(0),
  /** Consecutive failures. */
  failureCount: integer().notNull(),
  lastSuccessAt: timestamptz(),
  nextPollAt: timestamptz().notNull(),
});

export type FeedStateRow = typeof feedStates.$inferSelect;
