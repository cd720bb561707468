import type { AppPage } from './app.page';

export class MarketsPage {
  constructor(private readonly app: AppPage) {}

  async starCoin(name: string) {
    await this.app.getButton(`Add ${name} to watchlist`).click();
  }

  getFilledStar(name: string) {
    return this.app.getButton(`Remove ${name} from watchlist`);
  }
}
