import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { BitcoinClosesRepository } from './bitcoin-closes.repository.js';
import { MIN_SENTIMENT_STORY_COUNT } from './coin-sentiment.query.js';
import { calculateFearGreed, FEAR_GREED_WINDOW_DAYS, getFearGreedLabel } from './fear-greed.js';
import { IndexReadingsRepository } from './index-readings.repository.js';
import { FEAR_GREED_COMPUTED } from './indices.events.js';
import type { FearGreed, FearGreedReading } from './indices.schemas.js';
import { fearGreedReadings, type FearGreedRow } from './indices.tables.js';
import { SentimentRepository } from './sentiment.repository.js';
import { getUtcDateDaysAgo } from './utc-dates.js';

const HISTORY_DAYS = 30;
const JOB_INTERVAL_MS = 5000;

@Injectable()
export class FearGreedService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly readings: IndexReadingsRepository,
    private readonly bitcoinCloses: BitcoinClosesRepository,
    private readonly sentiment: SentimentRepository,
    private readonly jobs: JobRegistry,
    private readonly events: EventEmitter2,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: 'compute-fear-greed',
      intervalMs: JOB_INTERVAL_MS,
      run: () => this.computeMissingReadings(),
    });
  }

  async getFearGreed(): Promise<FearGreed> {
    const rows = await this.readings.listFearGreedReadings(getUtcDateDaysAgo(HISTORY_DAYS));
    const latestRow = rows.at(-1);
    if (!latestRow) {
      return { current: null, history: [] };
    }
    const { momentum, volatility, sentiment } = latestRow;
    return {
      current: { ...toReading(latestRow), components: { momentum, volatility, sentiment } },
      history: rows.map(toReading),
    };
  }

  private async computeMissingReadings(): Promise<void> {
    const days = await this.bitcoinCloses.listPendingDays({
      table: fearGreedReadings,
      historyDays: HISTORY_DAYS,
      windowDays: FEAR_GREED_WINDOW_DAYS,
    });
    if (days.length === 0 || !(await this.isNewsComplete())) {
      return;
    }
    const rows: FearGreedRow[] = [];
    for (const { date, closes } of days) {
      const scores = calculateFearGreed(closes, await this.getMeanSentimentBefore(date));
      rows.push({ date, ...scores, computedAt: new Date() });
    }
    await this.readings.insertFearGreedReadings(rows);
    if (rows.at(-1)?.date === getUtcDateDaysAgo(0)) {
      await this.events.emitAsync(FEAR_GREED_COMPUTED);
    }
  }

  /** After a boot, prices can arrive before the stories of the previous day. */
  private async isNewsComplete(): Promise<boolean> {
    const startOfToday = new Date(getUtcDateDaysAgo(0));
    const polledFeedCount = await this.sentiment.countFeedsPolledUntil(startOfToday);
    return polledFeedCount >= new Set(this.config.NEWS_FEED_URLS).size;
  }

  private async getMeanSentimentBefore(date: string): Promise<number | null> {
    const { meanScore, storyCount } = await this.sentiment.getMarketSentiment(new Date(date));
    return storyCount < MIN_SENTIMENT_STORY_COUNT ? null : Number(meanScore);
  }
}

function toReading({ date, value }: FearGreedRow): FearGreedReading {
  return { date, value, label: getFearGreedLabel(value) };
}
