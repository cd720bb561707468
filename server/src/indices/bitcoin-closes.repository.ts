import { Injectable } from '@nestjs/common';
import { minutesInDay } from 'date-fns/constants';
import { type SQL, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { BITCOIN_ID } from '../prices/history/history-rules.js';
import { selectPriceAt } from '../prices/price-at.js';
import type { cycleIndexReadings, fearGreedReadings } from './indices.tables.js';
import { getClosesBefore, type PriceSeries } from './price-series.js';
import { getUtcDateDaysAgo } from './utc-dates.js';

/**
 * A past close that the source lacks takes the last price up to this long before it. Otherwise one
 * missing candle would stop an index for the length of its window.
 */
const MAX_GAP_MINUTES = 3 * minutesInDay;

interface DailyIndex {
  table: typeof fearGreedReadings | typeof cycleIndexReadings;
  /** How many days before today have a reading. */
  historyDays: number;
  /** How many closes one reading needs. */
  windowDays: number;
}

interface PendingDay {
  date: string;
  closes: number[];
}

@Injectable()
export class BitcoinClosesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Lists the days that have no reading yet and every close that one needs, oldest first. */
  async listPendingDays(index: DailyIndex): Promise<PendingDay[]> {
    const dates = await this.listCandidateDates(index);
    if (dates.length === 0) {
      return [];
    }
    const series = await this.getCloses(index.historyDays + index.windowDays);
    return dates.flatMap((date) => {
      const closes = getClosesBefore(series, date, index.windowDays);
      return closes ? [{ date, closes }] : [];
    });
  }

  /** Checks only both ends of each window, so that a run with nothing to compute loads no closes. */
  private async listCandidateDates({
    table,
    historyDays,
    windowDays,
  }: DailyIndex): Promise<string[]> {
    const firstDate = sql`days.date - ${windowDays - 1}::integer`;
    const { rows } = await this.database.execute<{ date: string }>(sql`
      SELECT days.date::text FROM ${selectDays(historyDays)}
      WHERE NOT EXISTS (SELECT FROM ${table} WHERE ${table.date} = days.date)
        AND ${selectCloseBefore(sql`days.date`, 0)} IS NOT NULL
        AND ${selectCloseBefore(firstDate, MAX_GAP_MINUTES)} IS NOT NULL
      ORDER BY days.date
    `);
    return rows.map((row) => row.date);
  }

  private async getCloses(dayCount: number): Promise<PriceSeries> {
    const { rows } = await this.database.execute<{ date: string; close: string | null }>(sql`
      SELECT days.date::text, ${selectCloseBefore(sql`days.date`, MAX_GAP_MINUTES)} AS close
      FROM ${selectDays(dayCount)}
    `);
    const storedRows = rows.filter((row) => row.close !== null);
    return new Map(storedRows.map(({ date, close }) => [Date.parse(date), Number(close)]));
  }
}

/** Builds the relation `days(date)`: today and the `dayCount` days before it. */
function selectDays(dayCount: number): SQL {
  return sql`(
    SELECT ${getUtcDateDaysAgo(0)}::date - day_offset AS date
    FROM generate_series(0, ${dayCount}::integer) AS day_offset
  ) AS days`;
}

function selectCloseBefore(date: SQL, toleranceMinutes: number): SQL<string | null> {
  return selectPriceAt(BITCOIN_ID, sql`(${date})::timestamp AT TIME ZONE 'UTC'`, toleranceMinutes);
}
