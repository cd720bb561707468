import {
  boolean,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { coins } from '../coins/coins.tables.js';
import { timestamptz } from '../database/columns.js';

export const sentimentLabelEnum = pgEnum('sentiment_label', [
  'bearish',
  'somewhat_bearish',
  'neutral',
  'somewhat_bullish',
  'bullish',
]);

/** In ascending order, which SQL comparisons rely on. */
export const impactMagnitudeEnum = pgEnum('impact_magnitude', ['low', 'medium', 'high']);

export const stories = pgTable(
  'stories',
  {
    id: uuid().primaryKey().defaultRandom(),
    title: text().notNull(),
    summary: text().notNull(),
    sourceName: text().notNull(),
    url: text().notNull(),
    publishedAt: timestamptz().notNull(),
    /** How many publishers carry the story. */
    sourceCount: integer().notNull().default(1),
    sentimentScore: numeric().notNull(),
    sentimentLabel: sentimentLabelEnum().notNull(),
    breaking: boolean().notNull().default(false),
    /** The highest magnitude among the story's impact predictions, copied here for filtering. */
    impactMagnitude: impactMagnitudeEnum(),
  },
  (table) => [index().on(table.publishedAt, table.id)],
);

export const storyCoins = pgTable(
  'story_coins',
  {
    storyId: uuid()
      .notNull()
      .references(() => stories.id, { onDelete: 'cascade' }),
    coinId: text()
      .notNull()
      .references(() => coins.id),
    /** A copy of the story's time, so that one index serves the coin filter in feed order. */
    publishedAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storyId, table.coinId] }),
    index().on(table.coinId, table.publishedAt, table.storyId),
  ],
);

export type StoryRow = typeof stories.$inferSelect;
