import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import {
  MAX_ANNOUNCEMENT_DELAY_HOURS,
  type StoryHeadline,
} from '../../notifications/story-pushes.repository.js';
import type { WhaleTransferRow } from '../../whales/whales.tables.js';
import { type DueAlert, FIRING_BATCH_SIZE, lockArmedAlerts } from './armed-alerts.query.js';

const MAX_TRANSFER_AGE_HOURS = 1;

/** A block's timestamp is set before the block is mined, and has no fraction of a second. */
const BLOCK_TIME_TOLERANCE_SECONDS = 60;

const HAS_NO_OPERATOR = sql`window_hours IS NULL AND operator IS NULL AND was_above IS NULL`;

export type TransferSummary = Pick<
  WhaleTransferRow,
  'id' | 'asset' | 'amount' | 'usdValue' | 'fromLabel' | 'toLabel'
>;
export type DueWhaleAlert = DueAlert & { transfer: TransferSummary };
export type DueNewsAlert = DueAlert & { story: StoryHeadline };

/** Finds due alerts of the types that a single occurrence fires: a transfer or a story. */
@Injectable()
export class OccurrenceAlertsRepository {
  /** Pairs each alert with its largest match. Any non-empty result may be a partial batch. */
  async lockDueWhaleAlerts(now: Date, transaction: Database): Promise<DueWhaleAlert[]> {
    const isLargeEnough = sql`${HAS_NO_OPERATOR} AND threshold <= transfer.usd_value`;
    const dueAlerts = lockArmedAlerts(
      'whale',
      [
        sql`coin_id = transfer.coin_id AND ${isLargeEnough}`,
        sql`coin_id IS NULL AND ${isLargeEnough}`,
      ],
      sql`${wasArmedAt(sql`transfer.detected_at`)}
        AND armed_at < transfer.ts + make_interval(secs => ${BLOCK_TIME_TOLERANCE_SECONDS})`,
    );
    const { rows } = await transaction.execute<DueWhaleAlert>(sql`
      SELECT DISTINCT ON ("alertId") * FROM (
        SELECT alert.*, json_build_object(
          'id', transfer.id, 'asset', asset, 'amount', amount::text, 'usdValue', usd_value::text,
          'fromLabel', from_label, 'toLabel', to_label
        ) AS transfer
        FROM (
          SELECT * FROM whale_transfers
          WHERE ts >= ${subHours(now, MAX_TRANSFER_AGE_HOURS)}
          ORDER BY usd_value DESC
        ) AS transfer
        CROSS JOIN LATERAL ${dueAlerts} AS alert
        ORDER BY transfer.usd_value DESC
        LIMIT ${FIRING_BATCH_SIZE}
      ) AS matches
      ORDER BY "alertId", (transfer->>'usdValue')::numeric DESC
    `);
    return rows;
  }

  /** Pairs each alert with one matching story. Any non-empty result may be a partial batch. */
  async lockDueNewsAlerts(now: Date, transaction: Database): Promise<DueNewsAlert[]> {
    const storyCoinIds = sql`ARRAY(SELECT coin_id FROM story_coins WHERE story_id = stories.id)`;
    const dueAlerts = lockArmedAlerts(
      'breaking_news',
      [sql`coin_id = ANY(${storyCoinIds})`, sql`coin_id IS NULL`],
      wasArmedAt(sql`stories.announceable_at`),
    );
    const { rows } = await transaction.execute<DueNewsAlert>(sql`
      SELECT DISTINCT ON ("alertId") * FROM (
        SELECT alert.*, json_build_object('id', stories.id, 'title', stories.title) AS story
        FROM stories CROSS JOIN LATERAL ${dueAlerts} AS alert
        WHERE stories.announceable_at >= ${subHours(now, MAX_ANNOUNCEMENT_DELAY_HOURS)}
        LIMIT ${FIRING_BATCH_SIZE}
      ) AS matches
    `);
    return rows;
  }
}

/** Whether the alert was armed at `time` and has not fired since. */
function wasArmedAt(time: SQL): SQL {
  return sql`armed_at <= ${time} AND (last_fired_at IS NULL OR last_fired_at < ${time})`;
}
