import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { RequestBody, ResponseBody, Route } from '@/services/api/routes';
import type { ErrorBody } from '@/services/api/schema';
import { createDefaultResponses } from './default-responses';

interface ReceivedRequest<R extends Route = Route> {
  method: string;
  path: string;
  query: Record<string, string>;
  body: RequestBody<R>;
  token: string | undefined;
}

type Responder<R extends Route> = (request: ReceivedRequest<R>) => ResponseBody<R>;
type Failure = Omit<ErrorBody, 'message'>;
type RouteHandler = (request: ReceivedRequest, response: ServerResponse) => void;

/** Answers the API's routes with fixtures. It holds no business rules. */
export class FakeApiServer {
  /** While true, every connection is dropped without a response. */
  isUnreachable = false;
  private readonly server = createServer(
    (request, response) => void this.handleRequest(request, response),
  );
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly delays = new Map<string, Promise<void>>();
  private requests: ReceivedRequest[] = [];

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  /** Starts on a new port with the default fixtures, so a request meant for an earlier run fails. */
  async start(): Promise<void> {
    this.isUnreachable = false;
    this.requests = [];
    this.delays.clear();
    this.handlers.clear();
    for (const [route, body] of Object.entries(createDefaultResponses())) {
      this.handlers.set(route, (_request, response) => sendJson(response, 200, body));
    }
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }

  setResponse<R extends Route>(route: R, body: ResponseBody<R>): void {
    this.setResponder(route, () => body);
  }

  setResponder<R extends Route>(route: R, respond: Responder<R>): void {
    this.handlers.set(route, (request, response) =>
      sendJson(response, 200, respond(request as ReceivedRequest<R>)),
    );
  }

  setFailure(route: Route, failure: Failure = { statusCode: 500, code: 'internal_error' }): void {
    const body: ErrorBody = { ...failure, message: 'The fake server was told to fail' };
    this.handlers.set(route, (_request, response) => sendJson(response, failure.statusCode, body));
  }

  /** Delays the responses of `route` until the returned function is called. */
  delayResponses(route: Route): () => void {
    let release = (): void => {};
    this.delays.set(route, new Promise((resolve) => (release = resolve)));
    return release;
  }

  getRequests<R extends Route>(route: R): ReceivedRequest<R>[] {
    return this.requests.filter((request): request is ReceivedRequest<R> =>
      matchesRoute(request, route),
    );
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = await readRequest(message).catch(() => null);
    if (request === null || this.isUnreachable) {
      response.destroy();
      return;
    }
    this.requests.push(request);
    // "{" sorts after letters, so a literal route wins over one with a path parameter.
    const route = [...this.handlers.keys()].sort().find((key) => matchesRoute(request, key)) ?? '';
    await this.delays.get(route);
    const handler = this.handlers.get(route) ?? sendNotFound;
    handler(request, response);
  }
}

async function readRequest(message: IncomingMessage): Promise<ReceivedRequest> {
  const url = new URL(message.url ?? '/', 'http://localhost');
  return {
    method: message.method ?? 'GET',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: JSON.parse((await text(message)) || 'null'),
    token: message.headers.authorization?.replace('Bearer ', ''),
  };
}

function matchesRoute({ method, path }: ReceivedRequest, route: string): boolean {
  return new RegExp(`^${route.replace(/{\w+}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function sendNotFound({ method, path }: ReceivedRequest, response: ServerResponse): void {
  sendJson(response, 404, {
    statusCode: 404,
    code: 'not_found',
    message: `No fixture for ${method} ${path}`,
  });
}

function sendJson(response: ServerResponse, statusCode: number, body: unknown): void {
  response.writeHead(statusCode, {
    'Content-Type': 'application/json',
    Date: new Date().toUTCString(),
  });
  response.end(JSON.stringify(body));
}
