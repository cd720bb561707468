import { type SQL, sql } from 'drizzle-orm';
import type { AlertCondition } from '../alerts.schemas.js';
import type { AlertType } from '../alerts.tables.js';

/** The most alerts that one transaction fires, so that the first pushes of a large move go early. */
export const FIRING_BATCH_SIZE = 5000;

export type DueAlert = AlertCondition & {
  alertId: string;
  userId: string;
  coinSymbol: string | null;
};

/**
 * Locks the alert's user against deletion, and is false for a user who is being deleted. Without
 * it, an event's foreign key check would wait for a deletion that is waiting for the alert.
 */
export const IS_OWNER_LOCKED = sql`EXISTS (
  SELECT FROM users WHERE users.id = alerts.user_id FOR KEY SHARE SKIP LOCKED
)`;

/** The predicate of `alerts_armed_index`. */
export const IS_ARMED = sql`state = 'active' AND cooldown_ends_at IS NULL`;

/**
 * Builds a subquery of `DueAlert` rows: the armed alerts of `type` that lie in one of `ranges` and
 * satisfy `filter`. A range must constrain every column of `alerts_armed_index` after `type`. The
 * rows are locked; one that a user is changing is left to the next evaluation.
 */
export function lockArmedAlerts(type: AlertType, ranges: SQL[], filter: SQL): SQL {
  const scans = ranges.map(
    (range) => sql`
      SELECT * FROM (
        SELECT id AS "alertId", user_id AS "userId", type, coin_id AS "coinId", operator, threshold,
          window_hours AS "windowHours",
          (SELECT symbol FROM coins WHERE coins.id = alerts.coin_id) AS "coinSymbol"
        FROM alerts
        WHERE ${IS_ARMED} AND type = ${type} AND ${range} AND ${filter} AND ${IS_OWNER_LOCKED}
        FOR NO KEY UPDATE SKIP LOCKED
      ) AS locked`,
  );
  return sql`(${sql.join(scans, sql` UNION ALL `)})`;
}
