import { Injectable } from '@nestjs/common';
import { desc, max, min, type SQL, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../../database/database.js';
import type { StoryFilter, StoryPageQuery } from '../stories.schemas.js';
import { stories } from '../stories.tables.js';
import { extractSearchTerms } from './search-terms.js';
import { MAX_STORED_PREFIX_LENGTH, selectEpochWeek } from './search-vector.js';
import { matchCandidates, matchContent, matchTimeRange } from './story-conditions.js';

const NEWEST_FIRST = sql`${desc(stories.publishedAt)}, ${desc(stories.id)}`;

/** How many stories are tested in time order for each one that a query asks for. */
const SCANNED_STORIES_PER_MATCH = 20;
const PREFIX_SAMPLE_SIZE = 300;
const COMMON_PREFIX_MATCH_COUNT = 10;

/**
 * A common filter is fastest when stories are tested in time order, and a rare one through the
 * inverted index. PostgreSQL cannot estimate which a combination is, and a wrong plan reads the
 * whole table, so this tries a bounded scan first and the index second.
 */
@Injectable()
export class StorySearchRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the ids of the newest `query.limit` stories that match. */
  async findStoryIds(query: StoryPageQuery): Promise<string[]> {
    const scanLimit = query.limit * SCANNED_STORIES_PER_MATCH;
    const storyIds = await this.scanNewestStories(query, scanLimit);
    const isComplete =
      storyIds.length === query.limit || !(await this.hasStoryAt(query, scanLimit));
    if (isComplete) {
      return storyIds;
    }
    const candidateText = query.q && (await this.shortenCommonPrefix(query.q));
    return this.searchWeekByWeek(query, { ...query, q: candidateText });
  }

  /**
   * The index reads every match of a long prefix, however rare the other words are. A last word
   * that is common is therefore cut to a stored prefix, which the index can skip through.
   */
  private async shortenCommonPrefix(text: string): Promise<string> {
    const terms = extractSearchTerms(text);
    const lastTerm = terms.at(-1) ?? '';
    if (lastTerm.length <= MAX_STORED_PREFIX_LENGTH) {
      return text;
    }
    const sampleQuery = { q: lastTerm, limit: COMMON_PREFIX_MATCH_COUNT };
    const storyIds = await this.scanNewestStories(sampleQuery, PREFIX_SAMPLE_SIZE);
    if (storyIds.length < COMMON_PREFIX_MATCH_COUNT) {
      return text;
    }
    return terms.with(-1, lastTerm.slice(0, MAX_STORED_PREFIX_LENGTH)).join(' ');
  }

  private scanNewestStories(query: StoryPageQuery, scanLimit: number): Promise<string[]> {
    return this.selectIds(sql`
      SELECT id FROM (
        SELECT * FROM ${stories} WHERE ${matchTimeRange(query)}
        ORDER BY ${NEWEST_FIRST} LIMIT ${scanLimit}
      ) AS stories
      WHERE ${matchContent(query, selectEpochWeek(stories.publishedAt))}
      ORDER BY ${NEWEST_FIRST} LIMIT ${query.limit}
    `);
  }

  private async hasStoryAt(query: StoryPageQuery, offset: number): Promise<boolean> {
    const storyIds = await this.selectIds(sql`
      SELECT id FROM ${stories} WHERE ${matchTimeRange(query)}
      ORDER BY ${NEWEST_FIRST} OFFSET ${offset} LIMIT 1
    `);
    return storyIds.length > 0;
  }

  /** Stops at the week that fills the limit. `OFFSET 0` hides the time index from the planner. */
  private searchWeekByWeek(query: StoryPageQuery, candidateFilter: StoryFilter): Promise<string[]> {
    const timeRange = matchTimeRange(query);
    const week = sql`weeks.week`;
    return this.selectIds(sql`
      SELECT matches.id
      FROM generate_series(
        (SELECT ${selectEpochWeek(max(stories.publishedAt))} FROM ${stories} WHERE ${timeRange}),
        (SELECT ${selectEpochWeek(min(stories.publishedAt))} FROM ${stories} WHERE ${timeRange}),
        -1
      ) WITH ORDINALITY AS weeks (week, position)
      CROSS JOIN LATERAL (
        SELECT id FROM (
          SELECT id, published_at FROM ${stories}
          WHERE ${matchCandidates(candidateFilter, week)} AND ${matchContent(query, week)}
          OFFSET 0
        ) AS stories
        WHERE ${timeRange}
        ORDER BY ${NEWEST_FIRST} LIMIT ${query.limit}
      ) AS matches
      ORDER BY weeks.position LIMIT ${query.limit}
    `);
  }

  private async selectIds(statement: SQL): Promise<string[]> {
    const { rows } = await this.database.execute<{ id: string }>(statement);
    return rows.map(({ id }) => id);
  }
}
