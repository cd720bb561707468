import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { addHours } from 'date-fns/addHours';
import { lockUsers } from '../auth/lock-user.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { PREMIUM_CHANGED, type PremiumChangedEvent } from './entitlements.events.js';
import { EntitlementsRepository } from './entitlements.repository.js';
import type { Entitlement } from './entitlements.schemas.js';
import type { EntitlementRow } from './entitlements.tables.js';
import { type Receipt, ReceiptVerifier } from './receipt-verifier.js';

/** A renewal reaches the server only when the app opens, so a renewing plan outlasts its expiry. */
const GRACE_PERIOD_HOURS = 7 * 24;
const EXPIRY_INTERVAL_MS = 2000;

@Injectable()
export class EntitlementsService implements OnModuleInit {
  private readonly logger = new Logger(EntitlementsService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: EntitlementsRepository,
    private readonly receipts: ReceiptVerifier,
    private readonly events: EventEmitter2,
    private readonly jobs: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: 'expire-entitlements',
      intervalMs: EXPIRY_INTERVAL_MS,
      run: (signal) => this.expireEntitlements(signal),
    });
  }

  async getEntitlement(userId: string, database: Database): Promise<Entitlement | null> {
    const row = await this.repository.findLatestEntitlement(userId, database);
    return row ? toEntitlement(row) : null;
  }

  /**
   * Assigns the receipt's subscription to the user, taking it from any other user. A receipt that
   * is older than the stored one changes nothing.
   */
  async applyReceipt(userId: string, signedReceipt: string): Promise<void> {
    const receipt = await this.receipts.verifyReceipt(signedReceipt);
    await this.database.transaction(async (transaction) => {
      const storedRow = await this.repository.lockSubscription(receipt.subscriptionId, transaction);
      if (storedRow && storedRow.issuedAt > receipt.issuedAt) {
        return;
      }
      const affectedUserIds = storedRow ? [userId, storedRow.userId] : [userId];
      const affectedUsers = await lockUsers(transaction, affectedUserIds);
      await this.repository.upsertEntitlement(toRow(userId, receipt), transaction);
      for (const user of affectedUsers) {
        await this.syncPremiumFlag(user.id, transaction);
      }
    });
  }

  private async expireEntitlements(signal: AbortSignal): Promise<void> {
    const now = new Date();
    for (const userId of await this.repository.listLapsedUserIds(now)) {
      signal.throwIfAborted();
      await this.expireUserEntitlements(userId, now).catch((error: unknown) =>
        this.logger.error({ message: 'Entitlement expiry failed', error }),
      );
    }
  }

  private expireUserEntitlements(userId: string, now: Date): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      await this.repository.deactivateLapsedEntitlements(userId, now, transaction);
      await this.syncPremiumFlag(userId, transaction);
    });
  }

  /** The caller holds the lock on the user's row. */
  private async syncPremiumFlag(userId: string, transaction: Database): Promise<void> {
    const row = await this.repository.findLatestEntitlement(userId, transaction);
    const isPremium = row?.isActive ?? false;
    const hasChanged = await this.repository.updatePremiumFlag(userId, isPremium, transaction);
    if (hasChanged) {
      const event: PremiumChangedEvent = { userId, isPremium, transaction };
      await this.events.emitAsync(PREMIUM_CHANGED, event);
    }
  }
}

function toRow(userId: string, receipt: Receipt): EntitlementRow {
  const accessEndsAt = addHours(receipt.expiresAt, receipt.willRenew ? GRACE_PERIOD_HOURS : 0);
  return { ...receipt, userId, accessEndsAt, isActive: accessEndsAt > new Date() };
}

function toEntitlement(row: EntitlementRow): Entitlement {
  return {
    userId: row.userId,
    premium: row.isActive,
    productId: row.productId,
    expiresAt: row.expiresAt.toISOString(),
    willRenew: row.willRenew,
    source: 'store',
  };
}
