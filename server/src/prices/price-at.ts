import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { pricePoints } from './prices.tables.js';

/**
 * Builds a subquery for the coin's last stored USD price at or before `time`. It yields null when
 * no point lies within `toleranceMinutes` of `time`.
 */
export function selectPriceAt(
  coinId: SQLWrapper | string,
  time: SQLWrapper | Date,
  toleranceMinutes: number,
): SQL<string | null> {
  return sql`(
    SELECT point.price_usd FROM ${pricePoints} AS point
    WHERE point.coin_id = ${coinId}
      AND point.ts <= (${time})::timestamptz
      AND point.ts >= (${time})::timestamptz - make_interval(mins => ${toleranceMinutes})
    ORDER BY point.ts DESC
    LIMIT 1
  )`;
}
