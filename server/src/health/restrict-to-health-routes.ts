import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api/api-error.js';

/** The `onRequest` hook of a worker process, whose port exists only for probes. */
export async function restrictToHealthRoutes(request: FastifyRequest): Promise<void> {
  if (!request.routeOptions.url?.startsWith('/health')) {
    throw new ApiError('not_found', 'A process with PROCESS_ROLE=worker serves only /health');
  }
}
