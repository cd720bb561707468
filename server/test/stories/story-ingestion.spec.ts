import { describe, expect, it, vi } from 'vitest';
import { BroadcastService } from '../../src/database/broadcast.service.js';
import { STORIES_STORED } from '../../src/stories/stories.events.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { spyOnEvent } from '../support/events.js';
import { setUpNewsApp } from '../support/feeds.js';
import { insertStory, listStories, listStoryTitles } from '../support/stories.js';

const EVENT_TITLE = 'Norvale pension fund makes its first allocation to tokenized bonds';

const { app, alpha, alphaMarkets, beta, pollFeeds } = setUpNewsApp();

describe('a new item', () => {
  it('is tagged with the coins of its title', async () => {
    await insertCoins(app, BITCOIN, {
      id: 'near',
      symbol: 'NEAR',
      name: 'NEAR Protocol',
      rank: 30,
    });
    alpha.setItems({ title: 'Bitcoin near record' });

    await pollFeeds();

    expect(await listStories(app)).toMatchObject([{ coinIds: ['bitcoin'] }]);
  });

  it('is tagged later when the catalog was empty', async () => {
    alpha.setItems({ title: 'Bitcoin near record' });
    await pollFeeds();
    await insertCoins(app, BITCOIN);

    await pollFeeds();

    expect(await listStories(app)).toMatchObject([{ coinIds: ['bitcoin'] }]);
  });

  it('is found by the cashtag of a coin that it names', async () => {
    await insertCoins(app, BITCOIN);
    alpha.setItems({ title: 'Bitcoin near record' });

    await pollFeeds();

    expect(await listStoryTitles(app, { q: '$BTC' })).toEqual(['Bitcoin near record']);
  });

  it('is scored for sentiment', async () => {
    alpha.setItems({ title: 'Bitcoin crashes after exchange hack' });

    await pollFeeds();

    expect(await listStories(app)).toMatchObject([{ sentimentLabel: 'bearish' }]);
  });

  it.each([undefined, 'soon', '2026-06-16T12:00:00Z'])(
    'keeps the time first seen when dated %s',
    async (pubDate) => {
      alpha.setItems({ pubDate });
      await pollFeeds();

      await pollFeeds('2026-06-17T00:00:00Z');

      expect(await listStories(app)).toMatchObject([{ publishedAt: '2026-06-15T12:00:00.000Z' }]);
    },
  );

  it('is reported to listeners once', async () => {
    const listener = spyOnEvent(app, STORIES_STORED);
    alpha.setItems({});

    await pollFeeds();
    await pollFeeds();

    expect(listener).toHaveBeenCalledOnce();
  });

  it('is broadcast to other processes', async () => {
    const listener = vi.fn();
    app.get(BroadcastService).subscribe('stories', listener);
    alpha.setItems({});

    await pollFeeds();

    await expect.poll(() => listener).toHaveBeenCalled();
  });
});

describe('an item that is seen again', () => {
  it('is one story under http, https and tracking parameters', async () => {
    alpha.setItems(
      { link: 'http://alpha.example/a' },
      { link: 'https://www.alpha.example/a/' },
      { link: 'https://alpha.example/a?utm_source=rss' },
    );

    await pollFeeds();

    expect(await listStories(app)).toHaveLength(1);
  });

  it.each([
    ['Evening roundup', '2026-06-15T11:59:59Z', ['Evening roundup']],
    ['Evening roundup', '2026-06-15T12:00:00Z', ['Evening roundup', 'Morning roundup']],
    ['Evening roundup', undefined, ['Evening roundup']],
    ['Morning roundup', '2026-06-15T12:00:00Z', ['Morning roundup']],
  ])('with its midnight guid reused for "%s" at %s gives %j', async (title, pubDate, expected) => {
    alpha.setItems({ guid: '1', title: 'Morning roundup', pubDate: '2026-06-15T00:00:00Z' });
    await pollFeeds();
    alpha.setItems({ guid: '1', title, pubDate });

    await pollFeeds();

    expect(await listStoryTitles(app)).toEqual(expected);
  });

  it('is not confused with an equal guid of another publisher', async () => {
    alpha.setItems({ guid: '1', title: 'Fund opens' });
    beta.setItems({ guid: '1', title: 'Senate schedules a hearing' });

    await pollFeeds();

    expect(await listStories(app)).toHaveLength(2);
  });

  it('is not rewritten by another publisher that links to it', async () => {
    alpha.setItems({ link: 'https://alpha.example/a', title: 'Original' });
    await pollFeeds();
    alpha.setItems();
    beta.setItems({ link: 'https://alpha.example/a', title: 'Rewritten' });

    await pollFeeds();

    expect(await listStoryTitles(app)).toEqual(['Original']);
  });
});

describe('reports of one event', () => {
  async function storeEarlierSecondReport() {
    alpha.setItems({ title: EVENT_TITLE, link: 'https://alpha.example/a' });
    await pollFeeds();
    beta.setItems({
      title: EVENT_TITLE,
      link: 'https://beta.example/b',
      pubDate: '2026-06-15T10:00:00Z',
    });
    await pollFeeds();
  }

  it('become one story with the earliest time', async () => {
    await storeEarlierSecondReport();

    expect(await listStories(app)).toMatchObject([
      { sourceName: 'Beta', sourceCount: 2, publishedAt: '2026-06-15T10:00:00.000Z' },
    ]);
  });

  it('are all listed as sources', async () => {
    await storeEarlierSecondReport();
    const [story] = await listStories(app);

    const response = await app.request().get(`/stories/${story?.id}`);

    expect(response.body.sources).toMatchObject([
      { name: 'Beta', url: 'https://beta.example/b', publishedAt: '2026-06-15T10:00:00.000Z' },
      { name: 'Alpha', url: 'https://alpha.example/a', publishedAt: '2026-06-15T12:00:00.000Z' },
    ]);
  });

  it('stay apart in two feeds of one publisher', async () => {
    alpha.setItems({ title: EVENT_TITLE, link: 'https://alpha.example/a' });
    alphaMarkets.setItems({ title: EVENT_TITLE, link: 'https://alpha.example/b' });

    await pollFeeds();

    expect(await listStories(app)).toHaveLength(2);
  });

  it('stay apart when more than 24 hours separate them', async () => {
    alpha.setItems({ title: EVENT_TITLE });
    beta.setItems({ title: EVENT_TITLE, pubDate: '2026-06-14T11:59:59Z' });

    await pollFeeds();

    expect(await listStories(app)).toHaveLength(2);
  });
});

describe('GET /stories/sources', () => {
  it('lists each publisher once, by name', async () => {
    [beta, alpha, alphaMarkets].forEach((feed) => feed.setItems({}));
    await pollFeeds();

    const response = await app.request().get('/stories/sources');

    expect(response.body).toEqual({ items: ['Alpha', 'Beta'] });
  });
});

describe('retention', () => {
  it('deletes stories older than a year', async () => {
    await insertStory(app, { title: 'Kept', publishedAt: new Date('2025-06-15T12:00:00Z') });
    await insertStory(app, { title: 'Expired', publishedAt: new Date('2025-06-15T11:59:59Z') });

    await app.runJob('delete-expired-stories');

    expect(await listStoryTitles(app)).toEqual(['Kept']);
  });

  it('does not store an item older than a year', async () => {
    alpha.setItems({ pubDate: '2025-06-15T11:59:59Z' });

    await pollFeeds();

    expect(await listStories(app)).toEqual([]);
  });
});
