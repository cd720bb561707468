import { expect } from '@playwright/test';
import type { AppPage } from './app.page';

export class PortfolioPage {
  constructor(private readonly app: AppPage) {}

  /** Opens the form from the empty state and fills it in. */
  async enterFirstHolding({ quantity, price }: { quantity: string; price: string }) {
    await this.app.getButton('Add your first holding').click();
    await this.app.getButton('Coin: Choose a coin').click();
    await this.app.page.getByRole('radio', { name: 'Bitcoin, BTC', exact: true }).click();
    await this.fillField('Quantity', quantity);
    await this.fillField('Average buy price', price);
  }

  async fillField(name: 'Quantity' | 'Average buy price', text: string) {
    await this.app.page.getByRole('textbox', { name }).fill(text);
  }

  async selectBuyCurrency(currency: string) {
    // Paper's menu closes again when it is opened within about 250 ms of being mounted.
    await expect(async () => {
      await this.app.getButton(/^Currency: /).click();
      await this.app.page.getByRole('menuitem', { name: currency }).click({ timeout: 5000 });
    }).toPass();
  }

  async saveHolding() {
    await this.app.getButton('Save holding').click();
  }

  getTotal() {
    return this.app.page.getByRole('group', { name: 'Total value' });
  }

  /** `title` is a coin's name on Portfolio, and a purchase's quantity on the coin's screen. */
  getRow(title: string) {
    return this.app.getButton(new RegExp(`^${title}`));
  }
}
