import { Injectable } from '@nestjs/common';
import { eq, inArray, lt, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { matchUnlockedRows } from '../database/unlocked-rows.js';
import {
  type PushChannel,
  type PushContent,
  pushOutbox,
  type PushOutboxRow,
  type PushTokenRow,
} from './notifications.tables.js';

const MAX_BACKOFF_EXPONENT = 6;

export type UserPush = PushContent & { userId: string };

type ClaimedPush = PushContent &
  Pick<PushOutboxRow, 'id' | 'channel'> & {
    createdAtMs: number;
    /** Null when the session has lost its token since the push was enqueued. */
    device: Pick<PushTokenRow, 'token' | 'platform'> | null;
  };

@Injectable()
export class PushOutboxRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Inserts a row for each device of each user who has `channel` on. Returns the row count. */
  async insertPushes(
    channel: PushChannel,
    pushes: UserPush[],
    transaction: Database,
  ): Promise<number> {
    const now = new Date();
    const isChannelOn = channel === 'alerts' ? sql`users.notify_alerts` : sql`users.notify_stories`;
    // Only a deletion conflicts with KEY SHARE, so a skipped session is one that is signing out.
    const { rowCount } = await transaction.execute(sql`
      INSERT INTO push_outbox (session_id, channel, title, message, path, next_attempt_at, created_at)
      SELECT device.id, ${channel}, push.title, push.message, push.path, ${now}, ${now}
      FROM json_to_recordset(${JSON.stringify(pushes)})
        AS push("userId" uuid, title text, message text, path text)
      CROSS JOIN LATERAL (
        SELECT sessions.id FROM users
        JOIN sessions ON sessions.user_id = users.id
        JOIN push_tokens ON push_tokens.session_id = sessions.id
        WHERE users.id = push."userId" AND ${isChannelOn}
        FOR KEY SHARE OF sessions SKIP LOCKED
      ) AS device
    `);
    return rowCount ?? 0;
  }

  /** Hides up to `limit` due pushes from other senders until `leaseEndsAt`, and returns them. */
  async claimPushes(
    channel: PushChannel,
    limit: number,
    leaseEndsAt: Date,
  ): Promise<ClaimedPush[]> {
    const { rows } = await this.database.execute<ClaimedPush>(sql`
      UPDATE push_outbox
      SET attempt_count = attempt_count + 1, next_attempt_at = ${leaseEndsAt}
      WHERE id = ANY(ARRAY(
        SELECT id FROM push_outbox
        WHERE channel = ${channel} AND next_attempt_at <= ${new Date()}
        ORDER BY next_attempt_at
        LIMIT ${limit}
        FOR UPDATE SKIP LOCKED
      ))
      RETURNING id, channel, title, message, path, (
        SELECT json_build_object('token', token, 'platform', platform) FROM push_tokens
        WHERE push_tokens.session_id = push_outbox.session_id
      ) AS device, date_part('epoch', created_at) * 1000 AS "createdAtMs"
    `);
    return rows;
  }

  /** The delay doubles with each attempt, from 1 to 64 seconds, and is at least `minDelayMs`. */
  async scheduleRetry(ids: string[], minDelayMs: number): Promise<void> {
    const backoffSeconds = sql`2 ^ least(attempt_count - 1, ${MAX_BACKOFF_EXPONENT})`;
    const delay = sql`make_interval(secs => greatest(${backoffSeconds}, ${minDelayMs / 1000}))`;
    await this.database
      .update(pushOutbox)
      .set({ nextAttemptAt: sql`${new Date()}::timestamptz + ${delay}` })
      .where(matchUnlockedRows(pushOutbox, inArray(pushOutbox.id, ids)));
  }

  /**
   * A concurrent claim briefly locks rows that it then rejects. Skipping those would send them
   * again, so they are awaited one at a time, which cannot deadlock.
   */
  async deletePushes(ids: string[]): Promise<void> {
    const deletedRows = await this.database
      .delete(pushOutbox)
      .where(matchUnlockedRows(pushOutbox, inArray(pushOutbox.id, ids)))
      .returning({ id: pushOutbox.id });
    const deletedIds = new Set(deletedRows.map(({ id }) => id));
    for (const lockedId of ids.filter((id) => !deletedIds.has(id))) {
      await this.database.delete(pushOutbox).where(eq(pushOutbox.id, lockedId));
    }
  }

  async deletePushesBefore(time: Date): Promise<void> {
    await this.database
      .delete(pushOutbox)
      .where(matchUnlockedRows(pushOutbox, lt(pushOutbox.createdAt, time)));
  }
}
