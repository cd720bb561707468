import { beforeEach, describe, expect, it } from 'vitest';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { insertStory } from '../support/stories.js';
import { setUpTestApp } from '../support/test-app.js';

const app = setUpTestApp();

beforeEach(async () => {
  freezeClock('2026-03-31T12:00:00Z');
  await insertCoins(app, BITCOIN, ETHEREUM, { id: 'solana', rank: 20 });
});

async function insertScores(coinId: string, scores: string[], publishedAt = new Date()) {
  for (const sentimentScore of scores) {
    await insertStory(app, { coinIds: [coinId], sentimentScore, publishedAt });
  }
}

async function getLeaderboard() {
  const response = await app.request().get('/leaderboard');
  return response.body.items;
}

describe('GET /leaderboard', () => {
  it('orders coins by mean score', async () => {
    await insertScores('bitcoin', ['0.9', '0', '0']);
    await insertScores('ethereum', ['-0.1', '-0.2', '-0.3']);
    await insertScores('solana', ['0.4', '0.4', '0.4']);

    expect(await getLeaderboard()).toMatchObject([
      { position: 1, coinId: 'solana', meanScore: '0.4' },
      { position: 2, coinId: 'bitcoin', meanScore: '0.3' },
      { position: 3, coinId: 'ethereum', meanScore: '-0.2' },
    ]);
  });

  it('keeps a low-data coin in order without a position', async () => {
    await insertScores('bitcoin', ['0.5', '0.5', '0.5']);
    await insertScores('ethereum', ['0.2', '0.2']);
    await insertScores('solana', ['0', '0', '0']);

    expect(await getLeaderboard()).toMatchObject([
      { position: 1, isLowData: false },
      { position: null, isLowData: true, coinId: 'ethereum' },
      { position: 2, isLowData: false },
    ]);
  });

  it('lists coins without stories last, by rank', async () => {
    await insertScores('solana', ['-0.9']);

    expect(await getLeaderboard()).toMatchObject([
      { coinId: 'solana' },
      { coinId: 'bitcoin', meanScore: null, label: null, storyCount: 0 },
      { coinId: 'ethereum' },
    ]);
  });

  it.each([21, null])('omits a coin of rank %s', async (rank) => {
    await insertCoins(app, { id: 'dogecoin', rank });
    await insertScores('dogecoin', ['0.9']);

    expect(await getLeaderboard()).toHaveLength(3);
  });
});

describe('GET /coins/:id/sentiment', () => {
  it('averages only the stories of the last 24 hours', async () => {
    await insertScores('ethereum', ['0.5', '0.74'], new Date('2026-03-30T12:00:01Z'));
    await insertScores('ethereum', ['-1'], new Date('2026-03-30T12:00:00Z'));

    const response = await app.request().get('/coins/ethereum/sentiment');

    expect(response.body).toMatchObject({ meanScore: '0.62', label: 'bullish', storyCount: 2 });
  });

  it('answers 404 for an unknown coin', async () => {
    const response = await app.request().get('/coins/unknown/sentiment');

    expect(response.body).toMatchObject({ statusCode: 404, code: 'not_found' });
  });
});
