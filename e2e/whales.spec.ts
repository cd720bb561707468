import { IntelligencePage } from './pages/intelligence.page';
import { controls, expect, test } from './support/fixtures';

// The dev server's sample transfers stay under $150M, so only the commanded one fires this alert.
const WHALE_ALERT = { type: 'whale', threshold: '200000000', repeat: 'once' };

test('a block with a whale transfer reaches the push, the feed and History', async ({
  app,
  account,
  market,
}) => {
  await market.pinPrice('bitcoin', 60_000);
  const pushRegistration = app.page.waitForResponse('**/me/push-token');
  await app.launch({ as: 'premium', path: 'alerts', settings: { pushPermission: 'granted' } });
  await pushRegistration;
  await account.callApi('POST', '/alerts', WHALE_ALERT);

  await controls.emitWhaleTransfer({ amount: '5000' });

  await app.getButton(/^Whale alert: 5,000 BTC .* Coinbase/).click();
  await expect(app.page.getByRole('heading', { name: '5,000 BTC' })).toBeVisible();

  await app.getButton('Close').click({ position: { x: 20, y: 20 } });
  await expect(
    app.getButton(/^5,000 BTC, \$300M, from Unknown wallet to Coinbase/).first(),
  ).toBeVisible();

  await app.getButton('Back').click();
  await app.page.getByRole('radio', { name: 'History' }).click();
  await expect(app.getButton(/^5,000 BTC \(\$300M\) moved/)).toBeVisible();
});

test('a transfer that arrives in the open feed starts an alert for moves like it', async ({
  app,
  market,
}) => {
  await market.pinPrice('ethereum', 3000);
  await app.launch({ as: 'premium', path: 'intelligence' });
  await new IntelligencePage(app).openWhaleFeed();
  await expect(app.getText(/^Live$/)).toBeVisible();

  await controls.emitWhaleTransfer({ asset: 'ETH', amount: '9400' });
  await app
    .getButton(/^9,400 ETH, \$28\.2M/)
    .first()
    .click();
  await app.getButton('Alert me to moves like this').click();

  await expect(app.page.getByRole('textbox')).toHaveValue(/^20,?000,?000$/);
});

test('a free user sees three transfers whose amounts the server withholds', async ({ app }) => {
  const rows = new IntelligencePage(app).getRedactedWhaleRows();

  await app.launch({ as: 'free', path: 'intelligence' });

  await expect(rows).toHaveCount(3, { timeout: 30_000 });
  const readCache = () => app.page.evaluate(() => localStorage.getItem('query-cache'));
  await expect.poll(readCache).toContain('"txHash":null');
  expect(await readCache()).not.toMatch(/"(amount|usdValue|txHash)":"/);
});
