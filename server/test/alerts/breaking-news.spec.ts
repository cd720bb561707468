import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { announcedStories } from '../../src/notifications/notifications.tables.js';
import { STORIES_STORED } from '../../src/stories/stories.events.js';
import { setUpAlerts } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import { insertStory } from '../support/stories.js';

const fixture = setUpAlerts();

function createNewsAlert(overrides = {}) {
  return fixture.createAlert({
    type: 'breaking_news',
    coinId: null,
    repeat: 'recurring',
    ...overrides,
  });
}

function insertBreakingStory(overrides = {}) {
  return insertStory(fixture.app, {
    title: 'Exchange halts withdrawals',
    coinIds: ['bitcoin'],
    breaking: true,
    announceableAt: new Date(),
    ...overrides,
  });
}

async function emitBreakingStory(overrides = {}) {
  const story = await insertBreakingStory(overrides);
  await fixture.emitEvent(STORIES_STORED);
  return story;
}

/** Emits one story after each delay. */
async function emitStoriesAfter(delaysInMinutes: number[]) {
  for (const minutes of delaysInMinutes) {
    advanceClock({ minutes });
    await emitBreakingStory();
  }
}

describe('a breaking_news alert', () => {
  it.each([
    [null, [], 1],
    ['bitcoin', ['bitcoin', 'ethereum'], 1],
    ['bitcoin', ['ethereum'], 0],
  ])('for coin %s, on a story about %j, has %i events', async (coinId, coinIds, eventCount) => {
    await createNewsAlert({ coinId });

    await emitBreakingStory({ coinIds });

    expect(await fixture.listEvents()).toHaveLength(eventCount);
  });

  it('ignores a story that broke before its creation', async () => {
    await insertBreakingStory();
    advanceClock({ seconds: 1 });
    await createNewsAlert();

    await fixture.runSweep();

    expect(await fixture.listEvents()).toEqual([]);
  });

  it('never fires for a story that broke during its cooldown', async () => {
    await createNewsAlert();
    await emitBreakingStory({ title: 'First' });
    await emitStoriesAfter([59]);
    advanceClock({ minutes: 1 });

    await emitBreakingStory({ title: 'Third' });

    expect(await fixture.listEvents()).toMatchObject([{ message: 'Third' }, { message: 'First' }]);
  });

  it('sends one push when two alerts match the story', async () => {
    await createNewsAlert();
    await createNewsAlert({ coinId: 'bitcoin' });

    await emitBreakingStory();

    expect(await fixture.deliverPushes()).toHaveLength(1);
  });

  it.each([true, false])(
    'leaves a story subscriber one push when notifyAlerts is %s',
    async (notifyAlerts) => {
      await fixture.signInNewUser({ notifyStories: true, notifyAlerts });
      await createNewsAlert();

      const { id } = await emitBreakingStory();

      expect(await fixture.deliverPushes()).toMatchObject([{ path: `stories/${id}` }]);
    },
  );
});

describe('story pushes', () => {
  beforeEach(() => fixture.signInNewUser({ isPremium: false, notifyStories: true }));

  it('send the headline to a free subscriber', async () => {
    const { id } = await emitBreakingStory();

    expect(await fixture.deliverPushes()).toMatchObject([
      { title: 'Breaking news', message: 'Exchange halts withdrawals', path: `stories/${id}` },
    ]);
  });

  it('skip a user with story notifications off', async () => {
    await fixture.signInNewUser({ notifyStories: false });

    await emitBreakingStory();

    expect(await fixture.deliverPushes()).toEqual([]);
  });

  it('skip a breaking story that is not announceable', async () => {
    await emitBreakingStory({ announceableAt: null });

    expect(await fixture.deliverPushes()).toEqual([]);
  });

  it.each([
    [[0, 14], 1],
    [[0, 15], 2],
    [[0, 15, 15, 15, 15, 15, 15], 6],
    [[0, 15, 15, 15, 15, 15, 1365], 7],
  ])('for stories %j minutes apart number %i', async (delaysInMinutes, pushCount) => {
    await emitStoriesAfter(delaysInMinutes);

    expect(await fixture.deliverPushes()).toHaveLength(pushCount);
  });

  it('do not send a rate-limited story later', async () => {
    await emitStoriesAfter([0, 5]);
    advanceClock({ minutes: 20 });

    await fixture.runSweep();

    expect(await fixture.deliverPushes()).toHaveLength(1);
  });

  it('do not repeat when an interrupted fan-out resumes', async () => {
    await emitBreakingStory();
    await fixture.app.database.delete(announcedStories);
    advanceClock({ minutes: 20 });

    await fixture.runSweep();

    expect(await fixture.deliverPushes()).toHaveLength(1);
  });

  it('reach a subscriber beyond the first batch', async () => {
    await fixture.signInNewUser({
      id: 'ffffffff-ffff-4fff-bfff-ffffffffffff',
      notifyStories: true,
    });
    await fixture.app.database.execute(sql`
      INSERT INTO users (auth_provider, provider_subject, notify_stories, created_at)
      SELECT 'google', subject, true, ${new Date()} FROM generate_series(1, 2100) AS subject
    `);

    await emitBreakingStory();

    expect(await fixture.deliverPushes()).toHaveLength(1);
  });
});
