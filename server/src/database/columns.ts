import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Has the precision of a JavaScript `Date`, so a value that was read compares equal in a cursor. */
export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
