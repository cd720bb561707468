import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isDatabaseOutage, isMissingReference } from '../database/database-errors.js';
import { getStackFrames } from '../logging/describe-error.js';
import { ApiError, createDeletedAccountError } from './api-error.js';

/** Gives every failure, the framework's included, the one error format. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const apiError = toApiError(error);
    if (apiError.code === 'internal_error' || isDatabaseOutage(error)) {
      const route = `${reply.request.method} ${reply.request.routeOptions.url}`;
      this.logger.error({ message: 'Request failed', route, error, stack: getStackFrames(error) });
    }
    if (apiError.details.retryAfterSeconds !== undefined) {
      void reply.header('retry-after', apiError.details.retryAfterSeconds);
    }
    // A compressed stream that fails before its first byte has already set this header.
    void reply.removeHeader('content-encoding');
    void reply.status(apiError.statusCode).send(apiError.toBody());
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isMissingReference(error, 'users')) {
    return createDeletedAccountError();
  }
  if (isMissingReference(error, 'coins')) {
    return new ApiError('unknown_coin', 'coinId: no coin has this id', { field: 'coinId' });
  }
  if (isDatabaseOutage(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  if (error instanceof HttpException && error.getStatus() < 500) {
    return toClientError(error.getStatus(), error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

function toClientError(status: HttpStatus, message: string): ApiError {
  switch (status) {
    case HttpStatus.NOT_FOUND:
      return new ApiError('not_found', message);
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new ApiError('payload_too_large', message, { field: 'body' });
    default:
      return new ApiError('invalid_request', message, { field: 'body' });
  }
}
