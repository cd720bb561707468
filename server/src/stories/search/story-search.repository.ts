import { Injectable } from '@nestjs/common';
import { desc, type SQL, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../../database/database.js';
import type { StoryFilter, StoryPageQuery } from '../stories.schemas.js';
import { stories } from '../stories.tables.js';
import { listAllWeeks, listNewestDays, type Periods } from './search-periods.js';
import { extractSearchTerms } from './search-terms.js';
import { MAX_STORED_PREFIX_LENGTH, selectEpochDay, selectWeek } from './search-vector.js';
import { matchCandidates, matchContent, matchTimeRange } from './story-conditions.js';

const NEWEST_FIRST = sql`${desc(stories.publishedAt)}, ${desc(stories.id)}`;

/** How many stories are tested in time order for each one that a query asks for. */
const SCANNED_STORIES_PER_MATCH = 10;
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
    const candidateFilter = { ...query, q: candidateText };
    const timeRange = matchTimeRange(query);
    // The index yields all of a period's matches at once, so a filter with many tries days first.
    if (storyIds.length > 0) {
      const recentIds = await this.searchPeriods(listNewestDays(timeRange), query, candidateFilter);
      if (recentIds.length === query.limit) {
        return recentIds;
      }
    }
    return this.searchPeriods(listAllWeeks(timeRange), query, candidateFilter);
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
      WHERE ${matchContent(query, selectWeek(selectEpochDay(stories.publishedAt)))}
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

  /** Stops at the period that fills the limit. `OFFSET 0` hides the time index from the planner. */
  private searchPeriods(
    periods: Periods,
    query: StoryPageQuery,
    candidateFilter: StoryFilter,
  ): Promise<string[]> {
    const period = sql`periods.period`;
    const week = periods.selectWeek(period);
    return this.selectIds(sql`
      SELECT matches.id
      FROM ${periods.series} WITH ORDINALITY AS periods (period, position)
      CROSS JOIN LATERAL (
        SELECT id FROM (
          SELECT id, published_at FROM ${stories}
          WHERE ${periods.matchPeriod(period)}
            AND ${matchCandidates(candidateFilter, week)}
            AND ${matchContent(query, week)}
          OFFSET 0
        ) AS stories
        WHERE ${matchTimeRange(query)}
        ORDER BY ${NEWEST_FIRST} LIMIT ${query.limit}
      ) AS matches
      ORDER BY periods.position LIMIT ${query.limit}
    `);
  }

  private async selectIds(statement: SQL): Promise<string[]> {
    const { rows } = await this.database.execute<{ id: string }>(statement);
    return rows.map(({ id }) => id);
  }
}
