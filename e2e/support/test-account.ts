import { randomUUID } from 'node:crypto';
import { type APIRequestContext, expect } from '@playwright/test';
import type { SignInResult } from '@/services/api/schema';
import type { Controls } from '../../dev/controls';
import { API_URL } from './addresses';

/** A person who exists only in one test. Flows arrange their data through the real API. */
export class TestAccount {
  /** Their subject at the fake identity provider, and their account at the fake store. */
  readonly name = randomUUID();
  session: SignInResult | undefined;

  constructor(
    private readonly controls: Controls,
    private readonly http: APIRequestContext,
  ) {}

  /** Creates another session, as a new device would. */
  async createSession({ isPremium = false } = {}) {
    const credential = await this.controls.issueCredential('google', this.name);
    this.session = undefined;
    const session: SignInResult = await this.callApi('POST', '/auth/google', credential);
    this.session = session;
    if (isPremium) {
      const purchase = await this.controls.purchaseProduct(this.name, 'premium_yearly');
      session.user = await this.callApi('PUT', '/me/entitlement', purchase);
    }
    return session;
  }

  /** Adds a watched pair, a holding, and an alert that fires at once. */
  async addSampleData() {
    const coinId = 'ethereum';
    await this.createSession();
    await this.callApi('POST', '/alerts', {
      type: 'price_level',
      coinId,
      operator: 'above',
      threshold: '1000',
      repeat: 'once',
    });
    await this.callApi('POST', '/watch', { coinId, quoteCurrency: 'BTC' });
    await this.callApi('POST', '/holdings', {
      id: randomUUID(),
      coinId,
      quantity: '4',
      avgBuyPrice: '2400',
      buyCurrency: 'USD',
      buyDate: '2024-01-15',
    });
    await expect
      .poll(() => this.callApi('GET', '/me/data-summary'))
      .toMatchObject({ alertEventCount: 1 });
  }

  async callApi(method: string, path: string, data?: object) {
    const headers = this.session && { Authorization: `Bearer ${this.session.token}` };
    const response = await this.http.fetch(`${API_URL}${path}`, {
      method,
      headers,
      data,
      failOnStatusCode: true,
    });
    return JSON.parse((await response.text()) || 'null');
  }
}
