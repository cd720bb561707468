import { test as base } from '@playwright/test';
import { Controls } from '../../dev/controls';
import { AppPage } from '../pages/app.page';
import { CONTROLS_URL } from './addresses';
import { Market } from './market';
import { TestAccount } from './test-account';

export { expect } from '@playwright/test';

export const controls = new Controls(CONTROLS_URL);

export const test = base.extend<{ account: TestAccount; app: AppPage; market: Market }>({
  account: ({ request }, provide) => provide(new TestAccount(controls, request)),
  app: ({ page, account }, provide) => provide(new AppPage(page, account)),
  market: async ({ request }, provide) => {
    const market = new Market(controls, request);
    await provide(market);
    await market.unpinPrices();
  },
});
