import type { AuthProvider, WhaleAsset } from '@/services/api/schema';
import type { Product } from '@/services/billing/billing';
import type { Credential } from '@/services/identity/identity-provider';
import type { PushMessage } from '@/services/push/push';

export type SubscriptionChange = 'cancel' | 'expire' | 'renew';

interface DeliveredPush extends PushMessage {
  sequence: number;
}

interface StoryCommand {
  title?: string;
  summary?: string;
  publisherCount?: number;
  breaking?: boolean;
}

interface WhaleCommand {
  asset?: WhaleAsset;
  amount?: string;
  from?: string;
  to?: string;
}

/** Drives the dev server's fake upstreams, for the app's fakes, the dev menu and end-to-end tests. */
export class Controls {
  constructor(private readonly baseUrl: string) {}

  issueCredential(provider: AuthProvider, subject: string): Promise<Credential> {
    return this.sendCommand('POST', 'id-tokens', { provider, subject });
  }

  listProducts(): Promise<{ items: Product[] }> {
    return this.sendCommand('GET', 'store/products');
  }

  getReceipt(account: string): Promise<{ receipt: string | null }> {
    return this.sendCommand('GET', `store/${account}/receipt`);
  }

  purchaseProduct(account: string, productId: string): Promise<{ receipt: string }> {
    return this.sendCommand('POST', `store/${account}/purchase`, { productId });
  }

  changeSubscription(account: string, change: SubscriptionChange): Promise<{ receipt: string }> {
    return this.sendCommand('POST', `store/${account}/${change}`);
  }

  listPushes(token: string, afterSequence = 0): Promise<{ items: DeliveredPush[] }> {
    return this.sendCommand('GET', `pushes?token=${token}&after=${afterSequence}`);
  }

  pinPrice(coinId: string, priceUsd: number): Promise<void> {
    return this.sendCommand('PUT', `prices/${coinId}`, { priceUsd });
  }

  unpinPrice(coinId: string): Promise<void> {
    return this.sendCommand('DELETE', `prices/${coinId}`);
  }

  publishStory(story: StoryCommand = {}): Promise<void> {
    return this.sendCommand('POST', 'stories', story);
  }

  emitWhaleTransfer(transfer: WhaleCommand = {}): Promise<void> {
    return this.sendCommand('POST', 'whales', transfer);
  }

  setPredictorFailing(isFailing: boolean): Promise<void> {
    return this.sendCommand('PUT', 'impact-predictor', { isFailing });
  }

  private async sendCommand<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${this.baseUrl}/controls/${path}`, {
      method,
      headers: body && { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} /controls/${path} answered ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
