import { IntelligencePage } from './pages/intelligence.page';
import { expect, test } from './support/fixtures';

/** A server that has just booted is still loading the price history that the indices need. */
const BACKFILL_TIMEOUT_MS = 45_000;

test('a guest sees Fear & Greed and the leaderboard', async ({ app }) => {
  const intelligence = new IntelligencePage(app);

  await app.launch({ path: 'intelligence' });

  await expect(intelligence.getFearGreedGauge()).toBeVisible({ timeout: BACKFILL_TIMEOUT_MS });
  await expect(intelligence.getLeaderboardRows().first()).toBeVisible();
});

test('a leaderboard row opens its coin', async ({ app }) => {
  await app.launch({ path: 'intelligence' });

  await new IntelligencePage(app).getLeaderboardRows().first().click();

  await expect(app.page).toHaveURL(/\/coins\/[a-z0-9-]+$/);
});
