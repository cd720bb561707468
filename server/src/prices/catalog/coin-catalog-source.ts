import type { CoinRow } from '../../coins/coins.tables.js';
import type { PriceQuote, TimedPrice } from '../price-quote.js';

export type CoinListing = Pick<
  CoinRow,
  'id' | 'symbol' | 'name' | 'rank' | 'volume24hUsd' | 'marketCapUsd' | 'sparkline' | 'imageUrl'
>;

export interface CatalogEntry {
  listing: CoinListing;
  /** Null when the catalog has no usable price for the coin. */
  quote: PriceQuote | null;
}

export abstract class CoinCatalogSource {
  /** Yields the top coins by market cap, one page at a time. */
  abstract listRankedCoins(signal: AbortSignal): AsyncIterable<CatalogEntry[]>;
  /** Yields the known coins among `ids`, without a rank, one page at a time. */
  abstract listCoinsByIds(ids: string[], signal: AbortSignal): AsyncIterable<CatalogEntry[]>;
  /** The spacing is five minutes for one day, an hour for up to 90 days, and a day beyond. */
  abstract listPrices(coinId: string, dayCount: number, signal: AbortSignal): Promise<TimedPrice[]>;
}
