import { Injectable } from '@nestjs/common';
import { MAX_RANKED_COIN_COUNT } from '../../coins/coins.repository.js';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import { RateLimitedClient } from '../../http-client/rate-limited-client.js';
import type { TimedPrice } from '../price-quote.js';
import {
  marketChartSchema,
  type MarketRow,
  marketRowsSchema,
  toCatalogEntry,
} from './catalog.schemas.js';
import type { CatalogEntry, CoinCatalogSource } from './coin-catalog-source.js';

const PAGE_SIZE = 250;
/** Keeps the URL within the length that servers accept. */
const IDS_PER_REQUEST = 100;

/** Reads a catalog in the format of CoinGecko's API v3. */
@Injectable()
export class CatalogClient implements CoinCatalogSource {
  private readonly client: RateLimitedClient;

  constructor(@InjectConfig() private readonly config: AppConfig) {
    this.client = new RateLimitedClient(config.COIN_CATALOG_REQUESTS_PER_MINUTE);
  }

  async *listRankedCoins(signal: AbortSignal): AsyncIterable<CatalogEntry[]> {
    for (let offset = 0; offset < MAX_RANKED_COIN_COUNT; offset += PAGE_SIZE) {
      const rows = await this.requestMarkets({ page: offset / PAGE_SIZE + 1 }, signal);
      if (offset === 0 && rows.length === 0) {
        throw new Error('The first page of the catalog has no valid row');
      }
      yield rows.map((row, index) =>
        toCatalogEntry(row, row.market_cap_rank ?? offset + index + 1),
      );
    }
  }

  async *listCoinsByIds(ids: string[], signal: AbortSignal): AsyncIterable<CatalogEntry[]> {
    for (let offset = 0; offset < ids.length; offset += IDS_PER_REQUEST) {
      const pageIds = ids.slice(offset, offset + IDS_PER_REQUEST);
      const rows = await this.requestMarkets({ page: 1, ids: pageIds.join(',') }, signal);
      yield rows.filter(({ id }) => pageIds.includes(id)).map((row) => toCatalogEntry(row, null));
    }
  }

  listPrices(coinId: string, dayCount: number, signal: AbortSignal): Promise<TimedPrice[]> {
    return this.client.requestJson(
      {
        baseURL: this.config.COIN_CATALOG_URL,
        url: `/coins/${encodeURIComponent(coinId)}/market_chart`,
        params: { vs_currency: 'usd', days: dayCount },
        priority: 'backfill',
        signal,
      },
      marketChartSchema,
    );
  }

  private requestMarkets(
    selection: { page: number; ids?: string },
    signal: AbortSignal,
  ): Promise<MarketRow[]> {
    return this.client.requestJson(
      {
        baseURL: this.config.COIN_CATALOG_URL,
        url: '/coins/markets',
        params: {
          vs_currency: 'usd',
          order: 'market_cap_desc',
          per_page: PAGE_SIZE,
          sparkline: true,
          ...selection,
        },
        priority: 'polling',
        signal,
      },
      marketRowsSchema,
    );
  }
}
