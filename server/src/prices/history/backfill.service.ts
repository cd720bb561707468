import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInHour } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import { calculateBackoffMs } from '../../http-client/backoff.js';
import { SourceThrottledError } from '../../http-client/source-throttled-error.js';
import { JobRegistry } from '../../jobs/job-registry.js';
import { CoinCatalogSource } from '../catalog/coin-catalog-source.js';
import { ExchangePairsRepository } from '../exchange/exchange-pairs.repository.js';
import { PriceStreamSource } from '../exchange/price-stream-source.js';
import { convertUsdtToUsd } from '../exchange/ticker-rules.js';
import type { TimedPrice } from '../price-quote.js';
import {
  BackfillsRepository,
  EPOCH,
  type PairFilter,
  type PendingBackfill,
} from './backfills.repository.js';
import { type BackfillStep, planBackfill } from './history-rules.js';
import { PricePointsRepository } from './price-points.repository.js';

const POLL_INTERVAL_MS = 2000;
const RETRY_BACKOFF = { initialDelayMs: 10_000, maxDelayMs: millisecondsInHour };
/** After this many failures a chart stops saying that it is loading. The retries continue. */
const MAX_LOADING_FAILURE_COUNT = 3;

@Injectable()
export class BackfillService implements OnModuleInit {
  private readonly logger = new Logger(BackfillService.name);

  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly backfills: BackfillsRepository,
    private readonly points: PricePointsRepository,
    private readonly pairs: ExchangePairsRepository,
    private readonly catalog: CoinCatalogSource,
    private readonly exchange: PriceStreamSource,
    private readonly jobs: JobRegistry,
  ) {}

  /** Each source has its own job, so the catalog's low rate limit does not delay the candles. */
  onModuleInit(): void {
    const hasExchange = this.config.EXCHANGE_REST_URL !== undefined;
    if (hasExchange) {
      this.registerJob('backfill-from-exchange', 'listed');
    }
    if (this.config.COIN_CATALOG_URL !== undefined) {
      this.registerJob('backfill-from-catalog', hasExchange ? 'unlisted' : 'all');
    }
  }

  /** Moves the coin to the front of the queue, and returns whether its history is loading. */
  async requestHistory(coinId: string): Promise<boolean> {
    const backfill = await this.backfills.findBackfill(coinId);
    if (backfill?.missingSince === null || this.config.COIN_CATALOG_URL === undefined) {
      return false;
    }
    if (!backfill?.viewedAt) {
      await this.backfills.addViewedCoin(coinId, new Date());
    }
    return (backfill?.failureCount ?? 0) < MAX_LOADING_FAILURE_COUNT;
  }

  private registerJob(name: string, filter: PairFilter): void {
    this.jobs.registerRecurringJob({
      name,
      intervalMs: POLL_INTERVAL_MS,
      run: (signal) => this.backfillPendingCoins(filter, signal),
    });
  }

  /** Stops at the first failure, so a source that is down gets one request per run. */
  private async backfillPendingCoins(filter: PairFilter, signal: AbortSignal): Promise<void> {
    await this.backfills.addRequiredCoins();
    let backfill = await this.backfills.findNextPending(filter, new Date());
    while (backfill !== undefined) {
      try {
        await this.backfillCoin(backfill, signal);
      } catch (error) {
        signal.throwIfAborted();
        await this.recordFailure(backfill, error);
        return;
      }
      backfill = await this.backfills.findNextPending(filter, new Date());
    }
  }

  private async backfillCoin(backfill: PendingBackfill, signal: AbortSignal): Promise<void> {
    const { coinId, pairSymbol, missingSince } = backfill;
    const now = new Date();
    for (const step of planBackfill(coinId, missingSince ?? EPOCH, now)) {
      const points =
        pairSymbol === null
          ? await this.catalog.listPrices(coinId, step.catalogDayCount, signal)
          : await this.listCandleCloses(pairSymbol, step, signal);
      const missingPoints = points.filter(({ ts }) => ts >= step.since && ts <= now);
      await this.points.insertMissingPoints(coinId, missingPoints);
    }
    await this.backfills.markComplete(backfill);
  }

  private async listCandleCloses(
    symbol: string,
    { since, spacingMinutes, candleInterval }: BackfillStep,
    signal: AbortSignal,
  ): Promise<TimedPrice[]> {
    const query = {
      symbol,
      interval: candleInterval,
      opensFrom: subMinutes(since, spacingMinutes),
    };
    const candles = await this.exchange.listCandles(query, signal);
    const usdPerUsdt = await this.pairs.getUsdPerUsdt();
    return candles.map(({ closesAt, close }) => ({
      ts: closesAt,
      priceUsd: convertUsdtToUsd(close, usdPerUsdt),
    }));
  }

  private async recordFailure(backfill: PendingBackfill, error: unknown): Promise<void> {
    // Throttling concerns the source, so the coin keeps its position in the queue.
    if (error instanceof SourceThrottledError) {
      return;
    }
    this.logger.warn({ message: 'Backfill failed', coinId: backfill.coinId, error });
    const delayMs = calculateBackoffMs(backfill.failureCount + 1, RETRY_BACKOFF);
    await this.backfills.markFailed(backfill, addMilliseconds(new Date(), delayMs));
  }
}
