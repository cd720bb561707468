import { randomInt } from 'node:crypto';
import type { Story } from '@/services/api/schema';
import { FeedPage } from './pages/feed.page';
import { controls, expect, test } from './support/fixtures';

/** Tall enough for the list to render 20 stories and their ads at once. */
const TALL_VIEWPORT = { width: 390, height: 3600 };

test.beforeEach(async ({ account }) => {
  // Sample stories are tagged only after the server has loaded the coin catalog.
  await expect
    .poll(() => account.callApi('GET', '/stories/count?coinIds=solana'), { timeout: 45_000 })
    .not.toMatchObject({ count: 0 });
});

test.afterEach(() => controls.setPredictorFailing(false));

test('acceptance 1: a fresh install lists stories newest first', async ({ app, account }) => {
  const feed = new FeedPage(app);

  await app.launch();

  await expect(async () => {
    const { items }: { items: Story[] } = await account.callApi('GET', '/stories');
    const newestStories = items
      .sort((left, right) => right.publishedAt.localeCompare(left.publishedAt))
      .slice(0, 5);
    expect((await feed.listRowTexts()).slice(0, 5)).toEqual(
      newestStories.map((story) => expect.stringContaining(story.title)),
    );
  }).toPass();
});

test('acceptance 10: a story loads although its impact estimate fails', async ({ app }) => {
  const title = `Ethereum validators approve proposal ${randomInt(1000, 1_000_000)}`;
  await controls.setPredictorFailing(true);
  await controls.publishStory({ title, summary: 'The vote closed today.', breaking: false });
  await app.launch({ as: 'premium' });

  await new FeedPage(app).openStory(title);

  await expect(app.getText('Impact estimate unavailable')).toBeVisible();
  await expect(app.getText('The vote closed today.')).toBeVisible();
  await expect(app.getText('After 24h')).toBeVisible();
});

test.describe('ads', () => {
  test.use({ viewport: TALL_VIEWPORT });

  test('acceptance 12: a free feed has ads after the 8th and 16th stories', async ({ app }) => {
    const feed = new FeedPage(app);

    await app.launch({ as: 'free' });
    await feed.waitForRows(22);

    expect((await feed.listAdRowIndexes()).slice(0, 2)).toEqual([8, 17]);
  });

  test('acceptance 12: a premium feed has no ads', async ({ app }) => {
    const feed = new FeedPage(app);

    await app.launch({ as: 'premium' });
    await feed.waitForRows(20);

    expect(await feed.listAdRowIndexes()).toEqual([]);
  });
});

test('a coin filter still applies after a restart', async ({ app }) => {
  const feed = new FeedPage(app);
  await app.launch();
  await feed.openFilters();
  await feed.selectCoin('Solana');
  await feed.applyFilters();

  await app.page.reload();

  await expect(feed.getFilterChip('SOL')).toBeVisible();
  expect(await feed.listStoriesNotMatching(/SOL|Solana/)).toEqual([]);
});

test('a locked sentiment filter works after a purchase', async ({ app }) => {
  const feed = new FeedPage(app);
  await app.launch({ as: 'free' });
  await feed.openFilters();
  await feed.selectOption('Bearish');

  await app.getButton(/^Subscribe for/).click();
  await feed.applyFilters();

  await expect(feed.getFilterChip('Bearish')).toBeVisible();
  expect(await feed.listStoriesNotMatching(/Bearish$/)).toEqual([]);
});
