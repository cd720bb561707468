import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** Whether `error` reports a write that refers to a row missing from the table `tableName`. */
export function isMissingReference(error: unknown, tableName: 'users' | 'coins'): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === FOREIGN_KEY_VIOLATION &&
    cause.constraint?.endsWith(`_${tableName}_id_fk`) === true
  );
}
