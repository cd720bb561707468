import type { AppPage } from './app.page';

const AD_LABEL = 'Advertisement';

export class FeedPage {
  constructor(private readonly app: AppPage) {}

  listRowTexts() {
    return this.app.page.getByTestId('feed-row').allTextContents();
  }

  async listStoriesNotMatching(pattern: RegExp) {
    await this.waitForRows(1);
    const rowTexts = await this.listRowTexts();
    return rowTexts.filter((text) => !text.startsWith(AD_LABEL) && !pattern.test(text));
  }

  async listAdRowIndexes() {
    const rowTexts = await this.listRowTexts();
    return rowTexts.flatMap((text, index) => (text.startsWith(AD_LABEL) ? [index] : []));
  }

  async waitForRows(rowCount: number) {
    await this.app.page
      .getByTestId('feed-row')
      .nth(rowCount - 1)
      .waitFor();
  }

  async openStory(title: string) {
    await this.app.getText(title).click();
  }

  async openFilters() {
    await this.app.getButton('Filters').click();
  }

  async selectCoin(name: string) {
    await this.app.page.getByRole('searchbox', { name: 'Search coins' }).fill(name);
    await this.selectOption(name);
  }

  async selectOption(name: string) {
    await this.app.page.getByRole('checkbox', { name }).first().click();
  }

  async applyFilters() {
    await this.app.getButton(/^Show \d+\+? stor/).click();
  }

  getFilterChip(label: string) {
    return this.app.getButton(`Remove filter: ${label}`);
  }
}
