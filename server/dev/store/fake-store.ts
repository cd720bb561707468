import { max } from 'date-fns/max';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { SigningKey } from '../identity/signing-key.js';
import type { FakeUpstream } from '../upstream-server.js';

const PRODUCTS = [
  { id: 'premium_monthly', period: 'monthly', price: '7.99', currency: 'USD' },
  { id: 'premium_yearly', period: 'yearly', price: '59.99', currency: 'USD' },
] as const;

type ProductId = (typeof PRODUCTS)[number]['id'];

const PERIOD_MONTHS: Record<ProductId, number> = { premium_monthly: 1, premium_yearly: 12 };

const accountParamsSchema = z.object({ account: z.string().min(1) });
const purchaseSchema = z.object({ productId: z.enum(PRODUCTS.map((product) => product.id)) });

interface Plan {
  productId: ProductId;
  expiresAt: Date;
  willRenew: boolean;
}

/**
 * Keeps one subscription per store account, in memory. Each method returns a new receipt of the
 * resulting state, or null for an account that has purchased nothing.
 */
export class FakeStore implements FakeUpstream {
  readonly signingKey = new SigningKey('ES256');
  private readonly plansByAccount = new Map<string, Plan>();
  private lastIssuedAtMs = 0;

  registerRoutes(server: FastifyInstance): void {
    server.get('/store/keys', () => this.signingKey.getJwks());
    server.get('/controls/store/products', () => ({ items: PRODUCTS }));
    server.get('/controls/store/:account/receipt', async (request) => ({
      receipt: await this.issueReceipt(parseAccount(request)),
    }));
    server.post('/controls/store/:account/purchase', async (request) => {
      const { productId } = purchaseSchema.parse(request.body);
      return { receipt: await this.purchasePlan(parseAccount(request), productId) };
    });
    server.post('/controls/store/:account/cancel', async (request) => ({
      receipt: await this.cancelPlan(parseAccount(request)),
    }));
    server.post('/controls/store/:account/expire', async (request) => ({
      receipt: await this.expirePlan(parseAccount(request)),
    }));
    server.post('/controls/store/:account/renew', async (request) => ({
      receipt: await this.renewPlan(parseAccount(request)),
    }));
  }

  getEnvironment(baseUrl: string): Record<string, string> {
    return { STORE_JWKS_URL: `${baseUrl}/store/keys` };
  }

  purchasePlan(account: string, productId: ProductId): Promise<string | null> {
    this.plansByAccount.set(account, startPeriod(productId, new Date()));
    return this.issueReceipt(account);
  }

  cancelPlan(account: string): Promise<string | null> {
    return this.updatePlan(account, (plan) => ({ ...plan, willRenew: false }));
  }

  expirePlan(account: string): Promise<string | null> {
    return this.updatePlan(account, (plan) => ({
      ...plan,
      willRenew: false,
      expiresAt: new Date(),
    }));
  }

  renewPlan(account: string): Promise<string | null> {
    return this.updatePlan(account, (plan) =>
      startPeriod(plan.productId, max([plan.expiresAt, new Date()])),
    );
  }

  async issueReceipt(account: string): Promise<string | null> {
    const plan = this.plansByAccount.get(account);
    if (plan === undefined) {
      return null;
    }
    // The server orders receipts by `iat`, so it increases even within one millisecond.
    this.lastIssuedAtMs = Math.max(Date.now(), this.lastIssuedAtMs + 1);
    return this.signingKey.signClaims({
      aud: 'candlewire',
      sub: `subscription-${account}`,
      iat: this.lastIssuedAtMs / 1000,
      productId: plan.productId,
      expiresAt: plan.expiresAt.toISOString(),
      willRenew: plan.willRenew,
    });
  }

  private updatePlan(account: string, getNextPlan: (plan: Plan) => Plan): Promise<string | null> {
    const plan = this.plansByAccount.get(account);
    if (plan) {
      this.plansByAccount.set(account, getNextPlan(plan));
    }
    return this.issueReceipt(account);
  }
}

function parseAccount(request: FastifyRequest): string {
  return accountParamsSchema.parse(request.params).account;
}

function startPeriod(productId: ProductId, startsAt: Date): Plan {
  const expiresAt = new Date(startsAt);
  expiresAt.setUTCMonth(startsAt.getUTCMonth() + PERIOD_MONTHS[productId]);
  return { productId, expiresAt, willRenew: true };
}
