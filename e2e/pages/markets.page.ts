import type { Locator } from '@playwright/test';
import type { AppPage } from './app.page';

const DRAG_DISTANCE = 160;

export class MarketsPage {
  constructor(private readonly app: AppPage) {}

  async starCoin(name: string) {
    await this.app.getButton(`Add ${name} to watchlist`).click();
  }

  getFilledStar(name: string) {
    return this.app.getButton(`Remove ${name} from watchlist`);
  }

  async openWatchlist() {
    await this.app.page.getByRole('radio', { name: 'Watchlist' }).click();
  }

  getWatchRow(symbol: string) {
    return this.app.getButton(new RegExp(`^${symbol} `));
  }

  async addPair(symbol: string, quoteCurrency: string) {
    const { page } = this.app;
    await this.app.getButton('Add a pair').click();
    await this.app.getButton(/^Coin: /).click();
    await page.getByRole('radio', { name: new RegExp(`, ${symbol}$`) }).click();
    await page.getByRole('radio', { name: quoteCurrency, exact: true }).click();
    await this.app.getButton(`Add ${symbol}/${quoteCurrency} to watchlist`).click();
  }

  async swipeRow(symbol: string) {
    await this.dragLeft(this.getWatchRow(symbol));
    await this.app.page.mouse.up();
  }

  /** Starts at the centre of `target`, and leaves the pointer down. */
  async dragLeft(target: Locator) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.app.page.mouse.down();
    await this.app.page.mouse.move(x + width / 2 - DRAG_DISTANCE, y + height / 2, { steps: 10 });
  }
}
