import { sql } from 'drizzle-orm';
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
import { users } from '../auth/auth.tables.js';
import { coins } from '../coins/coins.tables.js';
import { timestamptz } from '../database/columns.js';

export const alertTypeEnum = pgEnum('alert_type', [
  'price_level',
  'pct_move',
  'coin_sentiment',
  'fear_greed',
  'whale',
  'breaking_news',
]);
export const alertOperatorEnum = pgEnum('alert_operator', ['above', 'below', 'crosses']);
export const alertRepeatEnum = pgEnum('alert_repeat', ['once', 'recurring']);
export const alertStateEnum = pgEnum('alert_state', [
  'active',
  'triggered',
  'paused',
  'disabled_downgrade',
]);
export const alertDirectionEnum = pgEnum('alert_direction', ['up', 'down']);

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: alertTypeEnum().notNull(),
    coinId: text().references(() => coins.id),
    operator: alertOperatorEnum(),
    threshold: numeric(),
    windowHours: integer(),
    repeat: alertRepeatEnum().notNull(),
    state: alertStateEnum().notNull().default('active'),
    /** For `crosses`: whether the last reading exceeded `threshold`. Null until there is one. */
    wasAbove: boolean(),
    /** The last creation, edit, resumption or end of a cooldown. Nothing earlier fires the alert. */
    armedAt: timestamptz().notNull(),
    /** Cleared by the first evaluation after it has passed. */
    cooldownEndsAt: timestamptz(),
    lastFiredAt: timestamptz(),
    lastFiredValue: numeric(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.coinId),
    // A firing removes its alert from this index, so a range scan meets only alerts that are due.
    index('alerts_armed_index')
      .on(
        table.type,
        table.coinId,
        table.windowHours,
        table.operator,
        table.wasAbove,
        table.threshold,
      )
      .where(sql`state = 'active' AND cooldown_ends_at IS NULL`),
    index('alerts_cooldown_index')
      .on(table.type, table.cooldownEndsAt)
      .where(sql`state = 'active' AND cooldown_ends_at IS NOT NULL`),
  ],
);

/** A snapshot: it outlives the alert, story and transfer whose ids it holds. */
export const alertEvents = pgTable(
  'alert_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    alertId: uuid().notNull(),
    type: alertTypeEnum().notNull(),
    coinId: text(),
    coinSymbol: text(),
    operator: alertOperatorEnum(),
    threshold: numeric(),
    windowHours: integer(),
    direction: alertDirectionEnum(),
    valueAtFire: numeric(),
    storyId: uuid(),
    whaleTransferId: uuid(),
    message: text().notNull(),
    firedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId, table.firedAt, table.id)],
);

/**
 * The last evaluated value of each price, sentiment mean and index. A `crosses` alert takes its
 * side from here when its cooldown ends, so crossings during the cooldown write nothing to it.
 */
export const evaluatedReadings = pgTable(
  'evaluated_readings',
  {
    type: alertTypeEnum().notNull(),
    /** Empty for the Fear & Greed Index. */
    coinId: text().notNull(),
    value: numeric().notNull(),
    changedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.coinId] })],
);

export type AlertRow = typeof alerts.$inferSelect;
export type AlertEventRow = typeof alertEvents.$inferSelect;
export type AlertType = AlertRow['type'];
