import { Injectable } from '@nestjs/common';
import { type SQL, sql } from 'drizzle-orm';
import { coins } from '../../coins/coins.tables.js';
import type { Database } from '../../database/database.js';
import type { Reading, ReadingType, Series } from '../readings/reading.js';
import { selectPercentMoves } from '../readings/readings.repository.js';
import {
  type DueAlert,
  FIRING_BATCH_SIZE,
  IS_ARMED,
  lockArmedAlerts,
} from './armed-alerts.query.js';

export type DueReadingAlert = DueAlert & { type: ReadingType; threshold: string; value: string };

const NARROW_PROBE_HOURS = 4;

const LEVEL_RANGES = [
  sql`operator = 'above' AND was_above IS NULL AND threshold < reading.value`,
  sql`operator = 'below' AND was_above IS NULL AND threshold > reading.value`,
  sql`operator = 'crosses' AND was_above = false AND threshold < reading.value`,
  sql`operator = 'crosses' AND was_above = true AND threshold >= reading.value`,
];

const MOVE_RANGES = [
  sql`operator = 'above' AND was_above IS NULL AND threshold < reading.value`,
  sql`operator = 'below' AND was_above IS NULL AND threshold < -reading.value`,
  sql`operator = 'crosses' AND was_above IS NULL AND threshold < abs(reading.value)`,
];

/** Finds due alerts of the types that compare a reading with a threshold. */
@Injectable()
export class ReadingAlertsRepository {
  async listCoinIds(transaction: Database): Promise<string[]> {
    const rows = await transaction.select({ id: coins.id }).from(coins);
    return rows.map(({ id }) => id);
  }

  /**
   * Returns the windows whose move has passed the lowest threshold of their armed `pct_move` alerts.
   * It probes the index once per window and operator, and most windows never leave the database.
   */
  async listDueWindows(coinIds: string[], now: Date, transaction: Database): Promise<Series[]> {
    const { rows } = await transaction.execute<Series>(sql`
      WITH RECURSIVE lowest(coin_id, window_hours, operator, threshold) AS (
        SELECT unnest(${sql.param(coinIds)}::text[]), 0, 'above'::alert_operator, NULL::numeric
        UNION ALL
        SELECT next.* FROM lowest CROSS JOIN LATERAL (
          -- A probe reads every match on its index page, so a narrow range is tried first.
          ${selectNextLowest(sql`window_hours <= lowest.window_hours + ${NARROW_PROBE_HOURS}`)}
          UNION ALL ${selectNextLowest(sql`true`)}
          LIMIT 1
        ) AS next
      ), series AS (
        SELECT coin_id AS "coinId", window_hours AS "windowHours",
          min(threshold) FILTER (WHERE operator <> 'below') AS min_rise,
          min(threshold) FILTER (WHERE operator <> 'above') AS min_fall
        FROM lowest
        WHERE window_hours > 0
        GROUP BY coin_id, window_hours
      )
      SELECT "coinId", "windowHours" FROM ${selectPercentMoves(sql`series`, now)} AS moves
      WHERE value > min_rise OR -value > min_fall
    `);
    return rows;
  }

  /** `now` must precede the read of `readings`, so that an alert armed on a newer one is skipped. */
  async lockDueAlerts(
    type: ReadingType,
    readings: Reading[],
    now: Date,
    transaction: Database,
  ): Promise<DueReadingAlert[]> {
    const thresholdRanges = type === 'pct_move' ? MOVE_RANGES : LEVEL_RANGES;
    const ranges = thresholdRanges.map((range) => sql`${matchSeries(type)} AND ${range}`);
    const isNewReading = sql`(last_fired_at IS NULL OR last_fired_at < reading."observedAt")`;
    const { rows } = await transaction.execute<DueReadingAlert>(sql`
      SELECT alert.*, reading.value
      FROM ${toReadingTable(readings)}
      CROSS JOIN LATERAL ${lockArmedAlerts(type, ranges, sql`armed_at <= ${now} AND ${isNewReading}`)} AS alert
      LIMIT ${FIRING_BATCH_SIZE}
    `);
    return rows;
  }

  /** Gives a side to the `crosses` alerts that were armed while their input had no reading. */
  async initializeSides(
    type: ReadingType,
    readings: Reading[],
    now: Date,
    transaction: Database,
  ): Promise<void> {
    const range = sql`${matchSeries(type)} AND operator = 'crosses' AND was_above IS NULL`;
    await transaction.execute(sql`
      UPDATE alerts AS target SET was_above = reading.value > target.threshold
      FROM ${toReadingTable(readings)}
      CROSS JOIN LATERAL ${lockArmedAlerts(type, [range], sql`armed_at <= ${now}`)} AS alert
      WHERE target.id = alert."alertId"
    `);
  }

  async saveEvaluatedReadings(
    type: ReadingType,
    readings: Reading[],
    now: Date,
    transaction: Database,
  ): Promise<void> {
    await transaction.execute(sql`
      INSERT INTO evaluated_readings (type, coin_id, value, changed_at)
      SELECT ${type}, coalesce("coinId", ''), value, ${now} FROM ${toReadingTable(readings)}
      ON CONFLICT (type, coin_id) DO UPDATE SET value = excluded.value, changed_at = excluded.changed_at
      WHERE evaluated_readings.value <> excluded.value
    `);
  }
}

/** Builds a subquery for the lowest threshold of the window and operator that follow `lowest`. */
function selectNextLowest(range: SQL): SQL {
  return sql`(
    SELECT coin_id, window_hours, operator, threshold FROM alerts
    WHERE ${IS_ARMED} AND type = 'pct_move' AND coin_id = lowest.coin_id AND ${range}
      AND (window_hours, operator) > (lowest.window_hours, lowest.operator)
    ORDER BY window_hours, operator, was_above, threshold
    LIMIT 1
  )`;
}

function toReadingTable(readings: Reading[]): SQL {
  return sql`json_to_recordset(${JSON.stringify(readings)})
    AS reading("coinId" text, "windowHours" integer, value numeric, "observedAt" timestamptz)`;
}

/** `IS NOT DISTINCT FROM` would serve every type, but cannot use an index. */
function matchSeries(type: ReadingType): SQL {
  const coin = type === 'fear_greed' ? sql`IS NULL` : sql`= reading."coinId"`;
  const window = type === 'pct_move' ? sql`= reading."windowHours"` : sql`IS NULL`;
  return sql`coin_id ${coin} AND window_hours ${window}`;
}
