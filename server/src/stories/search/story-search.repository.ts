import { Injectable } from '@nestjs/common';
import { desc, max, min, type SQL, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../../database/database.js';
import type { StoryPageQuery } from '../stories.schemas.js';
import { stories } from '../stories.tables.js';
import { selectEpochWeek } from './search-vector.js';
import { matchCandidates, matchContent, matchTimeRange } from './story-conditions.js';

const NEWEST_FIRST = sql`${desc(stories.publishedAt)}, ${desc(stories.id)}`;

/** How many stories are tested in time order for each one that a query asks for. */
const SCANNED_STORIES_PER_MATCH = 20;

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
    return isComplete ? storyIds : this.searchWeekByWeek(query);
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
  private searchWeekByWeek(query: StoryPageQuery): Promise<string[]> {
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
          WHERE ${matchCandidates(query, week)} AND ${matchContent(query, week)}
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
