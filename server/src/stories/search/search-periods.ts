import { max, min, type SQL, sql } from 'drizzle-orm';
import { stories } from '../stories.tables.js';
import { matchDay, selectEpochDay, selectWeek } from './search-vector.js';

/** Covers the longest timeframe. */
const MAX_DAY_COUNT = 8;

/** The spans of time that a search reads from the inverted index, one after another. */
export interface Periods {
  /** A table function that yields each period's number, newest first. */
  series: SQL;
  selectWeek: (period: SQL) => SQL;
  /** Narrows the stories of the period's week to those of the period. */
  matchPeriod: (period: SQL) => SQL;
}

export function listNewestDays(timeRange: SQL): Periods {
  const { firstDay, lastDay } = selectDayRange(timeRange);
  const endDay = sql`greatest(${firstDay}, ${lastDay} - ${MAX_DAY_COUNT - 1})`;
  return {
    series: sql`generate_series(${lastDay}, ${endDay}, -1)`,
    selectWeek,
    matchPeriod: matchDay,
  };
}

export function listAllWeeks(timeRange: SQL): Periods {
  const { firstDay, lastDay } = selectDayRange(timeRange);
  return {
    series: sql`generate_series(${selectWeek(lastDay)}, ${selectWeek(firstDay)}, -1)`,
    selectWeek: (week) => week,
    matchPeriod: () => sql`true`,
  };
}

function selectDayRange(timeRange: SQL): { firstDay: SQL; lastDay: SQL } {
  const selectDay = (time: SQL): SQL =>
    sql`(SELECT ${selectEpochDay(time)} FROM ${stories} WHERE ${timeRange})`;
  return {
    firstDay: selectDay(min(stories.publishedAt)),
    lastDay: selectDay(max(stories.publishedAt)),
  };
}
