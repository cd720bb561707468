import { randomUUID } from 'node:crypto';
import { AccountPage } from './pages/account.page';
import { AppPage } from './pages/app.page';
import { expect, test } from './support/fixtures';
import type { TestAccount } from './support/test-account';

const LIGHT_THEME_TEXT_COLOR = 'rgb(15, 23, 42)';

/** Returns the id of the user. */
async function fillAccount(account: TestAccount) {
  const { user } = await account.createSession();
  // The server accepts a coin only after its first catalog sync.
  await expect(() =>
    account.callApi('POST', '/watch', { coinId: 'bitcoin', quoteCurrency: 'USD' }),
  ).toPass();
  await account.callApi('POST', '/holdings', {
    id: randomUUID(),
    coinId: 'bitcoin',
    quantity: '0.5',
    avgBuyPrice: '40000',
    buyCurrency: 'USD',
    buyDate: '2024-01-15',
  });
  await account.callApi('POST', '/alerts', {
    type: 'price_level',
    coinId: 'bitcoin',
    operator: 'above',
    threshold: '10000000',
    repeat: 'once',
  });
  return user.id;
}

test('acceptance 11: an account is empty after deletion and a new sign-in', async ({
  app,
  account,
}) => {
  const accountPage = new AccountPage(app);
  await fillAccount(account);
  await app.launch({ as: 'free', path: 'account' });

  await accountPage.deleteAccount();
  await accountPage.signIn();

  await accountPage.openDeletion();
  await expect(accountPage.getCount('Watchlist: 0')).toBeVisible();
  await expect(accountPage.getCount('Holdings: 0')).toBeVisible();
  await expect(accountPage.getCount('Alerts: 0')).toBeVisible();
});

test('acceptance 11: a second device forgets a deleted account at its next call', async ({
  app,
  account,
  browser,
}) => {
  const userId = await fillAccount(account);
  const secondApp = new AppPage(await browser.newPage(), account);
  const secondAccountPage = new AccountPage(secondApp);
  await secondApp.launch({ as: 'free', path: 'markets' });
  await expect.poll(() => secondAccountPage.readDeviceStorage()).toContain('addedAt');
  await secondApp.page.goto('about:blank');
  await app.launch({ as: 'free', path: 'account' });

  await new AccountPage(app).deleteAccount();
  await secondApp.page.goto('/account');

  await expect(secondApp.getText("You've been signed out.")).toBeVisible();
  expect(await secondAccountPage.readDeviceStorage()).not.toContain(userId);
  await secondApp.page.close();
});

test('the light theme lasts across a restart', async ({ app }) => {
  const accountPage = new AccountPage(app);
  await app.launch({ as: 'free', path: 'account' });

  await accountPage.getThemeOption('Light').click();
  await expect(accountPage.getTitle()).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);
  await app.page.reload();

  await expect(accountPage.getTitle()).toHaveCSS('color', LIGHT_THEME_TEXT_COLOR);
});

test("a new account keeps the guest's currency", async ({ app, account }) => {
  const accountPage = new AccountPage(app);
  await app.launch({ path: 'account' });
  await accountPage.chooseCurrency('Euro');

  await accountPage.signIn();

  await account.createSession();
  await expect.poll(() => account.callApi('GET', '/me')).toMatchObject({ displayCurrency: 'EUR' });
});

test("a guest's purchase resumes after sign-in", async ({ app }) => {
  await app.launch({ path: 'account' });
  await app.getButton('See Premium').click();

  await app.getButton('Subscribe for $59.99 a year').click();
  await app.getButton('Sign in with Apple').click();

  await expect(app.getButton(/^Premium, yearly: Renews .* Signed in with Apple$/)).toBeVisible();
});
