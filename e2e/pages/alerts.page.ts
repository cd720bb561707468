import type { AppPage } from './app.page';

export class AlertsPage {
  constructor(private readonly app: AppPage) {}

  async openForm() {
    await this.app.getButton('New alert').click();
  }

  /** Selects an alert type, an operator, a repeat mode or a section of the list. */
  async selectOption(name: string) {
    await this.app.page.getByRole('radio', { name, exact: true }).click();
  }

  async selectCoin(name: string, symbol: string) {
    await this.app.getButton(/^Coin: /).click();
    await this.selectOption(`${name}, ${symbol}`);
  }

  async submitPrice(price: string) {
    await this.app.page.getByRole('textbox', { name: 'Price' }).fill(price);
    await this.app.getButton('Create alert').click();
  }

  getHeading(name: string) {
    return this.app.page.getByRole('heading', { name, exact: true });
  }
}
