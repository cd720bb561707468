import { Injectable } from '@nestjs/common';
import { eq, inArray, lte } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { matchUnlockedRows } from '../database/unlocked-rows.js';
import { pushTokens } from '../notifications/notifications.tables.js';
import type { Principal } from './access.decorators.js';
import { sessions, users } from './auth.tables.js';

@Injectable()
export class SessionsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async insertSession(
    userId: string,
    tokenHash: string,
    now: Date,
    database: Database = this.database,
  ): Promise<void> {
    await database.insert(sessions).values({ userId, tokenHash, createdAt: now, lastUsedAt: now });
  }

  async findSession(tokenHash: string): Promise<(Principal & { lastUsedAt: Date }) | undefined> {
    const [session] = await this.database
      .select({
        userId: users.id,
        sessionId: sessions.id,
        isPremium: users.isPremium,
        lastUsedAt: sessions.lastUsedAt,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, tokenHash));
    return session;
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deletePushTokensIdleSince(time: Date): Promise<void> {
    const idleSessionIds = this.database
      .select({ id: sessions.id })
      .from(sessions)
      .where(lte(sessions.lastUsedAt, time));
    await this.database
      .delete(pushTokens)
      .where(matchUnlockedRows(pushTokens, inArray(pushTokens.sessionId, idleSessionIds)));
  }

  async updateLastUsedAt(sessionId: string, lastUsedAt: Date): Promise<void> {
    await this.database.update(sessions).set({ lastUsedAt }).where(eq(sessions.id, sessionId));
  }
}
