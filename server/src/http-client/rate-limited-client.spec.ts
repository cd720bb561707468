import { fastify } from 'fastify';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { RateLimitedClient } from './rate-limited-client.js';
import { SourceThrottledError } from './source-throttled-error.js';

const server = fastify();
server.get('/ok', () => ({}));
server.get('/429', (_request, reply) => reply.code(429).send());
server.get('/418-for-120-s', (_request, reply) =>
  reply.code(418).header('Retry-After', 120).send(),
);
server.get('/429-in-body', () => ({ status: { error_code: 429 } }));
const baseURL = await server.listen({ host: '127.0.0.1', port: 0 });

let client: RateLimitedClient;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
  client = new RateLimitedClient(600);
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

function sendRequest(url: string, overrides = {}) {
  const { signal } = new AbortController();
  return client.requestJson(
    { baseURL, url, priority: 'backfill', signal, ...overrides },
    z.unknown(),
  );
}

function occupyAllSlots() {
  return Promise.all([sendRequest('/ok'), sendRequest('/ok'), sendRequest('/ok')]);
}

describe('RateLimitedClient', () => {
  it('sends a polling request before the backfill requests that were waiting', async () => {
    const sentPriorities: string[] = [];
    const priorities = ['backfill', 'backfill', 'backfill', 'backfill', 'polling'];

    await Promise.all(
      priorities.map((priority) =>
        sendRequest('/ok', {
          priority,
          transformRequest: () => void sentPriorities.push(priority),
        }),
      ),
    );

    expect(sentPriorities).toEqual(['backfill', 'backfill', 'backfill', 'polling', 'backfill']);
  });

  it('stops waiting for a slot when the signal aborts', async () => {
    client = new RateLimitedClient(1);
    await occupyAllSlots();
    const controller = new AbortController();
    const request = sendRequest('/ok', { signal: controller.signal });

    controller.abort();

    await expect(request).rejects.toThrow('aborted');
  });
});

describe.each([
  { url: '/429', delayMs: 60_000 },
  { url: '/429-in-body', delayMs: 60_000 },
  { url: '/418-for-120-s', delayMs: 120_000 },
])('RateLimitedClient after $url', ({ url, delayMs }) => {
  beforeEach(() => Promise.allSettled([sendRequest(url)]));

  it('refuses requests until the delay has passed', async () => {
    vi.setSystemTime(Date.now() + delayMs - 1);

    await expect(sendRequest('/ok')).rejects.toThrow(SourceThrottledError);
  });

  it('sends requests again after the delay', async () => {
    vi.setSystemTime(Date.now() + delayMs);

    expect(await sendRequest('/ok')).toEqual({});
  });
});
