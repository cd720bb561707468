import { describe, expect, it } from 'vitest';
import { FEAR_GREED_COMPUTED } from '../../src/indices/indices.events.js';
import { fearGreedReadings } from '../../src/indices/indices.tables.js';
import { STORIES_STORED } from '../../src/stories/stories.events.js';
import { setUpAlerts } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import { insertStory } from '../support/stories.js';

const fixture = setUpAlerts();

async function emitScores(...scores: string[]) {
  for (const sentimentScore of scores) {
    await insertStory(fixture.app, { sentimentScore, coinIds: ['ethereum'] });
  }
  await fixture.emitEvent(STORIES_STORED);
}

/** Stores and evaluates one reading on each following day. */
async function emitDailyIndices(...values: number[]) {
  for (const value of values) {
    advanceClock({ hours: 24 });
    const computedAt = new Date();
    const date = computedAt.toISOString().slice(0, 10);
    const reading = { date, value, momentum: value, volatility: value, computedAt };
    await fixture.app.database.insert(fearGreedReadings).values(reading);
    await fixture.emitEvent(FEAR_GREED_COMPUTED);
  }
}

describe('a coin_sentiment alert at 0.3', () => {
  const SENTIMENT_ALERT = { type: 'coin_sentiment', threshold: '0.3' };

  it.each([
    ['above', ['0.9', '0.9'], []],
    ['above', ['0.2', '0.3', '0.4'], []],
    ['above', ['0.2', '0.3', '0.7'], ['up']],
    ['below', ['-0.5', '0', '0.2'], ['down']],
    ['crosses', ['0.9', '0.9', '0.9'], []],
  ])('with %s on the scores %j fires %j', async (operator, scores, directions) => {
    await fixture.createAlert({ ...SENTIMENT_ALERT, operator });

    await emitScores(...scores);

    expect(await fixture.listDirections()).toEqual(directions);
  });

  it('crosses when a story leaves the 24-hour window', async () => {
    await emitScores('-1');
    advanceClock({ hours: 12 });
    await emitScores('0.5', '0.5', '0.5');
    await fixture.createAlert({ ...SENTIMENT_ALERT, operator: 'crosses' });
    advanceClock({ hours: 12 });

    await fixture.runSweep();

    expect(await fixture.listEvents()).toMatchObject([{ direction: 'up', valueAtFire: '0.5' }]);
  });

  it('repeats only after its cooldown', async () => {
    await fixture.createAlert({ ...SENTIMENT_ALERT, repeat: 'recurring' });
    await emitScores('0.5', '0.5', '0.5');
    advanceClock({ minutes: 59 });
    await emitScores('0.9');
    advanceClock({ minutes: 1 });

    await emitScores('1');

    expect(await fixture.listEvents()).toMatchObject([
      { valueAtFire: '0.68' },
      { valueAtFire: '0.5' },
    ]);
  });

  it('reports a story count that is too low for a value', async () => {
    await emitScores('0.9', '0.9');

    expect(await fixture.createAlert(SENTIMENT_ALERT)).toMatchObject({
      currentValue: null,
      storyCount: 2,
    });
  });
});

describe('a recurring fear_greed alert at 25', () => {
  const INDEX_ALERT = {
    type: 'fear_greed',
    operator: 'below',
    threshold: '25',
    repeat: 'recurring',
  };

  it.each([
    ['below', [25], []],
    ['below', [24, 20], ['down', 'down']],
    ['above', [25, 26], ['up']],
    ['crosses', [20, 18, 40], ['down', 'up']],
  ])(
    'with %s, created at 30, on the readings %j fires %j',
    async (operator, values, directions) => {
      await emitDailyIndices(30);
      await fixture.createAlert({ ...INDEX_ALERT, operator });

      await emitDailyIndices(...values);

      expect(await fixture.listDirections()).toEqual(directions);
    },
  );

  it('does not repeat on the same reading after its cooldown', async () => {
    await fixture.createAlert(INDEX_ALERT);
    await emitDailyIndices(20);
    advanceClock({ hours: 2 });

    await fixture.runSweep();

    expect(await fixture.listEvents()).toHaveLength(1);
  });

  it("fires on today's reading when it replaces a price alert that fired since", async () => {
    await emitDailyIndices(20);
    const { id } = await fixture.fireAlert();
    advanceClock({ seconds: 1 });
    await fixture.putAlert(id, INDEX_ALERT);

    await fixture.runSweep();

    expect(await fixture.listEvents()).toMatchObject([
      { type: 'fear_greed' },
      { type: 'price_level' },
    ]);
  });

  it('ignores a reading from before yesterday', async () => {
    await emitDailyIndices(20);
    advanceClock({ hours: 48 });
    await fixture.createAlert(INDEX_ALERT);

    await fixture.runSweep();

    expect(await fixture.listEvents()).toEqual([]);
  });
});
