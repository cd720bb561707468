import { Injectable } from '@nestjs/common';
import { subHours, subMinutes } from 'date-fns';
import { and, eq, gte, isNull, lt, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { matchUnlockedRows } from '../database/unlocked-rows.js';
import { stories, type StoryRow } from '../stories/stories.tables.js';
import { announcedStories, storyPushes } from './notifications.tables.js';

/** After this long, a breaking story is too old to notify anyone of. */
export const MAX_ANNOUNCEMENT_DELAY_HOURS = 1;

const MIN_PUSH_INTERVAL_MINUTES = 15;
const LIMIT_WINDOW_HOURS = 24;
const MAX_PUSH_COUNT_PER_WINDOW = 6;

export type StoryHeadline = Pick<StoryRow, 'id' | 'title'>;
export type StoryRecipient = { userId: string; story: StoryHeadline };

@Injectable()
export class StoryPushesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listUnannouncedStories(): Promise<StoryHeadline[]> {
    const earliestTime = subHours(new Date(), MAX_ANNOUNCEMENT_DELAY_HOURS);
    return this.database
      .select({ id: stories.id, title: stories.title })
      .from(stories)
      .leftJoin(announcedStories, eq(announcedStories.storyId, stories.id))
      .where(and(gte(stories.announceableAt, earliestTime), isNull(announcedStories.storyId)))
      .orderBy(stories.announceableAt, stories.id);
  }

  async markAnnounced(storyId: string): Promise<void> {
    await this.database
      .insert(announcedStories)
      .values({ storyId, createdAt: new Date() })
      .onConflictDoNothing();
  }

  /**
   * Records a push of the story for the next `limit` users, by id, who have story notifications on
   * and are within the limits. Returns their ids in order.
   */
  async claimSubscribers(
    storyId: string,
    { afterUserId, limit }: { afterUserId: string | undefined; limit: number },
    transaction: Database,
  ): Promise<string[]> {
    const now = new Date();
    const { rows } = await transaction.execute<{ userId: string }>(sql`
      WITH inserted AS (
        INSERT INTO story_pushes (user_id, story_id, created_at)
        SELECT id, ${storyId}, ${now} FROM users
        WHERE notify_stories
          AND ${afterUserId === undefined ? sql`true` : sql`id > ${afterUserId}`}
          AND NOT EXISTS (
            SELECT FROM story_pushes AS push
            WHERE push.user_id = users.id AND push.created_at > ${subHours(now, LIMIT_WINDOW_HOURS)}
            HAVING count(*) >= ${MAX_PUSH_COUNT_PER_WINDOW}
              OR max(push.created_at) > ${subMinutes(now, MIN_PUSH_INTERVAL_MINUTES)}
              OR bool_or(push.story_id = ${storyId})
          )
        ORDER BY id
        LIMIT ${limit}
        FOR KEY SHARE SKIP LOCKED
        RETURNING user_id
      )
      SELECT user_id AS "userId" FROM inserted ORDER BY user_id
    `);
    return rows.map(({ userId }) => userId);
  }

  /**
   * Records a push for each of `recipients` who has alert notifications on and has had no push of
   * that story. Returns each of those once.
   */
  async claimAlertRecipients(
    recipients: StoryRecipient[],
    transaction: Database,
  ): Promise<StoryRecipient[]> {
    const { rows } = await transaction.execute<StoryRecipient>(sql`
      WITH inserted AS (
        INSERT INTO story_pushes (user_id, story_id, created_at)
        SELECT users.id, (recipient.story->>'id')::uuid, ${new Date()}
        FROM json_to_recordset(${JSON.stringify(recipients)}) AS recipient("userId" uuid, story json)
        JOIN users ON users.id = recipient."userId" AND users.notify_alerts
        ON CONFLICT DO NOTHING
        RETURNING user_id, story_id
      )
      SELECT user_id AS "userId", json_build_object('id', stories.id, 'title', title) AS story
      FROM inserted JOIN stories ON stories.id = inserted.story_id
    `);
    return rows;
  }

  /** Deletes the rows that no longer affect a limit or an announcement. */
  async deleteExpiredRows(): Promise<void> {
    const windowStart = subHours(new Date(), LIMIT_WINDOW_HOURS);
    await this.database
      .delete(storyPushes)
      .where(matchUnlockedRows(storyPushes, lt(storyPushes.createdAt, windowStart)));
    await this.database.delete(announcedStories).where(lt(announcedStories.createdAt, windowStart));
  }
}
