import type { AppPage } from './app.page';

const AD_LABEL = 'Advertisement';

export class FeedPage {
  constructor(private readonly app: AppPage) {}

  /** Returns the text of each rendered row from top to bottom, which is not their DOM order. */
  listRowTexts() {
    return this.app.page
      .getByTestId('feed-row')
      .evaluateAll((rows) =>
        rows
          .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
          .map((row) => row.textContent ?? ''),
      );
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
