import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach } from 'vitest';
import { z } from 'zod';
import { FakeIdentityProvider } from '../../dev/identity/fake-identity-provider.js';
import { FakePushGateway } from '../../dev/push/fake-push-gateway.js';
import { FakeStore } from '../../dev/store/fake-store.js';
import { sessions } from '../../src/auth/auth.tables.js';
import { storyPushes } from '../../src/notifications/notifications.tables.js';
import { buildPriceAlert, registerPushToken } from './alerts.js';
import { freezeClock } from './clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from './coins.js';
import { buildHolding } from './holdings.js';
import { putReceipt } from './receipts.js';
import { setUpTestApp } from './test-app.js';

const UNUSED_ID = '00000000-0000-4000-8000-000000000000';

const routeSchema = z.tuple([z.enum(['get', 'post', 'put', 'patch', 'delete']), z.string()]);

export type FilledAccount = Awaited<ReturnType<AccountFixture['fillAccount']>>;

class AccountFixture {
  readonly identity = new FakeIdentityProvider();
  readonly store = new FakeStore();
  readonly gateway = new FakePushGateway();
  readonly app = setUpTestApp({ upstreams: [this.identity, this.store, this.gateway] });

  async signIn(subject: string) {
    const credential = await this.identity.createCredential('apple', subject);
    const response = await this.app.request().post('/auth/apple').send(credential).expect(200);
    return response.body;
  }

  /** Creates a premium user with two devices and a row in every table that holds user data. */
  async fillAccount() {
    const { app } = this;
    const [subject, storeAccount, note] = [randomUUID(), randomUUID(), randomUUID()];
    const session = await this.signIn(subject);
    const secondSession = await this.signIn(subject);
    const userId: string = session.user.id;
    const pushTokens = [
      await registerPushToken(app, session),
      await registerPushToken(app, secondSession),
    ];
    await putReceipt(app, session, await this.store.purchasePlan(storeAccount, 'premium_yearly'));

    const rowIds = [
      await this.createRow(session, '/watch', { coinId: 'bitcoin', quoteCurrency: 'USD' }),
      await this.createRow(session, '/holdings', buildHolding({ note })),
      await this.createRow(session, '/alerts', buildPriceAlert({ threshold: '2000' })),
      await this.fireDueAlert(session),
    ];
    await app.database
      .insert(storyPushes)
      .values({ userId, storyId: randomUUID(), createdAt: new Date() });

    const sessionRows = await app.database
      .select()
      .from(sessions)
      .where(eq(sessions.userId, userId));
    const sessionKeys = sessionRows.flatMap((row) => [row.id, row.tokenHash]);
    const identifiers = [
      userId,
      subject,
      storeAccount,
      note,
      pushTokens,
      rowIds,
      sessionKeys,
    ].flat();
    return {
      token: session.token,
      secondSession,
      userId,
      subject,
      storeAccount,
      note,
      pushTokens,
      rowIds,
      identifiers,
    };
  }

  async getExport(session: { token: string }) {
    const response = await this.app.request(session).get('/me/export').expect(200);
    return response.body;
  }

  /** Calls a route such as `PUT /alerts/:id` with valid input. Routes ignore fields of the others. */
  async callRoute(route: string, caller?: { token: string }, id = UNUSED_ID) {
    const [method, path] = routeSchema.parse(route.toLowerCase().split(' '));
    const input = {
      ...buildPriceAlert(),
      ...buildHolding({ id }),
      quoteCurrency: 'EUR',
      state: 'paused',
      theme: 'light',
      token: randomUUID(),
      platform: 'android',
      receipt: await this.store.purchasePlan(randomUUID(), 'premium_monthly'),
    };
    const request = this.app.request(caller)[method](path.replaceAll(/:\w+/g, id));
    const { status, body, headers } = await (method === 'get'
      ? request.query({ range: '1D' })
      : request.send(input));
    return { route, status, body, cacheControl: headers['cache-control'] };
  }

  private async createRow(session: { token: string }, path: string, body: object): Promise<string> {
    const response = await this.app.request(session).post(path).send(body).expect(201);
    return response.body.id;
  }

  /** Returns the id of the event. */
  private async fireDueAlert(session: { token: string }): Promise<string> {
    await this.app.runJob('sweep-alerts');
    const response = await this.app.request(session).get('/alert-events');
    return response.body.items[0].id;
  }
}

/** Each test starts at 2026-01-14T12:00:00Z, with Bitcoin and Ethereum priced. */
export function setUpAccounts() {
  const fixture = new AccountFixture();
  beforeEach(async () => {
    freezeClock('2026-01-14T12:00:00Z');
    fixture.identity.appleAuth.isAvailable = true;
    await insertCoins(fixture.app, BITCOIN, ETHEREUM);
  });
  return fixture;
}
