import { AlertsPage } from './pages/alerts.page';
import { controls, expect, test } from './support/fixtures';
import type { TestAccount } from './support/test-account';

const PRICE_ALERT = { type: 'price_level', coinId: 'ethereum', operator: 'above', repeat: 'once' };

async function createAlerts(account: TestAccount, count: number, threshold = '9000') {
  for (let index = 0; index < count; index += 1) {
    await account.callApi('POST', '/alerts', { ...PRICE_ALERT, threshold });
  }
}

test.beforeEach(({ market }) => market.pinPrice('ethereum', 2990));

test.describe('a free user with three active alerts', () => {
  test.beforeEach(async ({ app, account }) => {
    await account.createSession();
    await createAlerts(account, 3);
    await app.launch({ as: 'free', path: 'alerts' });
  });

  test('acceptance 5: a fourth alert opens the Paywall', async ({ app }) => {
    const alerts = new AlertsPage(app);
    await alerts.openForm();

    await alerts.submitPrice('250000');

    await expect(alerts.getHeading('Candlewire Premium')).toBeVisible();
  });

  test('saves the fourth alert as it was typed after a purchase', async ({ app }) => {
    const alerts = new AlertsPage(app);
    await alerts.openForm();
    await alerts.submitPrice('250000');

    await app.getButton(/^Subscribe/).click();
    await app.getButton('Create alert').click();

    await expect(app.getText('BTC crosses $250,000')).toBeVisible();
  });
});

test('acceptance 6: the locked Fear & Greed type opens the Paywall', async ({ app }) => {
  const alerts = new AlertsPage(app);
  await app.launch({ as: 'free', path: 'alerts' });
  await alerts.openForm();

  await alerts.selectOption('Fear & Greed, needs Premium');

  await expect(alerts.getHeading('Candlewire Premium')).toBeVisible();
});

test('acceptance 7: an alert above $3,000 fires when ETH reaches $3,010', async ({
  app,
  market,
}) => {
  const alerts = new AlertsPage(app);
  await app.launch({ as: 'premium', path: 'alerts' });
  await alerts.openForm();
  await alerts.selectCoin('Ethereum', 'ETH');
  await alerts.selectOption('Above');
  await alerts.submitPrice('3,000');
  await expect(alerts.getHeading('1 of 100 active')).toBeVisible();

  await market.pinPrice('ethereum', 3010);

  await expect(app.getText('ETH rose above $3,000 and is now $3,010')).toBeVisible();
  await app.getButton('Dismiss notification').click();
  await expect(app.getText('Triggered')).toBeVisible();
  await alerts.selectOption('History');
  await expect(app.getButton(/^ETH rose above \$3,000 .* at \$3,010\.00/)).toBeVisible();
});

test('acceptance 8: a lapse turns off 7 of 10 alerts until Restore', async ({ app, account }) => {
  const alerts = new AlertsPage(app);
  await app.launch({ as: 'premium', path: 'alerts' });
  await createAlerts(account, 10);

  await controls.changeSubscription(account.name, 'expire');
  await app.page.reload();

  await expect(app.getText('7 alerts were turned off when Premium ended')).toBeVisible();
  await expect(alerts.getHeading('3 of 3 active')).toBeVisible();

  await app.getButton('Renew').click();
  await controls.changeSubscription(account.name, 'renew');
  await app.getButton('Restore').click();

  await expect(alerts.getHeading('10 of 100 active')).toBeVisible();
});

test('History shows a new event while notifications are denied', async ({
  app,
  account,
  market,
}) => {
  await app.launch({ as: 'free', path: 'alerts', settings: { pushPermission: 'denied' } });
  await createAlerts(account, 1, '3000');
  await new AlertsPage(app).selectOption('History');
  await expect(app.getText('Nothing has fired yet')).toBeVisible();

  await market.pinPrice('ethereum', 3010);

  await expect(app.getText('ETH rose above $3,000')).toBeVisible();
});
