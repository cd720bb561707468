import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { type AppleTokenRow, appleTokens } from '../auth.tables.js';

@Injectable()
export class AppleTokensRepository {
  async upsertToken(row: AppleTokenRow, transaction: Database): Promise<void> {
    await transaction
      .insert(appleTokens)
      .values(row)
      .onConflictDoUpdate({ target: appleTokens.userId, set: row });
  }

  async findToken(userId: string, transaction: Database): Promise<AppleTokenRow | undefined> {
    const [row] = await transaction
      .select()
      .from(appleTokens)
      .where(eq(appleTokens.userId, userId));
    return row;
  }
}
