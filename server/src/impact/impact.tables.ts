import { sql } from 'drizzle-orm';
import {
  index,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { coins } from '../coins/coins.tables.js';
import { timestamptz } from '../database/columns.js';
import { impactMagnitudeEnum, stories } from '../stories/stories.tables.js';

export const MAX_RATIONALE_LENGTH = 280;

export const impactDirectionEnum = pgEnum('impact_direction', ['up', 'down', 'flat']);

const storyCoinColumns = {
  storyId: uuid()
    .notNull()
    .references(() => stories.id, { onDelete: 'cascade' }),
  coinId: text()
    .notNull()
    .references(() => coins.id),
};

/** After the insert, only the observed changes are written, each once. */
export const impactPredictions = pgTable(
  'impact_predictions',
  {
    ...storyCoinColumns,
    /** The story's time when the prediction was made: inputs end and observed changes start here. */
    publishedAt: timestamptz().notNull(),
    direction: impactDirectionEnum().notNull(),
    magnitude: impactMagnitudeEnum().notNull(),
    confidence: numeric().notNull(),
    rationale: varchar({ length: MAX_RATIONALE_LENGTH }).notNull(),
    createdAt: timestamptz().notNull(),
    observedChange1hPct: numeric('observed_change_1h_pct'),
    observedChange24hPct: numeric('observed_change_24h_pct'),
  },
  (table) => [
    primaryKey({ columns: [table.storyId, table.coinId] }),
    index().on(table.publishedAt),
    index('impact_predictions_unobserved_index')
      .on(table.publishedAt)
      .where(sql`${table.observedChange1hPct} IS NULL OR ${table.observedChange24hPct} IS NULL`),
  ],
);

/** The latest failed attempt at a prediction. It has no effect once the prediction exists. */
export const impactFailures = pgTable(
  'impact_failures',
  {
    ...storyCoinColumns,
    cause: text({ enum: ['missing_history', 'predictor_error'] }).notNull(),
    firstFailedAt: timestamptz().notNull(),
    retryAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storyId, table.coinId] })],
);

export type ImpactDirection = (typeof impactDirectionEnum.enumValues)[number];
export type ImpactPredictionRow = typeof impactPredictions.$inferSelect;
export type NewImpactPrediction = typeof impactPredictions.$inferInsert;
export type ImpactFailureRow = typeof impactFailures.$inferSelect;
