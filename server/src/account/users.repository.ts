import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type Identity, type UserRow, users } from '../auth/auth.tables.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { getOnlyRow } from '../database/rows.js';
import type { PreferencesUpdate } from './account.schemas.js';

@Injectable()
export class UsersRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findUser(userId: string): Promise<UserRow | undefined> {
    const [row] = await this.database.select().from(users).where(eq(users.id, userId));
    return row;
  }

  /** Returns the identity's row, locked. Its id is `newUserId` only if it was just inserted. */
  async upsertUser(identity: Identity, newUserId: string, transaction: Database): Promise<UserRow> {
    const rows = await transaction
      .insert(users)
      .values({ ...identity, id: newUserId, createdAt: new Date() })
      // DO NOTHING would neither lock nor return the existing row.
      .onConflictDoUpdate({
        target: [users.authProvider, users.providerSubject],
        set: { createdAt: users.createdAt },
      })
      .returning();
    return getOnlyRow(rows);
  }

  async updatePreferences(userId: string, update: PreferencesUpdate): Promise<void> {
    await this.database.update(users).set(update).where(eq(users.id, userId));
  }

  /** Every table that holds a user's data cascades from this row. */
  async deleteUser(userId: string, transaction: Database): Promise<void> {
    await transaction.delete(users).where(eq(users.id, userId));
  }
}
