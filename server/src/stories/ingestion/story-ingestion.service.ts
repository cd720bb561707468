import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { compareAsc, subYears } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import PQueue from 'p-queue';
import { BroadcastService } from '../../database/broadcast.service.js';
import { JobRegistry } from '../../jobs/job-registry.js';
import type { Feed } from '../feeds/clean-feed.js';
import { STORIES_STORED } from '../stories.events.js';
import { createCoinCatalog } from './coin-catalog.js';
import { StoryIngestionRepository } from './story-ingestion.repository.js';
import { StoryWriter } from './story-writer.js';

const DELETE_BATCH_SIZE = 1000;

@Injectable()
export class StoryIngestionService implements OnModuleInit {
  /** Feeds are stored one at a time, so that simultaneous reports of one event are merged. */
  private readonly feedQueue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly repository: StoryIngestionRepository,
    private readonly writer: StoryWriter,
    private readonly jobs: JobRegistry,
    private readonly events: EventEmitter2,
    private readonly broadcast: BroadcastService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: 'delete-expired-stories',
      intervalMs: millisecondsInHour,
      run: (signal) => this.deleteExpiredStories(signal),
    });
  }

  /** The items of a feed's first read are backfill, which never pushes. */
  async storeFeed(feed: Feed, isFirstRead: boolean, signal: AbortSignal): Promise<void> {
    const hasChanges = await this.feedQueue.add(() => this.storeItems(feed, isFirstRead, signal));
    if (hasChanges) {
      await this.notifyListeners();
    }
  }

  /** Tags the stories that were stored while the coin catalog was empty. */
  async tagPendingStories(signal: AbortSignal): Promise<void> {
    const storyIds = await this.repository.listUntaggedStoryIds();
    if (storyIds.length === 0) {
      return;
    }
    const catalog = createCoinCatalog(await this.repository.listCoins());
    if (catalog.isEmpty) {
      return;
    }
    for (const storyId of storyIds) {
      signal.throwIfAborted();
      await this.writer.recomposeStory(storyId, catalog);
    }
    await this.notifyListeners();
  }

  /** Returns whether any story was created or changed. */
  private async storeItems(
    feed: Feed,
    isFirstRead: boolean,
    signal: AbortSignal,
  ): Promise<boolean> {
    const now = new Date();
    const retentionStart = getRetentionStart();
    const items = feed.items
      .filter(({ declaredAt }) => declaredAt === null || declaredAt >= retentionStart)
      .toSorted((first, second) => compareAsc(first.declaredAt ?? now, second.declaredAt ?? now));
    if (items.length === 0) {
      return false;
    }
    const publisher = await this.repository.findOrInsertPublisher(feed.publisher);
    const catalog = createCoinCatalog(await this.repository.listCoins());
    let hasChanges = false;
    for (const item of items) {
      signal.throwIfAborted();
      const wasStored = await this.writer.storeItem(item, { publisher, catalog, isFirstRead, now });
      hasChanges ||= wasStored;
    }
    return hasChanges;
  }

  private async notifyListeners(): Promise<void> {
    await this.broadcast.publish('stories');
    await this.events.emitAsync(STORIES_STORED);
  }

  private async deleteExpiredStories(signal: AbortSignal): Promise<void> {
    let deletedCount: number;
    do {
      deletedCount = await this.repository.deleteStoriesBefore(
        getRetentionStart(),
        DELETE_BATCH_SIZE,
      );
    } while (deletedCount === DELETE_BATCH_SIZE && !signal.aborted);
  }
}

function getRetentionStart(): Date {
  return subYears(new Date(), 1);
}
