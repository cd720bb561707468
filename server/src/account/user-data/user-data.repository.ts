import { Injectable } from '@nestjs/common';
import { type Column, eq, type SQL, sql } from 'drizzle-orm';
import { alertEvents, alerts } from '../../alerts/alerts.tables.js';
import { sessions } from '../../auth/auth.tables.js';
import { type Database, InjectDatabase } from '../../database/database.js';
import { entitlements } from '../../entitlements/entitlements.tables.js';
import { holdings } from '../../holdings/holdings.tables.js';
import { pushOutbox, pushTokens, storyPushes } from '../../notifications/notifications.tables.js';
import { watchItems } from '../../watchlist/watchlist.tables.js';
import type { DataExport, DataSummary } from './user-data.schemas.js';

@Injectable()
export class UserDataRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async countRows(userId: string): Promise<DataSummary> {
    return {
      watchItemCount: await this.database.$count(watchItems, eq(watchItems.userId, userId)),
      holdingCount: await this.database.$count(holdings, eq(holdings.userId, userId)),
      alertCount: await this.database.$count(alerts, eq(alerts.userId, userId)),
      alertEventCount: await this.database.$count(alertEvents, eq(alertEvents.userId, userId)),
    };
  }

  listSessions(userId: string): Promise<DataExport['sessions']> {
    return this.database
      .select({
        createdAt: selectIsoTime(sessions.createdAt),
        lastUsedAt: selectIsoTime(sessions.lastUsedAt),
        pushToken: pushTokens.token,
        platform: pushTokens.platform,
      })
      .from(sessions)
      .leftJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
      .where(eq(sessions.userId, userId))
      .orderBy(sessions.createdAt);
  }

  listSubscriptions(userId: string): Promise<DataExport['subscriptions']> {
    return this.database
      .select({
        subscriptionId: entitlements.subscriptionId,
        productId: entitlements.productId,
        issuedAt: selectIsoTime(entitlements.issuedAt),
        expiresAt: selectIsoTime(entitlements.expiresAt),
        willRenew: entitlements.willRenew,
      })
      .from(entitlements)
      .where(eq(entitlements.userId, userId))
      .orderBy(entitlements.issuedAt);
  }

  listUndeliveredPushes(userId: string): Promise<DataExport['undeliveredPushes']> {
    return this.database
      .select({
        title: pushOutbox.title,
        message: pushOutbox.message,
        createdAt: selectIsoTime(pushOutbox.createdAt),
      })
      .from(pushOutbox)
      .innerJoin(sessions, eq(sessions.id, pushOutbox.sessionId))
      .where(eq(sessions.userId, userId))
      .orderBy(pushOutbox.id);
  }

  listStoryPushes(userId: string): Promise<DataExport['storyPushes']> {
    return this.database
      .select({ storyId: storyPushes.storyId, createdAt: selectIsoTime(storyPushes.createdAt) })
      .from(storyPushes)
      .where(eq(storyPushes.userId, userId))
      .orderBy(storyPushes.createdAt);
  }
}

function selectIsoTime(column: Column): SQL<string> {
  return sql`${column}`.mapWith((time: string) => new Date(time).toISOString());
}
