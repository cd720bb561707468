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
