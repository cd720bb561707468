import { AxiosError } from 'axios';
import { DrizzleQueryError } from 'drizzle-orm';
import { describeError } from '../logging/describe-error.js';

/** The messages of these errors name only an HTTP status or a size limit. */
const SAFE_ERROR_CODES: unknown[] = [AxiosError.ERR_BAD_REQUEST, AxiosError.ERR_BAD_RESPONSE];

/**
 * Returns a description for the public `/health`. Database, network and TLS messages name hosts,
 * and JSON syntax errors quote the response, so those appear only in the log.
 */
export function describeSourceError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return 'A database query failed';
  }
  if (error instanceof SyntaxError) {
    return 'The response is not valid JSON';
  }
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  if (typeof code === 'string' && !SAFE_ERROR_CODES.includes(code)) {
    return `Request failed with ${code}`;
  }
  return describeError(error).replaceAll('\0', '');
}
