import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { FEAR_GREED_COMPUTED } from '../../indices/indices.events.js';
import { JobRegistry } from '../../jobs/job-registry.js';
import { StoryPushesService } from '../../notifications/story-pushes.service.js';
import { PRICES_UPDATED, type PricesUpdatedEvent } from '../../prices/prices.events.js';
import { STORIES_STORED } from '../../stories/stories.events.js';
import { WHALE_TRANSFERS_STORED } from '../../whales/whales.events.js';
import { type AlertType, alertTypeEnum } from '../alerts.tables.js';
import { AlertEvaluatorService } from './alert-evaluator.service.js';

const SWEEP_INTERVAL_MS = 60_000;
/** Percent moves cost the most, so those of more coins than this use two connections. */
const MAX_UNSPLIT_COIN_COUNT = 50;

/** Evaluates a type when its input changes. The sweep recovers whatever a lost event left due. */
@Injectable()
export class AlertTriggersService implements OnModuleInit {
  private readonly logger = new Logger(AlertTriggersService.name);

  constructor(
    private readonly evaluator: AlertEvaluatorService,
    private readonly storyPushes: StoryPushesService,
    private readonly jobs: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: 'sweep-alerts',
      intervalMs: SWEEP_INTERVAL_MS,
      run: () => this.sweepAlerts(),
    });
  }

  @OnEvent(PRICES_UPDATED)
  async handlePricesUpdated({ coinIds }: PricesUpdatedEvent): Promise<void> {
    await Promise.all([
      this.evaluateAlerts('price_level', coinIds),
      ...splitCoinIds(coinIds).map((ids) => this.evaluateAlerts('pct_move', ids)),
    ]);
  }

  /** Alerts go before the fan-out, so that their pushes use the alert queue and channel. */
  @OnEvent(STORIES_STORED)
  async handleStoriesStored(): Promise<void> {
    await this.evaluateAlerts('breaking_news');
    await this.evaluateAlerts('coin_sentiment');
    await this.announceStories();
  }

  @OnEvent(WHALE_TRANSFERS_STORED)
  handleWhaleTransfersStored(): Promise<void> {
    return this.evaluateAlerts('whale');
  }

  @OnEvent(FEAR_GREED_COMPUTED)
  handleFearGreedComputed(): Promise<void> {
    return this.evaluateAlerts('fear_greed');
  }

  private async sweepAlerts(): Promise<void> {
    for (const type of alertTypeEnum.enumValues) {
      await this.evaluateAlerts(type);
    }
    await this.announceStories();
  }

  /** A failure stops neither the other types nor the ingestion that emitted the event. */
  private evaluateAlerts(type: AlertType, coinIds?: string[]): Promise<void> {
    return this.evaluator
      .evaluateAlerts(type, coinIds)
      .catch((error: unknown) => this.logger.error({ message: 'Evaluation failed', type, error }));
  }

  private announceStories(): Promise<void> {
    return this.storyPushes
      .announceStories()
      .catch((error: unknown) => this.logger.error({ message: 'Story fan-out failed', error }));
  }
}

function splitCoinIds(coinIds: string[]): string[][] {
  if (coinIds.length <= MAX_UNSPLIT_COIN_COUNT) {
    return [coinIds];
  }
  return [0, 1].map((remainder) => coinIds.filter((_, index) => index % 2 === remainder));
}
