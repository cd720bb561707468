import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/auth.tables.js';
import { timestamptz } from '../database/columns.js';

/** The newest receipt of each subscription. A user is premium while any of their rows is active. */
export const entitlements = pgTable(
  'entitlements',
  {
    subscriptionId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    productId: text().notNull(),
    issuedAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
    willRenew: boolean().notNull(),
    /** `expiresAt` plus any grace period. */
    accessEndsAt: timestamptz().notNull(),
    /** Cleared by the expiry job once `accessEndsAt` has passed. */
    isActive: boolean().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index()
      .on(table.accessEndsAt)
      .where(sql`is_active`),
  ],
);

export type EntitlementRow = typeof entitlements.$inferSelect;
