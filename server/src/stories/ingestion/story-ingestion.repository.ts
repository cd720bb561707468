import { Injectable } from '@nestjs/common';
import { and, arrayContains, between, desc, eq, inArray, lt, not, or, sql } from 'drizzle-orm';
import { coins } from '../../coins/coins.tables.js';
import { type Database, InjectDatabase } from '../../database/database.js';
import { getOnlyRow } from '../../database/rows.js';
import type { ItemContent } from '../feeds/clean-feed.js';
import {
  type PublisherRow,
  publishers,
  stories,
  storyCoins,
  type StoryRow,
  type StorySourceRow,
  storySources,
} from '../stories.tables.js';
import type { CatalogCoin } from './coin-catalog.js';
import type { ComposedStory } from './compose-story.js';

@Injectable()
export class StoryIngestionRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listCoins(): Promise<CatalogCoin[]> {
    return this.database
      .select({ id: coins.id, symbol: coins.symbol, name: coins.name, rank: coins.rank })
      .from(coins);
  }

  /** A known publisher keeps its first name, which users' saved filters refer to. */
  async findOrInsertPublisher(publisher: PublisherRow): Promise<PublisherRow> {
    await this.database.insert(publishers).values(publisher).onConflictDoNothing();
    return getOnlyRow(
      await this.database.select().from(publishers).where(eq(publishers.id, publisher.id)),
    );
  }

  /** Returns the sources with the item's URL or, within its publisher, its guid, newest first. */
  listEditions(
    publisherId: string,
    { guid, canonicalUrl }: ItemContent,
  ): Promise<StorySourceRow[]> {
    const hasSameGuid =
      guid === null
        ? undefined
        : and(eq(storySources.publisherId, publisherId), eq(storySources.guid, guid));
    return this.database
      .select()
      .from(storySources)
      .where(or(eq(storySources.canonicalUrl, canonicalUrl), hasSameGuid))
      .orderBy(desc(storySources.publishedAt));
  }

  /** Returns the stories between `from` and `to` that the publisher does not carry, newest first. */
  listMergeCandidates(
    publisherName: string,
    from: Date,
    to: Date,
  ): Promise<Pick<StoryRow, 'id' | 'title' | 'coinIds'>[]> {
    return this.database
      .select({ id: stories.id, title: stories.title, coinIds: stories.coinIds })
      .from(stories)
      .where(
        and(
          between(stories.publishedAt, from, to),
          not(arrayContains(stories.sourceNames, [publisherName])),
        ),
      )
      .orderBy(desc(stories.publishedAt));
  }

  async listUntaggedStoryIds(): Promise<string[]> {
    const rows = await this.database
      .select({ id: stories.id })
      .from(stories)
      .where(eq(stories.needsTagging, true));
    return rows.map(({ id }) => id);
  }

  /** Inserts or updates the story, and replaces its sources and coin tags. */
  saveStory(story: ComposedStory, sources: StorySourceRow[]): Promise<void> {
    const { id: storyId, ...columns } = story;
    const { coinIds, publishedAt } = story;
    const announceableAt = sql`coalesce(${stories.announceableAt}, excluded.announceable_at)`;
    return this.database.transaction(async (transaction) => {
      await transaction
        .insert(stories)
        .values(story)
        .onConflictDoUpdate({ target: stories.id, set: { ...columns, announceableAt } });
      await transaction.delete(storySources).where(eq(storySources.storyId, storyId));
      await transaction.insert(storySources).values(sources);
      await transaction.delete(storyCoins).where(eq(storyCoins.storyId, storyId));
      if (coinIds.length > 0) {
        const tags = coinIds.map((coinId) => ({ storyId, coinId, publishedAt }));
        await transaction.insert(storyCoins).values(tags);
      }
    });
  }

  /** Deletes up to `limit` stories, and returns how many. */
  async deleteStoriesBefore(time: Date, limit: number): Promise<number> {
    const expiredIds = this.database
      .select({ id: stories.id })
      .from(stories)
      .where(lt(stories.publishedAt, time))
      .limit(limit);
    const { rowCount } = await this.database.delete(stories).where(inArray(stories.id, expiredIds));
    return rowCount ?? 0;
  }
}
