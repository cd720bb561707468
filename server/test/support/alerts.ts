import { randomUUID } from 'node:crypto';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import { FaultInjector } from '../../dev/fault-injector.js';
import { FakePushGateway } from '../../dev/push/fake-push-gateway.js';
import type { Alert, AlertEvent } from '../../src/alerts/alerts.schemas.js';
import { alerts } from '../../src/alerts/alerts.tables.js';
import { coins } from '../../src/coins/coins.tables.js';
import { PRICES_UPDATED } from '../../src/prices/prices.events.js';
import { advanceClock, freezeClock } from './clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from './coins.js';
import { setUpTestApp, type TestApp } from './test-app.js';
import { createUser, type TestUser } from './users.js';

export function buildPriceAlert(overrides = {}) {
  return {
    type: 'price_level',
    coinId: 'ethereum',
    operator: 'above',
    threshold: '3000',
    repeat: 'once',
    ...overrides,
  } as const;
}

/** Registers a push token for the user's session and returns it. */
export async function registerPushToken(app: TestApp, user: { token: string }, overrides = {}) {
  const input = { token: randomUUID(), platform: 'ios', ...overrides };
  await app.request(user).put('/me/push-token').send(input).expect(204);
  return input.token;
}

/** Drives alerts and pushes as one user, who is premium and has a push token unless replaced. */
class AlertsFixture {
  readonly faults = new FaultInjector();
  readonly gateway = new FakePushGateway();
  readonly app;
  user!: TestUser;
  pushToken!: string;

  constructor(environment: Record<string, string>) {
    this.app = setUpTestApp({ upstreams: [this.faults, this.gateway], environment });
  }

  async signInNewUser(overrides = {}) {
    this.user = await createUser(this.app, { isPremium: true, ...overrides });
    this.pushToken = await registerPushToken(this.app, this.user);
  }

  request() {
    return this.app.request(this.user);
  }

  /** Fields that the alert's type does not take are ignored by the server. */
  postAlert(overrides = {}) {
    return this.request().post('/alerts').send(buildPriceAlert(overrides));
  }

  async createAlert(overrides = {}): Promise<Alert> {
    const response = await this.postAlert(overrides).expect(201);
    return response.body;
  }

  /** Creates the alerts one second apart, oldest first. */
  async createAlerts(count: number, overrides = {}) {
    for (let index = 0; index < count; index += 1) {
      advanceClock({ seconds: 1 });
      await this.createAlert(overrides);
    }
  }

  /** Inserts copies of the default price alert, bypassing the API and its limits. */
  async insertAlerts(count: number, overrides: Partial<typeof alerts.$inferInsert> = {}) {
    const row = {
      ...buildPriceAlert(),
      userId: this.user.id,
      armedAt: new Date(),
      createdAt: new Date(),
      ...overrides,
    };
    await this.app.database.insert(alerts).values(Array.from({ length: count }, () => row));
  }

  /** Creates a price alert at 3,000 and moves Ethereum to 3,010. */
  async fireAlert(overrides = {}) {
    const alert = await this.createAlert(overrides);
    await this.emitPrices('3010');
    return alert;
  }

  putAlert(id: string, overrides = {}) {
    return this.request().put(`/alerts/${id}`).send(buildPriceAlert(overrides));
  }

  patchState(id: string, state: string) {
    return this.request().patch(`/alerts/${id}`).send({ state });
  }

  async listAlerts(): Promise<Alert[]> {
    const response = await this.request().get('/alerts');
    return response.body.items;
  }

  async listEvents(): Promise<AlertEvent[]> {
    const response = await this.request().get('/alert-events').query({ limit: 100 });
    return response.body.items;
  }

  /** Returns the direction of each event, oldest first. */
  async listDirections() {
    const events = await this.listEvents();
    return events.map(({ direction }) => direction).toReversed();
  }

  /** Stores an Ethereum price one second later, without evaluating it. */
  async storePrice(priceUsd: string) {
    advanceClock({ seconds: 1 });
    await this.app.database
      .update(coins)
      .set({ priceUsd, updatedAt: new Date() })
      .where(eq(coins.id, 'ethereum'));
  }

  /** Stores and evaluates each Ethereum price in turn. */
  async emitPrices(...prices: string[]) {
    for (const price of prices) {
      await this.storePrice(price);
      await this.emitEvent(PRICES_UPDATED, { coinIds: ['ethereum'] });
    }
  }

  async emitEvent(name: string, payload?: object) {
    await this.app.get(EventEmitter2).emitAsync(name, payload);
  }

  runSweep() {
    return this.app.runJob('sweep-alerts');
  }

  /** Delivers what is due, and returns all that the user's device has received. */
  async deliverPushes() {
    await this.app.runJob('deliver-pushes-alerts');
    await this.app.runJob('deliver-pushes-stories');
    return this.gateway.listPushes(this.pushToken);
  }
}

/** Each test starts at 2026-03-10T12:00:00Z, with Bitcoin at 60,000 and Ethereum at 3,000. */
export function setUpAlerts(environment = {}) {
  const fixture = new AlertsFixture(environment);
  beforeEach(async () => {
    freezeClock('2026-03-10T12:00:00Z');
    fixture.faults.clearFaults();
    fixture.gateway.reset();
    await insertCoins(fixture.app, BITCOIN, ETHEREUM);
    await fixture.signInNewUser();
  });
  return fixture;
}
