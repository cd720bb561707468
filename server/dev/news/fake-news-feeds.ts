import { hash, randomUUID } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { compareDesc } from 'date-fns';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { BREAKING_PUBLISHER_COUNT } from '../../src/stories/ingestion/compose-story.js';
import type { FakeUpstream } from '../upstream-server.js';
import { type Publisher, PUBLISHERS } from './publishers.js';
import { renderArticlePage, renderFeed } from './render-feed.js';
import {
  type Article,
  createArticles,
  findSampleArticles,
  getHeadline,
  listSampleArticles,
} from './sample-stories.js';

const publishCommandSchema = z.object({
  title: z.string().trim().min(1).optional(),
  summary: z.string().optional(),
  publisherCount: z.int().min(1).max(PUBLISHERS.length).optional(),
  breaking: z.boolean().optional(),
});

type PublishCommand = z.infer<typeof publishCommandSchema>;

/** The RSS and Atom feeds of fictional publishers, and the pages that they link to. */
export class FakeNewsFeeds implements FakeUpstream {
  private readonly publishedStories: Article[][] = [];

  getEnvironment(baseUrl: string): Record<string, string> {
    return {
      NEWS_FEED_URLS: PUBLISHERS.map(({ slug }) => `${baseUrl}/news/${slug}/feed.xml`).join(','),
      NEWS_POLL_INTERVAL_SECONDS: '2',
    };
  }

  registerRoutes(server: FastifyInstance): void {
    for (const publisher of PUBLISHERS) {
      server.get(`/news/${publisher.slug}/feed.xml`, (request, reply) =>
        this.sendFeed(publisher, request, reply),
      );
      server.get<{ Params: { storyId: string } }>(
        `/news/${publisher.slug}/articles/:storyId`,
        (request, reply) => this.sendArticle(publisher, request.params.storyId, reply),
      );
    }
    server.post('/controls/stories', (request, reply) => {
      const command = publishCommandSchema.safeParse(request.body ?? {});
      if (!command.success) {
        return reply.code(400).send({ message: z.prettifyError(command.error) });
      }
      const [article] = this.publishStory(command.data);
      return reply.send({ title: article?.title });
    });
  }

  /** Publishes a story now. By default enough publishers carry it to make it breaking. */
  publishStory({
    title,
    summary,
    publisherCount,
    breaking = true,
  }: PublishCommand = {}): Article[] {
    const sample = getHeadline(breaking ? 'onDemand' : 'briefs', this.publishedStories.length);
    const headline = title === undefined ? sample : { title, summary: 'This story is developing.' };
    const defaultPublisherCount = breaking ? BREAKING_PUBLISHER_COUNT : 1;
    const articles = createArticles({
      storyId: randomUUID(),
      headline: { ...headline, summary: summary ?? headline.summary },
      publishers: PUBLISHERS.slice(0, publisherCount ?? defaultPublisherCount),
      publishedAt: new Date(),
    });
    this.publishedStories.push(articles);
    return articles;
  }

  private sendFeed(
    publisher: Publisher,
    request: FastifyRequest,
    reply: FastifyReply,
  ): FastifyReply {
    const articles = [...this.publishedStories.flat(), ...listSampleArticles(new Date())]
      .filter((article) => article.publisher === publisher)
      .toSorted((first, second) => compareDesc(first.publishedAt, second.publishedAt));
    const etag = `"${hash('sha256', JSON.stringify(articles))}"`;
    if (request.headers['if-none-match'] === etag) {
      return reply.code(304).send();
    }
    return reply
      .header('etag', etag)
      .type(`application/${publisher.format}+xml; charset=utf-8`)
      .send(renderFeed(publisher, articles, getArticleOrigin(request)));
  }

  private sendArticle(publisher: Publisher, storyId: string, reply: FastifyReply): FastifyReply {
    const article = [...this.publishedStories.flat(), ...findSampleArticles(storyId)].find(
      (candidate) => candidate.storyId === storyId && candidate.publisher === publisher,
    );
    if (article === undefined) {
      return reply.code(404).send('This sample story is no longer available.');
    }
    return reply.send(renderArticlePage(article));
  }
}

/** A phone cannot open a loopback link, so links use the LAN address when the server is on it. */
function getArticleOrigin({ server, hostname, port }: FastifyRequest): string {
  const [binding] = server.addresses();
  const listensOnLan = typeof binding === 'object' && binding.address === '0.0.0.0';
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  const host = listensOnLan && lanInterface ? lanInterface.address : hostname;
  return `http://${host}:${port}`;
}
