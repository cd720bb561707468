import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

const OUTAGE_CODE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction: a standby during a failover
  '53', // insufficient resources
  '55000', // the database does not accept connections
  '57', // operator intervention: shutdown, start-up, terminated connection
];

/** Whether `error` reports a query that failed because of the database's state, not its own. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const { cause } = error;
  if (cause instanceof pg.DatabaseError) {
    return OUTAGE_CODE_PREFIXES.some((prefix) => cause.code?.startsWith(prefix));
  }
  // PostgreSQL sent no answer: the connection was refused, was lost or timed out.
  return true;
}

/** Whether `error` reports a write that refers to a row missing from the table `tableName`. */
export function isMissingReference(error: unknown, tableName: 'users' | 'coins'): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === FOREIGN_KEY_VIOLATION &&
    cause.constraint?.endsWith(`_${tableName}_id_fk`) === true
  );
}
