import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { z } from 'zod';

const DATA_EXCEPTION_CLASS = '22';

/**
 * Returns a description of `error` that is safe to log. Drizzle's messages list the query
 * parameters and PostgreSQL's data exceptions quote the rejected value, so both are left out.
 */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return describeError(error.cause);
  }
  if (error instanceof pg.DatabaseError) {
    const detail = error.code?.startsWith(DATA_EXCEPTION_CLASS) ? 'data exception' : error.message;
    return `PostgreSQL error ${error.code}: ${detail}`;
  }
  if (error instanceof z.ZodError) {
    const [issue] = error.issues;
    return `Unexpected data at "${issue?.path.join('.')}": ${issue?.message}`;
  }
  // Node reports a refused connection to a host with several addresses this way, with no message.
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  return error instanceof Error ? error.message : String(error);
}

/** Returns the call frames of `error` without the message that precedes them. */
export function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error) || error.stack === undefined) {
    return [];
  }
  const lines = error.stack.replace(error.message, '').split('\n');
  return lines.map((line) => line.trim()).filter((line) => line.startsWith('at '));
}
