import Big from 'big.js';
import { z } from 'zod';
import { coinIdSchema, createTextSchema } from '../../api/common.schemas.js';
import {
  createValidRowsSchema,
  epochMsSchema,
  positiveDecimalSchema,
  upstreamDecimalSchema,
} from '../../http-client/upstream.schemas.js';
import { quoteTimeSchema, type TimedPrice } from '../price-quote.js';
import type { CatalogEntry } from './coin-catalog-source.js';

const SPARKLINE_POINT_COUNT = 24;
const CHART_SIGNIFICANT_DIGITS = 10;

const optionalAmountSchema = positiveDecimalSchema.nullable().catch(null);

const marketRowSchema = z.object({
  id: coinIdSchema,
  symbol: createTextSchema(50).trim().min(1).toUpperCase(),
  name: createTextSchema(200).trim().min(1),
  image: createTextSchema(2000)
    .pipe(z.url({ protocol: /^https?$/ }))
    .nullable()
    .catch(null),
  current_price: optionalAmountSchema,
  market_cap: optionalAmountSchema,
  market_cap_rank: z.int32().positive().nullable().catch(null),
  total_volume: upstreamDecimalSchema.nullable().catch(null),
  high_24h: optionalAmountSchema,
  low_24h: optionalAmountSchema,
  price_change_percentage_24h: upstreamDecimalSchema.nullable().catch(null),
  last_updated: z.string().transform(Date.parse).pipe(quoteTimeSchema).nullable().catch(null),
  sparkline_in_7d: z
    .object({ price: createValidRowsSchema(positiveDecimalSchema.transform(Number)) })
    .catch({ price: [] }),
});

export type MarketRow = z.infer<typeof marketRowSchema>;

/** The response of `/coins/markets`, with one row per id. */
export const marketRowsSchema = createValidRowsSchema(marketRowSchema).transform((rows) => [
  ...new Map(rows.map((row) => [row.id, row])).values(),
]);

/** The response of `/coins/{id}/market_chart`. */
export const marketChartSchema = z
  .object({ prices: createValidRowsSchema(z.tuple([epochMsSchema, positiveDecimalSchema])) })
  .transform(({ prices }): TimedPrice[] =>
    prices.map(([ts, price]) => ({
      ts,
      priceUsd: new Big(price).prec(CHART_SIGNIFICANT_DIGITS).toFixed(),
    })),
  );

export function toCatalogEntry(row: MarketRow, rank: number | null): CatalogEntry {
  const listing = {
    id: row.id,
    symbol: row.symbol,
    name: row.name,
    rank,
    volume24hUsd: row.total_volume,
    marketCapUsd: row.market_cap,
    sparkline: row.sparkline_in_7d.price.slice(-SPARKLINE_POINT_COUNT),
    imageUrl: row.image,
  };
  if (row.current_price === null || row.last_updated === null) {
    return { listing, quote: null };
  }
  const quote = {
    coinId: row.id,
    quotedAt: row.last_updated,
    priceUsd: row.current_price,
    change24hPct: row.price_change_percentage_24h,
    high24h: row.high_24h,
    low24h: row.low_24h,
  };
  return { listing, quote };
}
