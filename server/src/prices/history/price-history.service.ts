import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../../api/api-error.js';
import { CoinsRepository } from '../../coins/coins.repository.js';
import { BackfillService } from './backfill.service.js';
import { resolveChartWindow } from './chart-window.js';
import type { PriceHistory, PriceHistoryQuery } from './price-history.schemas.js';
import { PricePointsRepository } from './price-points.repository.js';

@Injectable()
export class PriceHistoryService {
  constructor(
    private readonly coins: CoinsRepository,
    private readonly points: PricePointsRepository,
    private readonly backfill: BackfillService,
  ) {}

  /** The last point is the coin's current price when that lies inside the window. */
  async getHistory(coinId: string, query: PriceHistoryQuery): Promise<PriceHistory> {
    const coin = await this.coins.findCoin(coinId);
    if (coin === undefined) {
      throw createNotFoundError('coin', coinId);
    }
    const isLoading = await this.backfill.requestHistory(coinId);
    const window = resolveChartWindow(query, new Date());
    const points = await this.points.listPoints(coinId, window);

    const lastPointTime = points.at(-1)?.ts ?? window.from;
    if (coin.priceUsd !== null && coin.updatedAt > lastPointTime && coin.updatedAt <= window.to) {
      points.push({ ts: coin.updatedAt, priceUsd: coin.priceUsd });
    }
    const items = points.map(({ ts, priceUsd }) => ({ ts: ts.toISOString(), priceUsd }));
    return { items, isLoading };
  }
}
