import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import { isCoinAlerted, isCoinHeld } from '../../coins/coin-references.js';
import { coins } from '../../coins/coins.tables.js';
import { type Database, InjectDatabase } from '../../database/database.js';
import { exchangePairs, type PriceBackfillRow, priceBackfills } from '../prices.tables.js';
import { BITCOIN_ID } from './history-rules.js';

/** The `missingSince` of a coin that was never backfilled. */
export const EPOCH = new Date(0);
/** The indices read the history of the top coins, whether or not a user has opened them. */
const ALWAYS_BACKFILLED_RANK = 30;

export interface PendingBackfill extends PriceBackfillRow {
  pairSymbol: string | null;
}

/** Selects backfills by whether their coin has an exchange pair. */
export type PairFilter = 'listed' | 'unlisted' | 'all';

const PAIR_CONDITIONS = {
  listed: isNotNull(exchangePairs.symbol),
  unlisted: isNull(exchangePairs.symbol),
  all: undefined,
};

@Injectable()
export class BackfillsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findBackfill(coinId: string): Promise<PriceBackfillRow | undefined> {
    const [backfill] = await this.database
      .select()
      .from(priceBackfills)
      .where(eq(priceBackfills.coinId, coinId));
    return backfill;
  }

  async addViewedCoin(coinId: string, viewedAt: Date): Promise<void> {
    await this.database
      .insert(priceBackfills)
      .values({ coinId, viewedAt, missingSince: EPOCH })
      .onConflictDoUpdate({ target: priceBackfills.coinId, set: { viewedAt } });
  }

  /** Adds the coins that are exchange-listed, top-ranked, held or alerted. */
  async addRequiredCoins(): Promise<void> {
    await this.database.execute(sql`
      INSERT INTO ${priceBackfills} (coin_id, missing_since)
      SELECT id, ${EPOCH} FROM ${coins}
      WHERE id NOT IN (SELECT coin_id FROM ${priceBackfills}) AND (
        id IN (SELECT coin_id FROM ${exchangePairs})
        OR rank <= ${ALWAYS_BACKFILLED_RANK} OR ${isCoinHeld} OR ${isCoinAlerted}
      )
      ON CONFLICT DO NOTHING
    `);
  }

  /** The order is Bitcoin, then the charts that users are waiting for, then rank. */
  async findNextPending(filter: PairFilter, now: Date): Promise<PendingBackfill | undefined> {
    const isDue = or(isNull(priceBackfills.retryAt), lte(priceBackfills.retryAt, now));
    const [row] = await this.database
      .select({ backfill: priceBackfills, pairSymbol: exchangePairs.symbol })
      .from(priceBackfills)
      .innerJoin(coins, eq(coins.id, priceBackfills.coinId))
      .leftJoin(exchangePairs, eq(exchangePairs.coinId, coins.id))
      .where(and(isNotNull(priceBackfills.missingSince), isDue, PAIR_CONDITIONS[filter]))
      .orderBy(desc(eq(coins.id, BITCOIN_ID)), priceBackfills.viewedAt, coins.rank)
      .limit(1);
    return row && { ...row.backfill, pairSymbol: row.pairSymbol };
  }

  async markAllMissing(coinId: string): Promise<void> {
    await this.database
      .update(priceBackfills)
      .set({ missingSince: EPOCH, revision: sql`revision + 1`, failureCount: 0, retryAt: null })
      .where(eq(priceBackfills.coinId, coinId));
  }

  /** Leaves the backfill pending if more points were marked as missing since it was read. */
  async markComplete({ coinId, revision }: PriceBackfillRow): Promise<void> {
    await this.database
      .update(priceBackfills)
      .set({ missingSince: null, viewedAt: null, failureCount: 0, retryAt: null })
      .where(and(eq(priceBackfills.coinId, coinId), eq(priceBackfills.revision, revision)));
  }

  async markFailed({ coinId, revision }: PriceBackfillRow, retryAt: Date): Promise<void> {
    await this.database
      .update(priceBackfills)
      .set({ failureCount: sql`failure_count + 1`, retryAt })
      .where(and(eq(priceBackfills.coinId, coinId), eq(priceBackfills.revision, revision)));
  }
}
