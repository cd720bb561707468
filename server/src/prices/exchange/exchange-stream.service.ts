import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { max } from 'date-fns/max';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import { SourceHealthService } from '../../health/source-health.service.js';
import { calculateBackoffMs } from '../../http-client/backoff.js';
import { SourceThrottledError } from '../../http-client/source-throttled-error.js';
import { JobRegistry } from '../../jobs/job-registry.js';
import { PricesService } from '../prices.service.js';
import { ExchangePairsService, type PairMapping } from './exchange-pairs.service.js';
import { mergeTickers } from './latest-tickers.js';
import { PriceStreamSource, type Ticker } from './price-stream-source.js';
import { toPriceQuote } from './ticker-rules.js';

const SOURCE_NAME = 'exchange-stream';
const TAKEOVER_INTERVAL_MS = 5000;
const CONFIRMATION_INTERVAL_MS = 10_000;
const RECONNECT_BACKOFF = { initialDelayMs: 1000, maxDelayMs: 30_000 };
/** A connection that lasted this long resets the backoff. */
const MIN_STABLE_DURATION_MS = 30_000;

/** Holds the exchange stream in the one process that has the job's lock. */
@Injectable()
export class ExchangeStreamService implements OnModuleInit {
  private retryAtMs = 0;

  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly source: PriceStreamSource,
    private readonly pairs: ExchangePairsService,
    private readonly prices: PricesService,
    private readonly jobs: JobRegistry,
    private readonly health: SourceHealthService,
  ) {}

  onModuleInit(): void {
    const isConfigured = this.config.EXCHANGE_STREAM_URL !== undefined;
    this.health.registerSource(SOURCE_NAME, isConfigured);
    if (isConfigured) {
      this.jobs.registerRecurringJob({
        name: 'stream-exchange-prices',
        intervalMs: TAKEOVER_INTERVAL_MS,
        run: (signal) => this.streamWithReconnect(signal),
      });
    }
  }

  /**
   * Throws when `signal` aborts. Returns while the exchange throttles this process, which releases
   * the job's lock to a worker that may have another IP address.
   */
  private async streamWithReconnect(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (Date.now() >= this.retryAtMs) {
      const startedAtMs = Date.now();
      try {
        await this.consumeStream(signal);
      } catch (error) {
        signal.throwIfAborted();
        if (error instanceof SourceThrottledError) {
          this.retryAtMs = error.retryAtMs;
        }
        await this.health.recordFailure(SOURCE_NAME, error);
      }
      const wasStable = Date.now() - startedAtMs > MIN_STABLE_DURATION_MS;
      failureCount = wasStable ? 1 : failureCount + 1;
      await sleep(calculateBackoffMs(failureCount, RECONNECT_BACKOFF), undefined, { signal });
    }
  }

  private async consumeStream(signal: AbortSignal): Promise<void> {
    // The previous holder may have died between storing a price and evaluating its alerts.
    await this.prices.announcePrices(await this.pairs.listMatchedCoinIds());

    const latestBySymbol = new Map<string, Ticker>();
    let mapping: PairMapping | null = null;
    let confirmedAtMs = 0;

    for await (const tickers of this.source.streamTickers(signal)) {
      mergeTickers(latestBySymbol, tickers);
      if (mapping !== null && Date.now() - confirmedAtMs < CONFIRMATION_INTERVAL_MS) {
        await this.applyTickers(tickers, mapping);
        continue;
      }
      mapping = await this.pairs.matchPairs(latestBySymbol);
      // Only changed pairs are sent, so every price seen on this connection is still current.
      const eventTime = max(tickers.map((ticker) => ticker.eventTime));
      const confirmedTickers = [...latestBySymbol.values()].map((ticker) => ({
        ...ticker,
        eventTime,
      }));
      confirmedAtMs = Date.now();
      await this.applyTickers(confirmedTickers, mapping);
      await this.health.recordSuccess(SOURCE_NAME);
    }
  }

  private async applyTickers(tickers: Ticker[], mapping: PairMapping): Promise<void> {
    const quotes = tickers.flatMap((ticker) => {
      const coinId = mapping.coinIdsBySymbol.get(ticker.symbol);
      return coinId ? [toPriceQuote(ticker, coinId, mapping.usdPerUsdt)] : [];
    });
    await this.prices.applyQuotes(quotes, 'exchange');
  }
}
