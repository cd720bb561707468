import type { Ticker } from './price-stream-source.js';

/** Adds each ticker to `latestBySymbol`, unless that holds a newer one of the same pair. */
export function mergeTickers(latestBySymbol: Map<string, Ticker>, tickers: Ticker[]): void {
  for (const ticker of tickers) {
    const latestTicker = latestBySymbol.get(ticker.symbol);
    if (latestTicker === undefined || ticker.eventTime >= latestTicker.eventTime) {
      latestBySymbol.set(ticker.symbol, ticker);
    }
  }
}
