import { hash } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMilliseconds, addMinutes } from 'date-fns';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import { SourceHealthService } from '../../health/source-health.service.js';
import { calculateBackoffMs, getRetryAfterMs } from '../../http-client/backoff.js';
import { JobRegistry } from '../../jobs/job-registry.js';
import { StoryIngestionService } from '../ingestion/story-ingestion.service.js';
import { cleanFeed } from './clean-feed.js';
import { FeedStatesRepository } from './feed-states.repository.js';
import type { FeedStateRow } from './feeds.tables.js';
import { fetchFeed } from './fetch-feed.js';
import { parseFeedXml } from './parse-feed.js';

const MAX_TTL_MINUTES = 60;
const MAX_BACKOFF_MS = millisecondsInHour;
const MAX_RETRY_AFTER_MS = millisecondsInDay;

interface FeedSubscription {
  id: string;
  url: string;
  healthName: string;
}

@Injectable()
export class FeedPollingService implements OnModuleInit {
  private readonly subscriptions: FeedSubscription[];
  private readonly intervalMs: number;

  constructor(
    @InjectConfig() config: AppConfig,
    private readonly jobs: JobRegistry,
    private readonly health: SourceHealthService,
    private readonly repository: FeedStatesRepository,
    private readonly ingestion: StoryIngestionService,
  ) {
    this.subscriptions = config.NEWS_FEED_URLS.map(createSubscription);
    this.intervalMs = config.NEWS_POLL_INTERVAL_SECONDS * 1000;
  }

  onModuleInit(): void {
    if (this.subscriptions.length === 0) {
      this.health.registerSource('news', false);
      return;
    }
    this.subscriptions.forEach(({ healthName }) => this.health.registerSource(healthName, true));
    this.jobs.registerRecurringJob({
      name: 'poll-news-feeds',
      intervalMs: this.intervalMs,
      run: (signal) => this.pollFeeds(signal),
    });
  }

  private async pollFeeds(signal: AbortSignal): Promise<void> {
    const states = await this.repository.listStates();
    await Promise.all(
      this.subscriptions.map((subscription) => {
        const state = states.find(({ id }) => id === subscription.id);
        return this.pollFeedIfDue(subscription, state, signal);
      }),
    );
    // This runs under the same job lock as the feeds, so that a story has one writer at a time.
    await this.ingestion.tagPendingStories(signal);
  }

  private async pollFeedIfDue(
    subscription: FeedSubscription,
    state: FeedStateRow | undefined,
    signal: AbortSignal,
  ): Promise<void> {
    if (state && state.nextPollAt > new Date()) {
      return;
    }
    try {
      await this.readFeed(subscription, state, signal);
      await this.health.recordSuccess(subscription.healthName);
    } catch (error) {
      // A shutdown is not a failure of the feed.
      if (!signal.aborted) {
        await this.health.recordFailure(subscription.healthName, error);
        await this.scheduleRetry(subscription.id, (state?.failureCount ?? 0) + 1, error);
      }
    }
  }

  private async readFeed(
    { id, url }: FeedSubscription,
    state: FeedStateRow | undefined,
    signal: AbortSignal,
  ): Promise<void> {
    const startedAt = new Date();
    const response = await fetchFeed(url, state, signal);
    let ttlMinutes = state?.ttlMinutes ?? 0;
    if (response !== null) {
      const rawFeed = parseFeedXml(response.xml);
      const isFirstRead = !state?.lastSuccessAt;
      await this.ingestion.storeFeed(cleanFeed(rawFeed, url), isFirstRead, signal);
      ttlMinutes = clampTtlMinutes(rawFeed.ttlMinutes);
    }
    // The validators are saved last, so a feed that was stored in part is read again.
    await this.repository.saveState({
      id,
      ...response?.validators,
      ttlMinutes,
      failureCount: 0,
      lastSuccessAt: startedAt,
      nextPollAt: addMinutes(startedAt, ttlMinutes),
    });
  }

  private async scheduleRetry(id: string, failureCount: number, error: unknown): Promise<void> {
    const backoffMs = calculateBackoffMs(failureCount, {
      initialDelayMs: this.intervalMs,
      maxDelayMs: MAX_BACKOFF_MS,
    });
    const delayMs = Math.max(backoffMs, getRetryAfterMs(error, MAX_RETRY_AFTER_MS));
    const nextPollAt = addMilliseconds(new Date(), delayMs);
    await this.repository.saveState({ id, failureCount, nextPollAt });
  }
}

/** The health name omits all of `url` but its host, because any other part may hold a credential. */
function createSubscription(url: string, index: number): FeedSubscription {
  return {
    id: hash('sha256', url),
    url,
    healthName: `news:${index + 1}:${new URL(url).hostname}`,
  };
}

function clampTtlMinutes(ttlMinutes = 0): number {
  return Math.min(Math.max(Math.round(ttlMinutes), 0), MAX_TTL_MINUTES);
}
