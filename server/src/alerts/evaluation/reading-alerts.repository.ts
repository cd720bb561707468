import { Injectable } from '@nestjs/common';
import { type SQL, sql } from 'drizzle-orm';
import { coins } from '../../coins/coins.tables.js';
import type { Database } from '../../database/database.js';
import type { Reading, ReadingType, Series } from '../readings/reading.js';
import {
  type DueAlert,
  FIRING_BATCH_SIZE,
  IS_ARMED,
  lockArmedAlerts,
} from './armed-alerts.query.js';

export type DueReadingAlert = DueAlert & { type: ReadingType; threshold: string; value: string };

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

  /** Returns the windows that armed `pct_move` alerts use, with one index probe per window. */
  async listArmedWindows(coinIds: string[], transaction: Database): Promise<Series[]> {
    const { rows } = await transaction.execute<Series>(sql`
      WITH RECURSIVE series("coinId", "windowHours") AS (
        SELECT unnest(${sql.param(coinIds)}::text[]), 0
        UNION ALL
        SELECT series."coinId", next.window_hours
        FROM series CROSS JOIN LATERAL (
          SELECT window_hours FROM alerts
          WHERE ${IS_ARMED} AND type = 'pct_move'
            AND coin_id = series."coinId" AND window_hours > series."windowHours"
          ORDER BY window_hours
          LIMIT 1
        ) AS next
      )
      SELECT * FROM series WHERE "windowHours" > 0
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
