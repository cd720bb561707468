import { hash, randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { dataExportSchema } from '../../src/account/user-data/user-data.schemas.js';
import { alertEvents } from '../../src/alerts/alerts.tables.js';
import { AlertEventsRepository } from '../../src/alerts/history/alert-events.repository.js';
import { buildPriceAlert } from '../support/alerts.js';
import { type FilledAccount, setUpAccounts } from '../support/filled-account.js';
import { insertHoldings } from '../support/holdings.js';

const fixture = setUpAccounts();
const { app } = fixture;
let account: FilledAccount;

beforeEach(async () => {
  account = await fixture.fillAccount();
});

describe('GET /me/data-summary', () => {
  it("counts each kind of the user's rows", async () => {
    await insertHoldings(app, account.userId, [{}, {}]);
    await app.request(account).post('/alerts').send(buildPriceAlert());

    const response = await app.request(account).get('/me/data-summary');

    expect(response.body).toEqual({
      watchItemCount: 1,
      holdingCount: 3,
      alertCount: 2,
      alertEventCount: 1,
    });
  });
});

describe('GET /me/export', () => {
  it("holds all of the user's data", async () => {
    expect(await fixture.getExport(account)).toMatchObject({
      exportedAt: '2026-01-14T12:00:00.000Z',
      user: { id: account.userId },
      providerSubject: account.subject,
      watchItems: [{ coinId: 'bitcoin' }],
      holdings: [{ note: account.note }],
      alerts: [{ threshold: '2000' }],
      alertEvents: [{ valueAtFire: '3000' }],
      sessions: [{ platform: 'ios' }, { platform: 'ios' }],
      subscriptions: [{ expiresAt: '2027-01-14T12:00:00.000Z' }],
      undeliveredPushes: [{ title: expect.any(String) }, { title: expect.any(String) }],
      storyPushes: [{ createdAt: '2026-01-14T12:00:00.000Z' }],
    });
  });

  it('holds a history of several batches', async () => {
    const event = {
      userId: account.userId,
      alertId: randomUUID(),
      type: 'whale' as const,
      message: '900 BTC moved',
      firedAt: new Date(),
    };
    await app.database.insert(alertEvents).values(Array.from({ length: 2000 }, () => event));

    expect((await fixture.getExport(account)).alertEvents).toHaveLength(2001);
  });

  describe('when the history cannot be read', () => {
    beforeEach(() => {
      vi.spyOn(app.get(AlertEventsRepository), 'listEvents').mockRejectedValue(new Error('Failed'));
    });

    it('aborts a response that has begun', async () => {
      const request = app.request(account).get('/me/export').set('Accept-Encoding', 'identity');

      await expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });
    });

    it('answers with an error while compression has sent nothing', async () => {
      const response = await app.request(account).get('/me/export');

      expect(response.body).toMatchObject({ statusCode: 500, code: 'internal_error' });
    });
  });

  it('has exactly the documented fields', async () => {
    const dataExport = await fixture.getExport(account);

    expect(dataExportSchema.parse(dataExport)).toEqual(dataExport);
  });

  it('omits the hash of the session token', async () => {
    const json = JSON.stringify(await fixture.getExport(account));

    expect(json).not.toContain(hash('sha256', account.token));
  });
});
