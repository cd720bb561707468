import { Injectable } from '@nestjs/common';
import { type Database, InjectDatabase } from '../database/database.js';
import { sourceStatuses, type SourceStatusRow } from './health.tables.js';

@Injectable()
export class SourceStatusRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listStatuses(): Promise<SourceStatusRow[]> {
    return this.database.select().from(sourceStatuses);
  }

  async saveStatus(status: typeof sourceStatuses.$inferInsert): Promise<void> {
    await this.database
      .insert(sourceStatuses)
      .values(status)
      .onConflictDoUpdate({ target: sourceStatuses.name, set: status });
  }
}
