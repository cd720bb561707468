import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { sessions } from '../auth/auth.tables.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { matchUnlockedRows } from '../database/unlocked-rows.js';
import { type PushTokenRow, pushTokens } from './notifications.tables.js';

@Injectable()
export class PushTokensRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Prevents the session's deletion until `transaction` ends. Returns whether it exists. */
  async lockSession(sessionId: string, transaction: Database): Promise<boolean> {
    const rows = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('key share');
    return rows.length === 1;
  }

  async saveToken(row: PushTokenRow, transaction: Database): Promise<void> {
    await transaction.delete(pushTokens).where(eq(pushTokens.token, row.token));
    await transaction
      .insert(pushTokens)
      .values(row)
      .onConflictDoUpdate({ target: pushTokens.sessionId, set: row });
  }

  async deleteTokens(tokens: string[]): Promise<void> {
    await this.database
      .delete(pushTokens)
      .where(matchUnlockedRows(pushTokens, inArray(pushTokens.token, tokens)));
  }
}
