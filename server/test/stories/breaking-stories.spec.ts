import { beforeEach, describe, expect, it } from 'vitest';
import { stories } from '../../src/stories/stories.tables.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { setUpNewsApp } from '../support/feeds.js';
import { listStories } from '../support/stories.js';

const ROUTINE_TITLE = 'Norvale pension fund makes its first Bitcoin allocation';
const SEVERE_TITLE = 'Bitcoin bridge Spanway hacked for $120 million in exploit';

const { app, alpha, beta, gamma, pollFeeds } = setUpNewsApp();

beforeEach(() => insertCoins(app, BITCOIN));

async function listAnnounceableTimes() {
  const rows = await app.database.select().from(stories);
  return rows.map(({ announceableAt }) => announceableAt);
}

describe('breaking', () => {
  it.each([
    [true, '2026-06-15T11:00:00Z'],
    [false, '2026-06-15T10:59:59Z'],
  ])('is %s when three publishers report from %s to 12:00', async (breaking, pubDate) => {
    alpha.setItems({ title: ROUTINE_TITLE, pubDate });
    beta.setItems({ title: ROUTINE_TITLE });
    gamma.setItems({ title: ROUTINE_TITLE });

    await pollFeeds();

    expect(await listStories(app)).toMatchObject([{ sourceCount: 3, breaking }]);
  });

  it('is false when two publishers report a routine event', async () => {
    alpha.setItems({ title: ROUTINE_TITLE });
    beta.setItems({ title: ROUTINE_TITLE });

    await pollFeeds();

    expect(await listStories(app)).toMatchObject([{ breaking: false }]);
  });

  it.each([
    [true, 20],
    [false, 21],
  ])('is %s for a severe event about the coin of rank %i', async (breaking, rank) => {
    await insertCoins(app, { id: 'solana', symbol: 'SOL', name: 'Solana', rank });
    alpha.setItems({ title: 'Solana bridge Spanway hacked for $120 million in exploit' });

    await pollFeeds();

    expect(await listStories(app)).toMatchObject([{ breaking }]);
  });
});

describe('announceableAt', () => {
  it('is the time at which the third publisher is read', async () => {
    await pollFeeds();
    alpha.setItems({ title: ROUTINE_TITLE });
    beta.setItems({ title: ROUTINE_TITLE });
    await pollFeeds();
    gamma.setItems({ title: ROUTINE_TITLE, pubDate: '2026-06-15T12:29:00Z' });

    await pollFeeds('2026-06-15T12:30:00Z');

    expect(await listAnnounceableTimes()).toEqual([new Date('2026-06-15T12:30:00Z')]);
  });

  it('does not change when another publisher joins', async () => {
    await pollFeeds();
    alpha.setItems({ title: SEVERE_TITLE });
    await pollFeeds();
    beta.setItems({ title: SEVERE_TITLE });

    await pollFeeds('2026-06-15T12:30:00Z');

    expect(await listAnnounceableTimes()).toEqual([new Date('2026-06-15T12:00:00Z')]);
  });

  it('is set when the clock of the publisher is a few seconds ahead', async () => {
    await pollFeeds();
    alpha.setItems({ title: SEVERE_TITLE, pubDate: '2026-06-15T12:00:20Z' });

    await pollFeeds();

    expect(await listAnnounceableTimes()).toEqual([new Date('2026-06-15T12:00:00Z')]);
  });

  it('is null for a story in the first read of a feed', async () => {
    alpha.setItems({ title: SEVERE_TITLE });

    await pollFeeds();

    expect(await listAnnounceableTimes()).toEqual([null]);
  });

  it.each([undefined, '2026-06-16T12:00:00Z', '2026-06-15T10:59:59Z'])(
    'is null for a story dated %s',
    async (pubDate) => {
      await pollFeeds();
      alpha.setItems({ title: SEVERE_TITLE, pubDate });

      await pollFeeds();

      expect(await listAnnounceableTimes()).toEqual([null]);
    },
  );
});
