import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { and, between, eq, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../../database/database.js';
import type { TimedPrice } from '../price-quote.js';
import { pricePoints } from '../prices.tables.js';
import type { ChartWindow } from './chart-window.js';
import { DOWNSAMPLING_TIERS, getRetentionHours } from './history-rules.js';

@Injectable()
export class PricePointsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the first point of each bucket, oldest first. */
  listPoints(coinId: string, { from, to, bucketMs }: ChartWindow): Promise<TimedPrice[]> {
    // DISTINCT ON and ORDER BY must hold the same expression, which two parameters are not.
    const bucket = sql.raw(`date_bin('${bucketMs} milliseconds', ts, 'epoch')`);
    return this.database
      .selectDistinctOn([bucket], { ts: pricePoints.ts, priceUsd: pricePoints.priceUsd })
      .from(pricePoints)
      .where(and(eq(pricePoints.coinId, coinId), between(pricePoints.ts, from, to)))
      .orderBy(bucket, pricePoints.ts);
  }

  async insertMissingPoints(coinId: string, points: TimedPrice[]): Promise<void> {
    await this.database.execute(sql`
      INSERT INTO ${pricePoints} (coin_id, ts, price_usd)
      SELECT ${coinId}, ts, "priceUsd"
      FROM json_to_recordset(${JSON.stringify(points)}::json) AS (ts timestamptz, "priceUsd" numeric)
      ON CONFLICT DO NOTHING
    `);
  }

  /** Deletes expired points, and all but the first point in each bucket of a downsampling tier. */
  async downsamplePoints(coinId: string, now: Date): Promise<void> {
    const spacingCases = DOWNSAMPLING_TIERS.map(
      ({ minAgeHours, spacingMinutes }) =>
        sql`WHEN ts < ${subHours(now, minAgeHours)} THEN make_interval(mins => ${spacingMinutes})`,
    );
    await this.database.execute(sql`
      WITH point AS (
        SELECT ts, lag(ts) OVER (ORDER BY ts) AS previous_ts
        FROM ${pricePoints} WHERE coin_id = ${coinId}
      )
      DELETE FROM ${pricePoints} WHERE coin_id = ${coinId} AND ts = ANY (ARRAY(
        SELECT ts FROM point
        WHERE ts < ${subHours(now, getRetentionHours(coinId))}
          OR previous_ts >= date_bin(CASE ${sql.join(spacingCases, sql` `)} END, ts, 'epoch')
      ))
    `);
  }
}
