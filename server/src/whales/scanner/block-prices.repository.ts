import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type CoinRow, coins } from '../../coins/coins.tables.js';
import { type Database, InjectDatabase } from '../../database/database.js';
import { selectPriceAt } from '../../prices/price-at.js';

export interface CoinPrices extends Pick<CoinRow, 'priceUsd' | 'updatedAt' | 'volume24hUsd'> {
  historicalPriceUsd: string | null;
}

@Injectable()
export class BlockPricesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findPrices(
    coinId: string,
    time: Date,
    toleranceMinutes: number,
  ): Promise<CoinPrices | undefined> {
    const { priceUsd, updatedAt, volume24hUsd } = coins;
    const historicalPriceUsd = selectPriceAt(coinId, time, toleranceMinutes);
    const [row] = await this.database
      .select({ priceUsd, updatedAt, volume24hUsd, historicalPriceUsd })
      .from(coins)
      .where(eq(coins.id, coinId));
    return row;
  }
}
