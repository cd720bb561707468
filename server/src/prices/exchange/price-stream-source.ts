export type CandleInterval = '5m' | '1h' | '1d';

export interface TradingPair {
  symbol: string;
  baseAsset: string;
}

/** A pair's last price and its rolling 24-hour open, high and low, in the pair's quote asset. */
export interface Ticker {
  symbol: string;
  eventTime: Date;
  last: string;
  open: string;
  high: string;
  low: string;
}

export interface Candle {
  /** The end of the candle's interval, which is in the future for the newest candle. */
  closesAt: Date;
  close: string;
}

export interface CandleQuery {
  symbol: string;
  interval: CandleInterval;
  opensFrom: Date;
}

export abstract class PriceStreamSource {
  /** Returns the USDT pairs that are trading. */
  abstract listTradingPairs(signal: AbortSignal): Promise<TradingPair[]>;
  abstract listCandles(query: CandleQuery, signal: AbortSignal): Promise<Candle[]>;
  /**
   * Opens one connection and yields the newest ticker of each pair that changed since the last
   * batch. Throws when the connection closes or goes silent, or when `signal` aborts. A refusal
   * with Retry-After throws `SourceThrottledError`.
   */
  abstract streamTickers(signal: AbortSignal): AsyncIterable<Ticker[]>;
}
