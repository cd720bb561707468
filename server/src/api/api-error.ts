import { z } from 'zod';

const STATUS_CODES = {
  invalid_request: 400,
  invalid_receipt: 400,
  unknown_coin: 400,
  sign_in_required: 401,
  invalid_id_token: 401,
  session_expired: 401,
  session_unknown: 401,
  premium_required: 403,
  alert_limit_reached: 403,
  not_found: 404,
  holding_limit_reached: 409,
  watch_limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  impact_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_CODES;

export const errorBodySchema = z
  .object({
    statusCode: z.int(),
    code: z.enum(Object.keys(STATUS_CODES)),
    message: z.string(),
    field: z.string().optional().describe('The request parameter that was rejected.'),
  })
  .meta({ id: 'ErrorBody' });

interface ApiErrorDetails {
  field?: string;
  retryAfterSeconds?: number;
}

/** A failure that the caller is told about. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
    this.statusCode = STATUS_CODES[code];
  }

  toBody(): z.infer<typeof errorBodySchema> {
    const { statusCode, code, message } = this;
    return { statusCode, code, message, field: this.details.field };
  }
}

/** For a request whose account was deleted after its authentication. */
export function createDeletedAccountError(): ApiError {
  return new ApiError('session_unknown', 'The account no longer exists');
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `No ${resourceName} has the id ${id}`);
}
