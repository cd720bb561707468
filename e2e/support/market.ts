import { type APIRequestContext, expect } from '@playwright/test';
import type { CoinList } from '@/services/api/schema';
import type { Controls } from '../../dev/controls';
import { API_URL } from './addresses';

export class Market {
  private readonly pinnedCoinIds = new Set<string>();

  constructor(
    private readonly controls: Controls,
    private readonly http: APIRequestContext,
  ) {}

  /** Fixes a price at the fake exchange, and waits until the API reports it. */
  async pinPrice(coinId: string, priceUsd: number) {
    this.pinnedCoinIds.add(coinId);
    await this.controls.pinPrice(coinId, priceUsd);
    await expect.poll(() => this.getPrice(coinId)).toBe(priceUsd);
  }

  async unpinPrices() {
    await Promise.all([...this.pinnedCoinIds].map((coinId) => this.controls.unpinPrice(coinId)));
  }

  private async getPrice(coinId: string) {
    const response = await this.http.get(`${API_URL}/coins`);
    const { items }: CoinList = await response.json();
    return Number(items.find((coin) => coin.id === coinId)?.priceUsd);
  }
}
