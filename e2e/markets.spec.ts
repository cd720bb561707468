import { MarketsPage } from './pages/markets.page';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

test('acceptance 2: a coin that a guest stars is in the watchlist after sign-in', async ({
  app,
}) => {
  const markets = new MarketsPage(app);
  await app.launch({ path: 'markets' });

  await markets.starCoin('Solana');
  await app.getButton('Sign in with Google').click();
  await expect(markets.getFilledStar('Solana')).toBeVisible();
  await markets.openWatchlist();

  await expect(markets.getWatchRow('SOL')).toBeVisible();
});

test('acceptance 9: with no network, Markets shows cached prices as delayed', async ({
  app,
  market,
  page,
}) => {
  await market.pinPrice('bitcoin', 60_000);
  await app.launch();
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('marketCapUsd'));
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/stream$/, (socket) => socket.close());

  await page.reload();
  await app.openTab('Markets');

  await expect(app.getButton(/BTC Bitcoin/)).toContainText('$60,000.00');
  await expect(app.getText('Delayed')).toBeVisible();
  await expect(app.getText(/You're offline\. Last updated .*\d:\d\d/)).toBeVisible();
});

test('a pair follows the prices of both its coins', async ({ app, market }) => {
  const markets = new MarketsPage(app);
  await market.pinPrice('solana', 150);
  await market.pinPrice('ethereum', 3000);
  await app.launch({ as: 'free', path: 'markets' });
  await markets.openWatchlist();

  await markets.addPair('SOL', 'ETH');
  await expect(markets.getWatchRow('SOL/ETH')).toContainText('0.050000');
  await market.pinPrice('ethereum', 2500);

  await expect(markets.getWatchRow('SOL/ETH')).toContainText('0.060000');
});

test('Undo restores a row that a swipe removed', async ({ app, account, market }) => {
  const markets = new MarketsPage(app);
  const listItems = async () => (await account.callApi('GET', '/watch')).items;
  await market.pinPrice('solana', 150);
  await app.launch({ as: 'free', path: 'markets' });
  await markets.starCoin('Solana');
  await markets.openWatchlist();

  await markets.swipeRow('SOL');
  await expect(app.getText('Star coins in Markets to see them here.')).toBeVisible();
  await expect.poll(listItems).toEqual([]);
  await app.getButton('Undo').click();

  await expect(markets.getWatchRow('SOL')).toBeVisible();
  await expect.poll(listItems).toMatchObject([{ coinId: 'solana' }]);
});

test("dragging a coin's chart shows the time under the pointer", async ({ app, market, page }) => {
  await market.pinPrice('bitcoin', 60_000);
  await app.launch({ path: 'coins/bitcoin' });
  const chart = page.getByRole('img', { name: /^Bitcoin price, 1D/ });

  await new MarketsPage(app).dragLeft(chart);

  await expect(chart).toContainText(/(Today|Yesterday), \d+:\d\d/);
});
