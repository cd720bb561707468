import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { selectCoinSentiment } from '../../indices/coin-sentiment.query.js';
import { selectPriceAt } from '../../prices/price-at.js';
import type { Reading, Series } from './reading.js';

const MAX_PRICE_AGE_MINUTES = 15;

// Price history has a point every 5 minutes over the last 27 hours, and at least hourly before.
const DENSE_HISTORY_HOURS = 25;
const DENSE_HISTORY_TOLERANCE_MINUTES = 15;
const HOURLY_HISTORY_TOLERANCE_MINUTES = 75;

interface CoinSentiment {
  coinId: string;
  meanScore: string;
  storyCount: number;
}

/** A stale or missing input yields no reading. */
@Injectable()
export class ReadingsRepository {
  async listPrices(coinIds: string[], now: Date, database: Database): Promise<Reading[]> {
    const { rows } = await database.execute<Reading>(sql`
      SELECT id AS "coinId", NULL AS "windowHours", price_usd AS value, updated_at AS "observedAt"
      FROM coins
      WHERE ${hasCurrentPrice(now)} AND id = ANY(${sql.param(coinIds)})
    `);
    return rows;
  }

  async listPercentMoves(series: Series[], now: Date, database: Database): Promise<Reading[]> {
    const seriesTable = sql`json_to_recordset(${JSON.stringify(series)})
      AS series("coinId" text, "windowHours" integer)`;
    const { rows } = await database.execute<Reading>(sql`
      SELECT "coinId", "windowHours", "observedAt", value
      FROM ${selectPercentMoves(seriesTable, now)} AS moves
    `);
    return rows;
  }

  listSentiments(coinIds: string[], now: Date, database: Database): Promise<CoinSentiment[]> {
    const sentiment = selectCoinSentiment(database, now);
    return database.select().from(sentiment).where(inArray(sentiment.coinId, coinIds));
  }

  /** Returns today's index, or yesterday's until today's is computed. */
  async listFearGreed(now: Date, database: Database): Promise<Reading[]> {
    const { rows } = await database.execute<Reading>(sql`
      SELECT NULL AS "coinId", NULL AS "windowHours", value::text, computed_at AS "observedAt"
      FROM fear_greed_readings
      WHERE date >= ${now}::timestamptz::date - 1
      ORDER BY date DESC
      LIMIT 1
    `);
    return rows;
  }
}

/** Builds a subquery that adds `observedAt` and `value` to the rows of a table named `series`. */
export function selectPercentMoves(seriesTable: SQL, now: Date): SQL {
  const windowStart = sql`${now}::timestamptz - make_interval(hours => "windowHours")`;
  return sql`(
    WITH prices AS MATERIALIZED (
      SELECT series.*, coins.updated_at AS "observedAt", coins.price_usd,
        CASE WHEN "windowHours" <= ${DENSE_HISTORY_HOURS}
          THEN ${selectPriceAt(sql`coins.id`, windowStart, DENSE_HISTORY_TOLERANCE_MINUTES)}
          ELSE ${selectPriceAt(sql`coins.id`, windowStart, HOURLY_HISTORY_TOLERANCE_MINUTES)}
        END AS start_price
      FROM ${seriesTable}
      JOIN coins ON coins.id = series."coinId"
      WHERE ${hasCurrentPrice(now)}
    )
    SELECT *, trim_scale(round((price_usd / start_price - 1) * 100, 8)) AS value
    FROM prices
    WHERE start_price > 0
  )`;
}

function hasCurrentPrice(now: Date): SQL {
  return sql`coins.price_usd > 0 AND coins.updated_at >= ${subMinutes(now, MAX_PRICE_AGE_MINUTES)}`;
}
