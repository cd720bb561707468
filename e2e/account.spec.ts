import { AccountPage } from './pages/account.page';
import { AppPage } from './pages/app.page';
import { expect, test } from './support/fixtures';

const LIGHT_THEME_TEXT_COLOR = 'rgb(15, 23, 42)';

test('acceptance 11: an account is empty after deletion and a new sign-in', async ({
  app,
  account,
}) => {
  const accountPage = new AccountPage(app);
  await account.addSampleData();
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
  await account.addSampleData();
  const userId = account.session!.user.id;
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
