import { Injectable } from '@nestjs/common';
import { and, inArray, isNotNull, isNull, notInArray, or, sql } from 'drizzle-orm';
import { isCoinAlerted, isCoinHeld, isCoinWatched } from '../../coins/coin-references.js';
import { coins } from '../../coins/coins.tables.js';
import { lockCoins } from '../../coins/lock-coins.js';
import { type Database, InjectDatabase } from '../../database/database.js';
import { selectPriceAt } from '../price-at.js';
import type { CoinListing } from './coin-catalog-source.js';

const SPARKLINE_TOLERANCE_MINUTES = 60;

@Injectable()
export class CatalogRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Adds or updates the coins without touching their prices. `listings` must not be empty. */
  saveListings(listings: CoinListing[], now: Date): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await lockCoins(transaction);
      await transaction
        .insert(coins)
        .values(listings.map((listing) => ({ ...listing, updatedAt: now })))
        .onConflictDoUpdate({
          target: coins.id,
          set: {
            symbol: sql`excluded.symbol`,
            name: sql`excluded.name`,
            rank: sql`excluded.rank`,
            volume24hUsd: sql`excluded.volume_24h_usd`,
            marketCapUsd: sql`excluded.market_cap_usd`,
            sparkline: sql`excluded.sparkline`,
            imageUrl: sql`excluded.image_url`,
          },
        });
    });
  }

  /** Returns, by coin id, the stored prices of the 24 hours up to `now`, one per hour. */
  async listHourlyPrices(coinIds: string[], now: Date): Promise<Map<string, number[]>> {
    const priceUsd = selectPriceAt(coins.id, sql`sample_time`, SPARKLINE_TOLERANCE_MINUTES);
    const { rows } = await this.database.execute<{ id: string; prices: number[] }>(sql`
      SELECT id, array_remove(array_agg(${priceUsd}::float8 ORDER BY sample_time), NULL) AS prices
      FROM ${coins}, generate_series(
        ${now}::timestamptz - interval '23 hours', ${now}::timestamptz, interval '1 hour'
      ) AS sample_time
      WHERE ${inArray(coins.id, coinIds)}
      GROUP BY id
    `);
    return new Map(rows.map(({ id, prices }) => [id, prices]));
  }

  clearRanksExcept(rankedIds: string[]): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await lockCoins(transaction);
      await transaction
        .update(coins)
        .set({ rank: null })
        .where(and(isNotNull(coins.rank), notInArray(coins.id, rankedIds)));
    });
  }

  /** Returns the ids of the unranked coins that a user holds, watches or has an alert on. */
  async listReferencedUnrankedIds(): Promise<string[]> {
    const rows = await this.database
      .select({ id: coins.id })
      .from(coins)
      .where(and(isNull(coins.rank), or(isCoinHeld, isCoinWatched, isCoinAlerted)));
    return rows.map(({ id }) => id);
  }
}
