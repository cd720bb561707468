import { boolean, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { FIAT_CURRENCIES } from '../fiat-rates/currencies.js';

export const authProviderEnum = pgEnum('auth_provider', ['google', 'apple']);
export const themeEnum = pgEnum('theme', ['dark', 'light']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authProvider: authProviderEnum().notNull(),
    providerSubject: text().notNull(),
    displayCurrency: text({ enum: FIAT_CURRENCIES }).notNull().default('USD'),
    theme: themeEnum().notNull().default('dark'),
    notifyStories: boolean().notNull().default(false),
    notifyAlerts: boolean().notNull().default(true),
    /** Mirrors the user's entitlement. */
    isPremium: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  (table) => [unique('users_identity_unique').on(table.authProvider, table.providerSubject)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: timestamptz().notNull(),
    lastUsedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const appleTokens = pgTable('apple_tokens', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The client that the token was issued to, and the only one that may revoke it. */
  clientId: text().notNull(),
  /** The refresh token as a compact JWE. */
  encryptedToken: text().notNull(),
});

export type UserRow = typeof users.$inferSelect;
export type AuthProvider = UserRow['authProvider'];
export type Identity = Pick<UserRow, 'authProvider' | 'providerSubject'>;
export type AppleTokenRow = typeof appleTokens.$inferSelect;
