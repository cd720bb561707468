import { addMilliseconds } from 'date-fns/addMilliseconds';
import { z } from 'zod';
import { createTextSchema } from '../../api/common.schemas.js';
import {
  createValidRowsSchema,
  epochMsSchema,
  positiveDecimalSchema,
} from '../../http-client/upstream.schemas.js';
import { quoteTimeSchema } from '../price-quote.js';
import type { Candle, Ticker, TradingPair } from './price-stream-source.js';

const symbolSchema = createTextSchema(50).min(1);

const tradingPairRowSchema = z
  .object({
    symbol: symbolSchema,
    baseAsset: symbolSchema,
    quoteAsset: z.literal('USDT'),
    // A dormant pair stays listed, with another status and a last price of 0.
    status: z.literal('TRADING'),
  })
  .transform(({ symbol, baseAsset }): TradingPair => ({ symbol, baseAsset }));

/** The response of `/api/v3/exchangeInfo`. */
export const tradingPairsSchema = z
  .object({ symbols: createValidRowsSchema(tradingPairRowSchema) })
  .transform(({ symbols }) => symbols)
  .refine((pairs) => pairs.length > 0, { error: 'no USDT pair is trading' });

/** The response of `/api/v3/klines`: `[openTime, open, high, low, close, volume, closeTime]` rows. */
export const candlesSchema = createValidRowsSchema(
  z
    .array(z.unknown())
    .transform((row) => ({ close: row[4], lastMillisecond: row[6] }))
    .pipe(z.object({ close: positiveDecimalSchema, lastMillisecond: epochMsSchema }))
    .transform(({ close, lastMillisecond }): Candle => ({
      close,
      closesAt: addMilliseconds(lastMillisecond, 1),
    })),
);

const tickerRowsSchema = createValidRowsSchema(
  z
    .object({
      E: quoteTimeSchema,
      s: symbolSchema,
      c: positiveDecimalSchema,
      o: positiveDecimalSchema,
      h: positiveDecimalSchema,
      l: positiveDecimalSchema,
    })
    .transform(({ E, s, c, o, h, l }): Ticker => ({
      symbol: s,
      eventTime: E,
      last: c,
      open: o,
      high: h,
      low: l,
    })),
);

/** A `!miniTicker@arr` frame. A combined stream wraps it in `{ stream, data }`. */
export const tickerFrameSchema = z.union([
  tickerRowsSchema,
  z.object({ data: tickerRowsSchema }).transform(({ data }) => data),
]);
