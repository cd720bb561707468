import type { AppPage } from './app.page';

export class IntelligencePage {
  constructor(private readonly app: AppPage) {}

  getFearGreedGauge() {
    return this.app.page.getByRole('img', { name: /^Fear & Greed is \d+ out of 100/ });
  }

  getLeaderboardRows() {
    return this.app.getButton(/, sentiment [+−]?\d\.\d\d, /);
  }

  getRedactedWhaleRows() {
    return this.app.getButton(/^[A-Z]+, amount shown with Premium, /);
  }

  async openWhaleFeed() {
    await this.app.getButton('See all whale moves').click();
  }
}
