import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { beforeEach, vi } from 'vitest';
import type { CannedResponse } from '../../dev/fault-injector.js';
import type { FakeUpstream } from '../../dev/upstream-server.js';
import { freezeClock } from './clock.js';
import { setUpTestApp } from './test-app.js';

const NOW = '2026-06-15T12:00:00.000Z';

/** The XML inside each element of an item. An undefined element is left out. */
export type ItemElements = Record<string, string | undefined>;

/** Builds the feed of `publisher`. By default an item is dated now and its link follows its title. */
export function buildRss(items: ItemElements[], publisher = 'Alpha', channelXml = '') {
  const siteUrl = `https://${publisher.toLowerCase()}.example`;
  const itemsXml = items.map(({ title = 'Exchange publishes its report', ...overrides }) => {
    const link = `${siteUrl}/${title.replace(/\W+/g, '-')}`;
    const elements = Object.entries({
      title,
      link,
      pubDate: new Date().toUTCString(),
      ...overrides,
    })
      .filter(([, xml]) => xml !== undefined)
      .map(([name, xml]) => `<${name}>${xml}</${name}>`);
    return `<item>${elements.join('')}</item>`;
  });
  return `<rss version="2.0"><channel>
    <title>${publisher}</title><link>${siteUrl}</link>${channelXml}${itemsXml.join('')}
  </channel></rss>`;
}

/** A feed that sends whatever response a test sets. */
class StubFeed {
  response: CannedResponse = {};
  requestHeaders: IncomingHttpHeaders[] = [];

  constructor(private readonly publisher: string) {}

  setItems(...items: ItemElements[]) {
    this.response = { body: buildRss(items, this.publisher) };
  }
}

function createUpstream(feeds: StubFeed[]): FakeUpstream {
  return {
    getEnvironment: (baseUrl) => ({
      NEWS_FEED_URLS: feeds.map((_, index) => `${baseUrl}/feeds/${index}?key=secret`).join(','),
    }),
    registerRoutes: (server: FastifyInstance) => {
      feeds.forEach((feed, index) => {
        server.get(`/feeds/${index}`, (request, reply) => {
          const { status = 200, headers = {}, body } = feed.response;
          feed.requestHeaders.push(request.headers);
          return reply.code(status).headers(headers).send(body);
        });
      });
    },
  };
}

/** Starts an app that reads four feeds. Each test begins with them empty, at 2026-06-15 12:00 UTC. */
export function setUpNewsApp() {
  const feeds = {
    alpha: new StubFeed('Alpha'),
    alphaMarkets: new StubFeed('Alpha'),
    beta: new StubFeed('Beta'),
    gamma: new StubFeed('Gamma'),
  };
  const app = setUpTestApp({ upstreams: [createUpstream(Object.values(feeds))] });
  beforeEach(() => {
    freezeClock(NOW);
    for (const feed of Object.values(feeds)) {
      feed.setItems();
      feed.requestHeaders = [];
    }
  });

  async function pollFeeds(time?: string) {
    vi.setSystemTime(time ?? new Date());
    await app.runJob('poll-news-feeds');
  }

  return { app, pollFeeds, ...feeds };
}
