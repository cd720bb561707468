import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInHour } from 'date-fns/constants';
import { type Database, InjectDatabase } from '../database/database.js';
import { acquireTransactionLock } from '../database/transaction-lock.js';
import { JobRegistry } from '../jobs/job-registry.js';
import type { PushContent } from './notifications.tables.js';
import { PushOutboxService } from './push-outbox.service.js';
import {
  type StoryHeadline,
  StoryPushesRepository,
  type StoryRecipient,
} from './story-pushes.repository.js';

const FAN_OUT_BATCH_SIZE = 2000;

/** Serialises writes to `story_pushes`, so that the limits hold with several workers. */
const LOCK_NAME = 'story-pushes';

@Injectable()
export class StoryPushesService implements OnModuleInit {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: StoryPushesRepository,
    private readonly outbox: PushOutboxService,
    private readonly jobs: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: 'prune-story-pushes',
      intervalMs: millisecondsInHour,
      run: () => this.repository.deleteExpiredRows(),
    });
  }

  /** Pushes each new breaking story. An interrupted fan-out resumes without repeating a push. */
  async announceStories(): Promise<void> {
    for (const story of await this.repository.listUnannouncedStories()) {
      let userIds: string[] = [];
      do {
        userIds = await this.enqueueBatch(story, userIds.at(-1));
      } while (userIds.length === FAN_OUT_BATCH_SIZE);
      await this.repository.markAnnounced(story.id);
    }
  }

  /** Enqueues the pushes of `breaking_news` alerts. Each replaces its user's story push. */
  async enqueueAlertPushes(recipients: StoryRecipient[], transaction: Database): Promise<void> {
    await acquireTransactionLock(transaction, LOCK_NAME);
    const newRecipients = await this.repository.claimAlertRecipients(recipients, transaction);
    const pushes = newRecipients.map(({ userId, story }) => ({ userId, ...buildStoryPush(story) }));
    await this.outbox.enqueuePushes('alerts', pushes, transaction);
  }

  private enqueueBatch(story: StoryHeadline, afterUserId: string | undefined): Promise<string[]> {
    return this.database.transaction(async (transaction) => {
      await acquireTransactionLock(transaction, LOCK_NAME);
      const page = { afterUserId, limit: FAN_OUT_BATCH_SIZE };
      const userIds = await this.repository.claimSubscribers(story.id, page, transaction);
      const pushes = userIds.map((userId) => ({ userId, ...buildStoryPush(story) }));
      await this.outbox.enqueuePushes('stories', pushes, transaction);
      return userIds;
    });
  }
}

function buildStoryPush({ id, title }: StoryHeadline): PushContent {
  return { title: 'Breaking news', message: title, path: `stories/${id}` };
}
