import { type SQL, sql } from 'drizzle-orm';
import { alerts } from '../alerts/alerts.tables.js';
import { holdings } from '../holdings/holdings.tables.js';
import { watchItems } from '../watchlist/watchlist.tables.js';
import { coins } from './coins.tables.js';

/** Unlike EXISTS, which may be planned as a scan of `table`, `min` is always one index probe. */
function buildIsReferenced(table: typeof alerts | typeof holdings | typeof watchItems): SQL {
  return sql`(
    SELECT min(${table.coinId}) FROM ${table} WHERE ${table.coinId} >= ${coins.id}
  ) = ${coins.id}`;
}

export const isCoinHeld = buildIsReferenced(holdings);
export const isCoinWatched = buildIsReferenced(watchItems);
export const isCoinAlerted = buildIsReferenced(alerts);
