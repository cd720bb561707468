import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { FakeNewsFeeds } from '../../dev/news/fake-news-feeds.js';
import { listSampleArticles } from '../../dev/news/sample-stories.js';
import { freezeClock } from '../support/clock.js';
import { listStories } from '../support/stories.js';
import { setUpTestApp } from '../support/test-app.js';

const app = setUpTestApp({ upstreams: [new FakeNewsFeeds()] });

function countStoriesInLastHour(now: Date) {
  const articles = listSampleArticles(now).filter(
    ({ publishedAt }) => now.getTime() - publishedAt.getTime() <= 3_600_000,
  );
  return new Set(articles.map(({ storyId }) => storyId)).size;
}

describe('the sample feeds', () => {
  it('list at least two stories in every hour of a day', () => {
    const times = Array.from(
      { length: 206 },
      (_, index) => new Date(Date.UTC(2026, 5, 15, 0, index * 7)),
    );

    expect(Math.min(...times.map(countStoriesInLastHour))).toBe(2);
  });

  it('list an article unchanged as time passes', () => {
    const [article] = listSampleArticles(new Date('2026-06-15T12:00:00Z'));

    expect(listSampleArticles(new Date('2026-06-16T12:00:00Z'))).toContainEqual(article);
  });

  it('publish a breaking story on command', async () => {
    freezeClock('2026-06-15T12:00:00Z');
    const title = 'Zephyrine exchange opens an office in Lisbon';
    await supertest(app.upstreamServer.baseUrl).post('/controls/stories').send({ title });

    await app.runJob('poll-news-feeds');

    expect(await listStories(app, { q: 'Zephyrine' })).toMatchObject([
      { breaking: true, sourceCount: 3 },
    ]);
  });
});
