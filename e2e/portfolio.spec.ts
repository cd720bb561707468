import { AppPage } from './pages/app.page';
import { PortfolioPage } from './pages/portfolio.page';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

test.beforeEach(({ market }) => market.pinPrice('bitcoin', 60_000));

test('acceptance 3: 0.5 BTC bought at $40,000 shows its value and P&L', async ({ app }) => {
  const portfolio = new PortfolioPage(app);
  await app.launch({ as: 'free', path: 'portfolio' });

  await portfolio.enterFirstHolding({ quantity: '0.5', price: '40,000' });
  await portfolio.saveHolding();

  await expect(portfolio.getTotal()).toContainText('$30,000.00');
  await expect(portfolio.getTotal()).toContainText('+$10,000.00');
  await expect(portfolio.getTotal().getByRole('img', { name: 'Up 50.00%' })).toBeVisible();
});

test('acceptance 4: a quantity of zero blocks saving', async ({ app, account }) => {
  const portfolio = new PortfolioPage(app);
  await app.launch({ as: 'free', path: 'portfolio' });

  await portfolio.enterFirstHolding({ quantity: '0', price: '40,000' });
  await portfolio.saveHolding();

  await expect(app.getText('Quantity must be above zero')).toBeVisible();
  expect(await account.callApi('GET', '/holdings')).toEqual({ items: [] });
});

test('a holding added and edited offline syncs after a restart', async ({ app, account, page }) => {
  const portfolio = new PortfolioPage(app);
  await app.launch({ as: 'free', path: 'portfolio' });
  await page.waitForFunction(() =>
    ['"holdings"', '"Bitcoin"', '"EUR"'].every((text) =>
      localStorage['query-cache']?.includes(text),
    ),
  );
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await portfolio.enterFirstHolding({ quantity: '0.5', price: '40000' });
  await portfolio.saveHolding();
  await portfolio.getRow('Bitcoin').click();
  await portfolio.getRow('0.5 BTC').click();
  await portfolio.fillField('Quantity', '0.75');
  await portfolio.selectBuyCurrency('EUR');
  await portfolio.saveHolding();
  await expect(portfolio.getRow('0.75 BTC')).toBeVisible();
  await page.goto('/portfolio');
  await expect(portfolio.getRow('Bitcoin')).toContainText(/0\.75 BTC.*Pending/);
  await page.unrouteAll();

  await expect(portfolio.getRow('Bitcoin')).not.toContainText('Pending');
  expect(await account.callApi('GET', '/holdings')).toMatchObject({
    items: [{ coinId: 'bitcoin', quantity: '0.75', avgBuyPrice: '40000', buyCurrency: 'EUR' }],
  });
});

test.describe('in Sydney', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test('a buy date stays the same day in Honolulu', async ({ app, account, page, browser }) => {
    const portfolio = new PortfolioPage(app);
    await page.clock.setSystemTime('2025-08-15T00:30:00+10:00');
    await app.launch({ as: 'free', path: 'portfolio' });
    await portfolio.enterFirstHolding({ quantity: '0.5', price: '40000' });
    await portfolio.saveHolding();
    await expect(portfolio.getRow('Bitcoin')).not.toContainText('Pending');

    const honoluluPage = await browser.newPage({ timezoneId: 'Pacific/Honolulu' });
    const honoluluApp = new AppPage(honoluluPage, account);
    const honoluluPortfolio = new PortfolioPage(honoluluApp);
    await honoluluApp.launch({ as: 'free', path: 'portfolio' });
    await honoluluPortfolio.getRow('Bitcoin').click();

    await expect(honoluluPortfolio.getRow('0.5 BTC')).toContainText('Aug 15, 2025');
    await honoluluPage.close();
  });
});

test.describe('in UTC+13', () => {
  test.use({ timezoneId: 'Pacific/Tongatapu' });

  test("a holding saved at 00:30 has the device's date", async ({ app, account, page }) => {
    const portfolio = new PortfolioPage(app);
    await page.clock.setSystemTime('2026-01-15T00:30:00+13:00');
    await app.launch({ as: 'free', path: 'portfolio' });

    await portfolio.enterFirstHolding({ quantity: '0.5', price: '40000' });
    await portfolio.saveHolding();

    await expect
      .poll(() => account.callApi('GET', '/holdings'))
      .toMatchObject({ items: [{ buyDate: '2026-01-15' }] });
  });
});
