import { Injectable } from '@nestjs/common';
import { ApiError, createNotFoundError } from '../api/api-error.js';
import { lockUser } from '../auth/lock-user.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { WatchlistRepository } from './watchlist.repository.js';
import type { WatchItem, WatchItemInput } from './watchlist.schemas.js';
import type { WatchItemRow } from './watchlist.tables.js';

const MAX_WATCH_ITEM_COUNT = 500;

@Injectable()
export class WatchlistService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: WatchlistRepository,
  ) {}

  async listItems(userId: string): Promise<WatchItem[]> {
    const rows = await this.repository.listItems(userId);
    return rows.map(toWatchItem);
  }

  /** Returns the existing item when the user already watches the pair. */
  addItem(userId: string, { coinId, quoteCurrency, addedAt }: WatchItemInput): Promise<WatchItem> {
    return this.database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      const rows = await this.repository.listItems(userId, transaction);
      const existingRow = rows.find(
        (row) => row.coinId === coinId && row.quoteCurrency === quoteCurrency,
      );
      if (existingRow) {
        return toWatchItem(existingRow);
      }
      if (rows.length >= MAX_WATCH_ITEM_COUNT) {
        throw new ApiError(
          'watch_limit_reached',
          `A watchlist holds at most ${MAX_WATCH_ITEM_COUNT} items`,
        );
      }
      const item = { userId, coinId, quoteCurrency, addedAt: addedAt ?? new Date() };
      return toWatchItem(await this.repository.insertItem(item, transaction));
    });
  }

  async removeItem(userId: string, id: string): Promise<void> {
    const wasDeleted = await this.repository.deleteItem(userId, id);
    if (!wasDeleted) {
      throw createNotFoundError('watch item', id);
    }
  }
}

function toWatchItem({ id, coinId, quoteCurrency, addedAt }: WatchItemRow): WatchItem {
  return { id, coinId, quoteCurrency, addedAt: addedAt.toISOString() };
}
