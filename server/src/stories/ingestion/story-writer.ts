import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addHours, compareAsc, subHours } from 'date-fns';
import { findSameEvent } from '../curation/same-event.js';
import type { FeedItem } from '../feeds/clean-feed.js';
import { StoriesRepository } from '../stories.repository.js';
import type { PublisherRow, StorySourceRow } from '../stories.tables.js';
import type { CoinCatalog } from './coin-catalog.js';
import { composeStory } from './compose-story.js';
import {
  findStoredEdition,
  getPublicationTime,
  isRecentEnoughToPush,
  isRevision,
} from './item-rules.js';
import { StoryIngestionRepository } from './story-ingestion.repository.js';

const MERGE_WINDOW_HOURS = 24;

interface FeedContext {
  publisher: PublisherRow;
  catalog: CoinCatalog;
  isFirstRead: boolean;
  now: Date;
}

/** Turns feed items into stories. It reads before it writes, so calls must not overlap. */
@Injectable()
export class StoryWriter {
  constructor(
    private readonly stories: StoriesRepository,
    private readonly repository: StoryIngestionRepository,
  ) {}

  /** Returns whether `item` created or changed a story. */
  async storeItem(item: FeedItem, context: FeedContext): Promise<boolean> {
    const { publisher, catalog, now } = context;
    const editions = await this.repository.listEditions(publisher.id, item.content);
    const edition = findStoredEdition(item, editions, now);
    if (edition === undefined) {
      await this.saveSource(await this.createSource(item, context), catalog);
      return true;
    }
    // Another publisher's feed may link to an article, but may not rewrite it.
    if (edition.publisherId === publisher.id && isRevision(item, edition)) {
      await this.saveSource({ ...edition, ...item.content }, catalog);
      return true;
    }
    return false;
  }

  async recomposeStory(storyId: string, catalog: CoinCatalog): Promise<void> {
    await this.saveStory(await this.stories.listSources(storyId), catalog);
  }

  private async createSource(item: FeedItem, context: FeedContext): Promise<StorySourceRow> {
    const { publisher, isFirstRead, now } = context;
    const publicationTime = getPublicationTime(item, now);
    const publishedAt = publicationTime ?? now;
    const storyId = await this.findSameEventStoryId(item.content.title, publishedAt, context);
    return {
      ...item.content,
      storyId: storyId ?? randomUUID(),
      publisherId: publisher.id,
      publisherName: publisher.name,
      publishedAt,
      mayPush: !isFirstRead && publicationTime !== null && isRecentEnoughToPush(publishedAt, now),
    };
  }

  private async findSameEventStoryId(
    title: string,
    publishedAt: Date,
    { publisher, catalog }: FeedContext,
  ): Promise<string | undefined> {
    const candidates = await this.repository.listMergeCandidates(
      publisher.name,
      subHours(publishedAt, MERGE_WINDOW_HOURS),
      addHours(publishedAt, MERGE_WINDOW_HOURS),
    );
    const coinIds = catalog.findMentionedCoins(title).map(({ id }) => id);
    return findSameEvent({ title, coinIds }, candidates)?.id;
  }

  /** Adds `source` to its story, or replaces its publisher's earlier text. */
  private async saveSource(source: StorySourceRow, catalog: CoinCatalog): Promise<void> {
    const storedSources = await this.stories.listSources(source.storyId);
    const sources = storedSources
      .filter(({ publisherId }) => publisherId !== source.publisherId)
      .concat(source)
      .toSorted((first, second) => compareAsc(first.publishedAt, second.publishedAt));
    await this.saveStory(sources, catalog);
  }

  private saveStory(sources: StorySourceRow[], catalog: CoinCatalog): Promise<void> {
    return this.repository.saveStory(composeStory(sources, catalog, new Date()), sources);
  }
}
