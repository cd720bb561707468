import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';
import { coins } from '../../coins/coins.tables.js';
import { type Database, InjectDatabase } from '../../database/database.js';
import { exchangePairs } from '../prices.tables.js';
import type { TradingPair } from './price-stream-source.js';

const USDT_COIN_ID = 'tether';

interface MatchCandidate {
  symbol: string;
  coinId: string;
  catalogPriceUsd: string | null;
}

@Injectable()
export class ExchangePairsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** A pair that is still trading keeps its coin. */
  async replacePairs(pairs: TradingPair[]): Promise<void> {
    const symbols = pairs.map(({ symbol }) => symbol);
    await this.database.delete(exchangePairs).where(notInArray(exchangePairs.symbol, symbols));
    await this.database.insert(exchangePairs).values(pairs).onConflictDoNothing();
  }

  /** Returns the coin id of every pair by its symbol, or null for an unmatched pair. */
  async listCoinIdsBySymbol(): Promise<Map<string, string | null>> {
    const pairs = await this.database.select().from(exchangePairs);
    return new Map(pairs.map(({ symbol, coinId }) => [symbol, coinId]));
  }

  /** Joins unmatched pairs to the unmatched coins with their base symbol, best rank first. */
  listMatchCandidates(): Promise<MatchCandidate[]> {
    const matchedCoinIds = this.database
      .select({ coinId: exchangePairs.coinId })
      .from(exchangePairs)
      .where(isNotNull(exchangePairs.coinId));
    return this.database
      .select({ symbol: exchangePairs.symbol, coinId: coins.id, catalogPriceUsd: coins.priceUsd })
      .from(exchangePairs)
      .innerJoin(coins, eq(coins.symbol, exchangePairs.baseAsset))
      .where(and(isNull(exchangePairs.coinId), notInArray(coins.id, matchedCoinIds)))
      .orderBy(coins.rank);
  }

  /** Leaves a pair that already has a coin unchanged. */
  async saveMatch(symbol: string, coinId: string): Promise<void> {
    await this.database
      .update(exchangePairs)
      .set({ coinId })
      .where(and(eq(exchangePairs.symbol, symbol), isNull(exchangePairs.coinId)));
  }

  /** Returns the catalog's price of USDT, or 1 when it has none. */
  async getUsdPerUsdt(): Promise<string> {
    const [usdt] = await this.database
      .select({ priceUsd: coins.priceUsd })
      .from(coins)
      .where(eq(coins.id, USDT_COIN_ID));
    return usdt?.priceUsd ?? '1';
  }
}
