import { Injectable } from '@nestjs/common';
import { type Database, InjectDatabase } from '../../database/database.js';
import { type FeedStateRow, feedStates } from './feeds.tables.js';

@Injectable()
export class FeedStatesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listStates(): Promise<FeedStateRow[]> {
    return this.database.select().from(feedStates);
  }

  /** Columns that `state` leaves undefined keep their values. */
  async saveState(state: typeof feedStates.$inferInsert): Promise<void> {
    await this.database
      .insert(feedStates)
      .values(state)
      .onConflictDoUpdate({ target: feedStates.id, set: state });
  }
}
