import { Injectable } from '@nestjs/common';
import { gte } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import {
  cycleIndexReadings,
  type CycleIndexRow,
  fearGreedReadings,
  type FearGreedRow,
} from './indices.tables.js';

@Injectable()
export class IndexReadingsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listFearGreedReadings(firstDate: string): Promise<FearGreedRow[]> {
    return this.database
      .select()
      .from(fearGreedReadings)
      .where(gte(fearGreedReadings.date, firstDate))
      .orderBy(fearGreedReadings.date);
  }

  async insertFearGreedReadings(rows: FearGreedRow[]): Promise<void> {
    await this.database.insert(fearGreedReadings).values(rows).onConflictDoNothing();
  }

  listCycleIndexReadings(firstDate: string): Promise<CycleIndexRow[]> {
    return this.database
      .select()
      .from(cycleIndexReadings)
      .where(gte(cycleIndexReadings.date, firstDate))
      .orderBy(cycleIndexReadings.date);
  }

  async insertCycleIndexReadings(rows: CycleIndexRow[]): Promise<void> {
    await this.database.insert(cycleIndexReadings).values(rows).onConflictDoNothing();
  }
}
