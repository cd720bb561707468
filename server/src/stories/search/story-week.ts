import { millisecondsInWeek, secondsInWeek } from 'date-fns/constants';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Returns the number of whole weeks from the Unix epoch to `time`. */
export function getEpochWeek(time: Date): number {
  return Math.floor(time.getTime() / millisecondsInWeek);
}

/** `getEpochWeek` in SQL. It is immutable and has no parameter, so an index can hold it. */
export function selectEpochWeek(time: SQLWrapper): SQL<number> {
  const divisor = sql.raw(String(secondsInWeek));
  return sql`floor(date_part('epoch', ${time} AT TIME ZONE 'UTC') / ${divisor})::integer`;
}
