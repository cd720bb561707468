import { t } from 'i18next';
import type { ErrorBody } from './schema';

/** `network` means that no response arrived: the server is unreachable or the call timed out. */
export type ApiErrorCode = ErrorBody['code'] | 'network';

interface ApiErrorDetails {
  statusCode?: number;
  field?: string;
  retryAfterMs?: number;
}

/** Holds nothing of the request, so it is safe to log and to report. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: ApiErrorDetails = {},
  ) {
    super(`API call failed with ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when a lookup by id finds nothing. A link with a malformed id gets `invalid_request`. */
export function isUnknownIdError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'invalid_request');
}

/** Waits for `request`, and counts a rejection with one of `codes` as success. */
export async function ignoreErrorCodes(
  request: Promise<unknown>,
  ...codes: ApiErrorCode[]
): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, ...codes)) {
      throw error;
    }
  }
}

/** Translates `error`. A code that this version of the app lacks gets the general text. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'internal_error';
  return t([code, 'internal_error'], { ns: 'errors' });
}
