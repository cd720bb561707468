import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';

/** A stand-in for an outside service that speaks its real wire format. */
export interface FakeUpstream {
  /** Adds the service's routes, and under `/controls` those that drive it. */
  registerRoutes(server: FastifyInstance): void;
  /** The variables that point the production client at this fake. */
  getEnvironment(baseUrl: string): Record<string, string>;
}

export interface UpstreamServer {
  baseUrl: string;
  environment: Record<string, string>;
  close(): Promise<void>;
}

/** Serves `upstreams` on one port, by default a free one on loopback. */
export async function startUpstreamServer(
  upstreams: FakeUpstream[],
  { host = '127.0.0.1', port = 0 } = {},
): Promise<UpstreamServer> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(cors, { methods: '*' });
  upstreams.forEach((upstream) => upstream.registerRoutes(server));
  const address = await server.listen({ host, port });

  const baseUrl = `http://127.0.0.1:${new URL(address).port}`;
  const variables = upstreams.flatMap((upstream) =>
    Object.entries(upstream.getEnvironment(baseUrl)),
  );
  return { baseUrl, environment: Object.fromEntries(variables), close: () => server.close() };
}
