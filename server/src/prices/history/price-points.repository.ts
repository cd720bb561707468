import { Injectable } from '@nestjs/common';
import { and, between, eq, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../../database/database.js';
import { pricePoints } from '../prices.tables.js';
import type { ChartWindow } from './chart-window.js';

export interface TimedPrice {
  ts: Date;
  priceUsd: string;
}

@Injectable()
export class PricePointsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the first point of each bucket, oldest first. */
  listPoints(coinId: string, { from, to, bucketMs }: ChartWindow): Promise<TimedPrice[]> {
    const bucket = sql.raw(`date_bin('${bucketMs} milliseconds', ts, 'epoch')`);
    return this.database
      .selectDistinctOn([bucket], { ts: pricePoints.ts, priceUsd: pricePoints.priceUsd })
      .from(pricePoints)
      .where(and(eq(pricePoints.coinId, coinId), between(pricePoints.ts, from, to)))
      .orderBy(bucket, pricePoints.ts);
  }
}
