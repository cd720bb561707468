import { min } from 'date-fns/min';
import { epochMsSchema } from '../http-client/upstream.schemas.js';

/** A future time becomes now, because it would make every later quote look out of order. */
export const quoteTimeSchema = epochMsSchema.transform((time) => min([time, new Date()]));

export interface TimedPrice {
  ts: Date;
  priceUsd: string;
}

/** A coin's price as a source reported it at `quotedAt`. */
export interface PriceQuote {
  coinId: string;
  quotedAt: Date;
  priceUsd: string;
  change24hPct: string | null;
  high24h: string | null;
  low24h: string | null;
}

export type QuoteSource = 'exchange' | 'catalog';
