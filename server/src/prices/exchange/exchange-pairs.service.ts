import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import { SourceHealthService } from '../../health/source-health.service.js';
import { JobRegistry } from '../../jobs/job-registry.js';
import { BackfillsRepository } from '../history/backfills.repository.js';
import { ExchangePairsRepository } from './exchange-pairs.repository.js';
import { PriceStreamSource, type Ticker } from './price-stream-source.js';
import { convertUsdtToUsd, doPricesAgree } from './ticker-rules.js';

const SOURCE_NAME = 'exchange-rest';
const POLL_INTERVAL_MS = 5 * millisecondsInMinute;

/** What is needed to turn a ticker into a coin's USD quote. */
export interface PairMapping {
  coinIdsBySymbol: Map<string, string | null>;
  usdPerUsdt: string;
}

@Injectable()
export class ExchangePairsService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly source: PriceStreamSource,
    private readonly repository: ExchangePairsRepository,
    private readonly backfills: BackfillsRepository,
    private readonly jobs: JobRegistry,
    private readonly health: SourceHealthService,
  ) {}

  onModuleInit(): void {
    const isConfigured = this.config.EXCHANGE_REST_URL !== undefined;
    this.health.registerSource(SOURCE_NAME, isConfigured);
    if (isConfigured) {
      this.jobs.registerRecurringJob({
        name: 'poll-exchange-pairs',
        intervalMs: POLL_INTERVAL_MS,
        runsFirst: true,
        run: (signal) =>
          this.health.trackAttempt(SOURCE_NAME, signal, () => this.pollPairs(signal)),
      });
    }
  }

  /** Gives each unmatched pair to the best-ranked coin whose symbol and price agree with it. */
  async matchPairs(tickersBySymbol: Map<string, Ticker>): Promise<PairMapping> {
    const usdPerUsdt = await this.repository.getUsdPerUsdt();
    for (const { symbol, coinId, catalogPriceUsd } of await this.repository.listMatchCandidates()) {
      const ticker = tickersBySymbol.get(symbol);
      if (ticker === undefined || catalogPriceUsd === null) {
        continue;
      }
      if (doPricesAgree(convertUsdtToUsd(ticker.last, usdPerUsdt), catalogPriceUsd)) {
        await this.repository.saveMatch(symbol, coinId);
        // Candles reach further back than the catalog's charts.
        await this.backfills.markAllMissing(coinId);
      }
    }
    return { coinIdsBySymbol: await this.repository.listCoinIdsBySymbol(), usdPerUsdt };
  }

  async listMatchedCoinIds(): Promise<string[]> {
    const coinIdsBySymbol = await this.repository.listCoinIdsBySymbol();
    return [...coinIdsBySymbol.values()].filter((coinId) => coinId !== null);
  }

  private async pollPairs(signal: AbortSignal): Promise<void> {
    await this.repository.replacePairs(await this.source.listTradingPairs(signal));
  }
}
