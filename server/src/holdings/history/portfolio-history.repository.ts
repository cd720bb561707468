import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../../database/database.js';
import type { SamplingPlan } from './sampling-plan.js';

/** Each multiple of this many held coins skips one more time between samples, to bound the cost. */
const COINS_PER_STRIDE = 150;

type SampleRow = { ts: string; valueUsd: string; isPartial: boolean };

@Injectable()
export class PortfolioHistoryRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /**
   * Values the user's holdings at the plan's `times`. Missing history never reads as zero: a gap takes
   * the price before it, and the time before a coin's first price takes that price. A coin without
   * a current price is left out of every sample, as it is left out of the portfolio's total.
   */
  async listSamples(
    userId: string,
    { times, now, toleranceMs }: SamplingPlan,
  ): Promise<SampleRow[]> {
    const { rows } = await this.database.execute<SampleRow>(sql`
      WITH purchases AS (
        -- East of UTC, today's date begins before its 00:00 UTC.
        SELECT coin_id, least(buy_date::timestamptz, ${now}) AS bought_at, sum(quantity) AS quantity
        FROM holdings
        WHERE user_id = ${userId}
        GROUP BY coin_id, bought_at
      ),
      samples AS (
        SELECT ts
        FROM unnest(${sql.param(times)}::timestamptz[]) WITH ORDINALITY AS times(ts, ordinal)
        CROSS JOIN (
          SELECT 1 + count(DISTINCT coin_id) / ${COINS_PER_STRIDE} AS length FROM purchases
        ) AS stride
        WHERE (ordinal - 1) % stride.length = 0 OR ts = ${now}
      ),
      -- Without MATERIALIZED, the planner may repeat these two steps for every sample.
      positions AS MATERIALIZED (
        SELECT
          coin_id,
          coins.price_usd AS current_price_usd,
          (SELECT price_usd FROM price_points WHERE coin_id = coins.id ORDER BY ts LIMIT 1)
            AS first_price_usd,
          sum(quantity) OVER by_coin AS quantity,
          bought_at AS starts_at,
          lead(bought_at, 1, 'infinity') OVER by_coin AS ends_at
        FROM purchases
        JOIN coins ON coins.id = coin_id
        WINDOW by_coin AS (PARTITION BY coin_id ORDER BY bought_at)
      ),
      valuations AS MATERIALIZED (
        SELECT
          samples.ts,
          quantity * CASE
            WHEN current_price_usd IS NULL THEN 0
            WHEN samples.ts = ${now} THEN current_price_usd
            ELSE coalesce(last_point.price_usd, first_price_usd, current_price_usd)
          END AS value_usd,
          CASE
            WHEN current_price_usd IS NULL THEN true
            WHEN samples.ts = ${now} THEN false
            WHEN last_point.ts IS NULL THEN true
            ELSE samples.ts - last_point.ts > ${toleranceMs} * interval '1 millisecond'
          END AS is_partial
        FROM positions
        JOIN samples ON samples.ts >= starts_at AND samples.ts < ends_at
        LEFT JOIN LATERAL (
          SELECT ts, price_usd FROM price_points
          WHERE coin_id = positions.coin_id AND ts <= samples.ts
          ORDER BY ts DESC
          LIMIT 1
        ) AS last_point ON true
      )
      SELECT
        ts,
        trim_scale(coalesce(sum(value_usd), 0)) AS "valueUsd",
        coalesce(bool_or(is_partial), false) AS "isPartial"
      FROM samples
      LEFT JOIN valuations USING (ts)
      WHERE EXISTS (SELECT FROM purchases)
      GROUP BY ts
      ORDER BY ts
    `);
    return rows;
  }
}
