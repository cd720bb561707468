import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  customType,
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

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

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
    /** When the story became breaking, if it may be pushed. Set at most once. */
    announceableAt: timestamptz(),
    /** The story was stored while the coin catalog was empty. */
    needsTagging: boolean().notNull().default(false),
    /** The story's `story_coins` rows in display order, copied here for filtering. */
    coinIds: text().array().notNull().default([]),
    /** The names in the story's `story_sources` rows, copied here for filtering. */
    sourceNames: text().array().notNull().default([]),
    /** The result of `buildSearchVector`, which search and rare filters depend on. */
    searchVector: tsvector().notNull().default(''),
  },
  (table) => [
    index().on(table.publishedAt, table.id),
    // GIN indexes arrays but not scalars. Without `fastupdate` a search has no pending list to read.
    index('stories_filter_index')
      .using('gin', table.searchVector, sql`(ARRAY[${table.impactMagnitude}])`)
      .with({ fastupdate: false }),
    index().on(table.announceableAt).where(isNotNull(table.announceableAt)),
    index('stories_needs_tagging_index')
      .on(table.id)
      .where(sql`${table.needsTagging}`),
  ],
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
    /** A copy of the story's time, so that recent rows are read by one range scan. */
    publishedAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storyId, table.coinId] }),
    index().on(table.publishedAt),
  ],
);

export const publishers = pgTable('publishers', {
  /** The host name of the publisher's site, which all of its feeds share. */
  id: text().primaryKey(),
  name: text().notNull(),
});

/** One publisher's report of a story. `composeStory` derives the story from these rows. */
export const storySources = pgTable(
  'story_sources',
  {
    storyId: uuid()
      .notNull()
      .references(() => stories.id, { onDelete: 'cascade' }),
    publisherId: text().notNull(),
    publisherName: text().notNull(),
    guid: text(),
    url: text().notNull(),
    canonicalUrl: text().notNull(),
    title: text().notNull(),
    summary: text().notNull(),
    publishedAt: timestamptz().notNull(),
    /** False for a backfilled or undated item. */
    mayPush: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storyId, table.publisherId] }),
    // A hash index has no limit on the length of a value.
    index().using('hash', table.guid),
    index().using('hash', table.canonicalUrl),
  ],
);

export type PublisherRow = typeof publishers.$inferSelect;
export type NewStoryRow = typeof stories.$inferInsert;
export type StorySourceRow = typeof storySources.$inferSelect;
export type ImpactMagnitude = (typeof impactMagnitudeEnum.enumValues)[number];
export type StoryRow = typeof stories.$inferSelect;
