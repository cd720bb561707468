import { Injectable } from '@nestjs/common';
import { subSeconds } from 'date-fns/subSeconds';
import { sql } from 'drizzle-orm';
import { coins } from '../coins/coins.tables.js';
import type { Database } from '../database/database.js';
import type { PriceQuote, QuoteSource } from './price-quote.js';
import { exchangePairs, priceBackfills, pricePoints } from './prices.tables.js';

/** The catalog prices an exchange-listed coin once the stream has not confirmed it for this long. */
const CATALOG_FALLBACK_SECONDS = 30;
/** A longer time between two quotes of a coin is a gap in its history. */
const MAX_EXCHANGE_QUOTE_SPACING_MINUTES = 4;
const MAX_CATALOG_QUOTE_SPACING_MINUTES = 15;

@Injectable()
export class PricesRepository {
  /**
   * Stores each quote that is newer than its coin's price, and returns the ids of those coins.
   * The replaced price becomes the point of every whole minute at which it was current. Before a
   * gap it gives one point only, and the gap is marked for backfill.
   */
  async saveQuotes(
    quotes: PriceQuote[],
    source: QuoteSource,
    transaction: Database,
  ): Promise<string[]> {
    const fallbackCutoff = subSeconds(new Date(), CATALOG_FALLBACK_SECONDS);
    const { rows } = await transaction.execute<{ id: string }>(sql`
      WITH accepted AS (
        SELECT quote.*,
          coin.price_usd AS previous_price_usd,
          date_trunc('minute', coin.updated_at + interval '59.999 seconds') AS first_minute,
          quote."quotedAt" - coin.updated_at > make_interval(mins => CASE
            WHEN pair.symbol IS NULL THEN ${MAX_CATALOG_QUOTE_SPACING_MINUTES}::int
            ELSE ${MAX_EXCHANGE_QUOTE_SPACING_MINUTES}::int
          END) AS follows_gap
        FROM json_to_recordset(${JSON.stringify(quotes)}::json) AS quote(
          "coinId" text, "quotedAt" timestamptz, "priceUsd" numeric,
          "change24hPct" numeric, "high24h" numeric, "low24h" numeric
        )
        JOIN ${coins} AS coin ON coin.id = quote."coinId"
        LEFT JOIN ${exchangePairs} AS pair ON pair.coin_id = coin.id
        WHERE (quote."quotedAt" > coin.updated_at OR coin.price_usd IS NULL)
          AND (${source} = 'exchange' OR pair.symbol IS NULL OR coin.updated_at < ${fallbackCutoff})
      ), recorded_points AS (
        INSERT INTO ${pricePoints} (coin_id, ts, price_usd)
        SELECT "coinId", ts, previous_price_usd
        FROM accepted, generate_series(
          first_minute,
          CASE WHEN follows_gap THEN first_minute ELSE "quotedAt" - interval '1 millisecond' END,
          interval '1 minute'
        ) AS ts
        WHERE previous_price_usd IS NOT NULL
        ON CONFLICT DO NOTHING
      ), marked_gaps AS (
        UPDATE ${priceBackfills}
        SET missing_since = least(missing_since, first_minute), revision = revision + 1
        FROM accepted WHERE coin_id = "coinId" AND follows_gap
      )
      UPDATE ${coins} SET
        price_usd = "priceUsd", change_24h_pct = "change24hPct",
        high_24h = "high24h", low_24h = "low24h", updated_at = "quotedAt"
      FROM accepted WHERE id = "coinId"
      RETURNING id
    `);
    return rows.map(({ id }) => id);
  }
}
