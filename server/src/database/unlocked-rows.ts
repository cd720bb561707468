import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Narrows the `condition` of an UPDATE or DELETE to rows that no other transaction has locked.
 * The statement then never waits, so it cannot deadlock with a cascading deletion.
 */
export function matchUnlockedRows(table: PgTable, condition: SQL): SQL {
  return sql`${table}.ctid = ANY(ARRAY(
    SELECT ctid FROM ${table} WHERE ${condition} FOR UPDATE SKIP LOCKED
  ))`;
}
