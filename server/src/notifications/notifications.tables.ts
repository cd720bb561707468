import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sessions, users } from '../auth/auth.tables.js';
import { timestamptz } from '../database/columns.js';

export const pushPlatformEnum = pgEnum('push_platform', ['ios', 'android']);

/** The app's Android notification channels. Each is also delivered from its own queue. */
export const pushChannelEnum = pgEnum('push_channel', ['alerts', 'stories']);

export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique('push_tokens_token_unique'),
  platform: pushPlatformEnum().notNull(),
});

/** Undelivered pushes. Each goes to the token that its session has at the time of delivery. */
export const pushOutbox = pgTable(
  'push_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    channel: pushChannelEnum().notNull(),
    title: text().notNull(),
    message: text().notNull(),
    /** The deep-link path that the push opens in the app. */
    path: text().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.channel, table.nextAttemptAt)],
);

/** Which stories each user was recently notified of, by a story push or by an alert. */
export const storyPushes = pgTable(
  'story_pushes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    storyId: uuid().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.storyId] })],
);

/** Recent stories whose fan-out is complete. */
export const announcedStories = pgTable('announced_stories', {
  storyId: uuid().primaryKey(),
  createdAt: timestamptz().notNull(),
});

export type PushTokenRow = typeof pushTokens.$inferSelect;
export type PushOutboxRow = typeof pushOutbox.$inferSelect;
export type PushChannel = PushOutboxRow['channel'];
export type PushContent = Pick<PushOutboxRow, 'title' | 'message' | 'path'>;
