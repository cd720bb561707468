import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

/**
 * A phone's HTTP cache would keep copies that sign-out and deletion do not reach. Public routes
 * need this too: their responses can hold premium data, and their URLs the user's coins.
 */
export function disableCachingByDefault(
  _request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  void reply.header('cache-control', 'no-store');
  done();
}
