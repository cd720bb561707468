import { Injectable } from '@nestjs/common';
import { eq, inArray, isNotNull } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { type CoinLogoRow, coinLogos, type CoinRow, coins } from './coins.tables.js';

export const MAX_RANKED_COIN_COUNT = 500;

@Injectable()
export class CoinsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listRankedCoins(): Promise<CoinRow[]> {
    return this.database
      .select()
      .from(coins)
      .where(isNotNull(coins.rank))
      .orderBy(coins.rank, coins.id)
      .limit(MAX_RANKED_COIN_COUNT);
  }

  listCoinsByIds(ids: string[]): Promise<CoinRow[]> {
    return this.database
      .select()
      .from(coins)
      .where(inArray(coins.id, ids))
      .orderBy(coins.rank, coins.id);
  }

  listPrices(): Promise<Pick<CoinRow, 'id' | 'priceUsd' | 'change24hPct' | 'updatedAt'>[]> {
    const { id, priceUsd, change24hPct, updatedAt } = coins;
    return this.database.select({ id, priceUsd, change24hPct, updatedAt }).from(coins);
  }

  async findCoin(id: string): Promise<CoinRow | undefined> {
    const [coin] = await this.listCoinsByIds([id]);
    return coin;
  }

  async findLogo(coinId: string): Promise<CoinLogoRow | undefined> {
    const [logo] = await this.database.select().from(coinLogos).where(eq(coinLogos.coinId, coinId));
    return logo;
  }

  async saveLogo(logo: CoinLogoRow): Promise<void> {
    await this.database
      .insert(coinLogos)
      .values(logo)
      .onConflictDoUpdate({ target: coinLogos.coinId, set: logo });
  }
}
