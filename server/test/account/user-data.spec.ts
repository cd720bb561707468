import { hash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { dataExportSchema } from '../../src/account/user-data/user-data.schemas.js';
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

  it('has exactly the documented fields', async () => {
    const dataExport = await fixture.getExport(account);

    expect(dataExportSchema.parse(dataExport)).toEqual(dataExport);
  });

  it('omits the hash of the session token', async () => {
    const json = JSON.stringify(await fixture.getExport(account));

    expect(json).not.toContain(hash('sha256', account.token));
  });
});
