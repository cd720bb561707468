import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { getOnlyRow } from '../database/rows.js';
import { type WatchItemRow, watchItems } from './watchlist.tables.js';

@Injectable()
export class WatchlistRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listItems(userId: string, database: Database = this.database): Promise<WatchItemRow[]> {
    return database
      .select()
      .from(watchItems)
      .where(eq(watchItems.userId, userId))
      .orderBy(watchItems.addedAt, watchItems.id);
  }

  async insertItem(item: Omit<WatchItemRow, 'id'>, transaction: Database): Promise<WatchItemRow> {
    return getOnlyRow(await transaction.insert(watchItems).values(item).returning());
  }

  /** Returns whether the user had an item with this id. */
  async deleteItem(userId: string, id: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(watchItems)
      .where(and(eq(watchItems.userId, userId), eq(watchItems.id, id)));
    return rowCount === 1;
  }
}
