import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { createDeletedAccountError } from '../api/api-error.js';
import { AppleTokensService } from '../auth/apple/apple-tokens.service.js';
import type { Identity, UserRow } from '../auth/auth.tables.js';
import { lockUser } from '../auth/lock-user.js';
import { type Database, InjectDatabase } from '../database/database.js';
import type { Entitlement } from '../entitlements/entitlements.schemas.js';
import { EntitlementsService } from '../entitlements/entitlements.service.js';
import type { PreferencesUpdate, User } from './account.schemas.js';
import { UsersRepository } from './users.repository.js';

@Injectable()
export class UsersService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: UsersRepository,
    private readonly entitlements: EntitlementsService,
    private readonly appleTokens: AppleTokensService,
  ) {}

  async getUser(userId: string): Promise<User> {
    const row = await this.getUserRow(userId);
    return toUser(row, await this.entitlements.getEntitlement(userId, this.database));
  }

  async getProviderSubject(userId: string): Promise<string> {
    const { providerSubject } = await this.getUserRow(userId);
    return providerSubject;
  }

  async findOrCreateUser(
    identity: Identity,
    transaction: Database,
  ): Promise<{ user: User; isNewUser: boolean }> {
    const newUserId = randomUUID();
    const row = await this.repository.upsertUser(identity, newUserId, transaction);
    const entitlement = await this.entitlements.getEntitlement(row.id, transaction);
    return { user: toUser(row, entitlement), isNewUser: row.id === newUserId };
  }

  async updatePreferences(userId: string, update: PreferencesUpdate): Promise<User> {
    if (Object.keys(update).length > 0) {
      await this.repository.updatePreferences(userId, update);
    }
    return this.getUser(userId);
  }

  /** Removes the user and all their rows at once. Only Apple's revocation runs afterwards. */
  deleteUser(userId: string): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      await this.appleTokens.enqueueRevocation(userId, transaction);
      await this.repository.deleteUser(userId, transaction);
    });
  }

  private async getUserRow(userId: string): Promise<UserRow> {
    const row = await this.repository.findUser(userId);
    if (row === undefined) {
      throw createDeletedAccountError();
    }
    return row;
  }
}

function toUser(row: UserRow, entitlement: Entitlement | null): User {
  return {
    id: row.id,
    authProvider: row.authProvider,
    createdAt: row.createdAt.toISOString(),
    displayCurrency: row.displayCurrency,
    theme: row.theme,
    notifyStories: row.notifyStories,
    notifyAlerts: row.notifyAlerts,
    isPremium: row.isPremium,
    entitlement,
  };
}
