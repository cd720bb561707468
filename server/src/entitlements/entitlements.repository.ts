import { Injectable } from '@nestjs/common';
import { and, desc, eq, lte, ne, type SQL } from 'drizzle-orm';
import { users } from '../auth/auth.tables.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { acquireTransactionLock } from '../database/transaction-lock.js';
import { type EntitlementRow, entitlements } from './entitlements.tables.js';

@Injectable()
export class EntitlementsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the user's entitlement whose access ends last. */
  async findLatestEntitlement(
    userId: string,
    database: Database,
  ): Promise<EntitlementRow | undefined> {
    const [row] = await database
      .select()
      .from(entitlements)
      .where(eq(entitlements.userId, userId))
      .orderBy(desc(entitlements.accessEndsAt))
      .limit(1);
    return row;
  }

  /**
   * Serialises the receipts of one subscription and returns its row. The lock is advisory because
   * the row may not exist yet, and because a row lock must not precede the lock on its user.
   */
  async lockSubscription(
    subscriptionId: string,
    transaction: Database,
  ): Promise<EntitlementRow | undefined> {
    await acquireTransactionLock(transaction, `subscription:${subscriptionId}`);
    const [row] = await transaction
      .select()
      .from(entitlements)
      .where(eq(entitlements.subscriptionId, subscriptionId));
    return row;
  }

  async upsertEntitlement(row: EntitlementRow, transaction: Database): Promise<void> {
    await transaction
      .insert(entitlements)
      .values(row)
      .onConflictDoUpdate({ target: entitlements.subscriptionId, set: row });
  }

  async listLapsedUserIds(now: Date): Promise<string[]> {
    const rows = await this.database
      .selectDistinct({ userId: entitlements.userId })
      .from(entitlements)
      .where(matchLapsed(now));
    return rows.map((row) => row.userId);
  }

  async deactivateLapsedEntitlements(
    userId: string,
    now: Date,
    transaction: Database,
  ): Promise<void> {
    await transaction
      .update(entitlements)
      .set({ isActive: false })
      .where(and(eq(entitlements.userId, userId), matchLapsed(now)));
  }

  /** Returns whether `users.is_premium` changed. */
  async updatePremiumFlag(
    userId: string,
    isPremium: boolean,
    transaction: Database,
  ): Promise<boolean> {
    const { rowCount } = await transaction
      .update(users)
      .set({ isPremium })
      .where(and(eq(users.id, userId), ne(users.isPremium, isPremium)));
    return rowCount === 1;
  }
}

function matchLapsed(now: Date): SQL | undefined {
  return and(eq(entitlements.isActive, true), lte(entitlements.accessEndsAt, now));
}
