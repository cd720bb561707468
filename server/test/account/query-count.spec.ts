import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildPriceAlert } from '../support/alerts.js';
import { insertCoins } from '../support/coins.js';
import { setUpAccounts } from '../support/filled-account.js';
import { buildHolding } from '../support/holdings.js';
import { insertStory } from '../support/stories.js';
import { createSession } from '../support/users.js';
import { insertWhaleTransfer } from '../support/whales.js';

const fixture = setUpAccounts();
const { app } = fixture;

/** Creates an account with `rowCount` more rows of each kind, each for a coin of its own. */
async function createAccount(rowCount: number) {
  const account = await fixture.fillAccount();
  const request = app.request(account);
  const coinIds = Array.from({ length: rowCount }, (_, index) => `coin-${rowCount}-${index}`);
  for (const coinId of coinIds) {
    await insertCoins(app, { id: coinId });
    await insertStory(app, { coinIds: [coinId] });
    await insertWhaleTransfer(app);
    await request.post('/watch').send({ coinId, quoteCurrency: 'USD' }).expect(201);
    await request.post('/holdings').send(buildHolding({ coinId })).expect(201);
    await request.post('/alerts').send(buildPriceAlert({ coinId })).expect(201);
  }
  await app.runJob('sweep-alerts');

  const story = await insertStory(app, { coinIds });
  const transfer = await insertWhaleTransfer(app);
  const [watchItemId, holdingId, alertId, eventId] = account.rowIds;
  const idsByResource = new Map([
    ['coins', 'bitcoin'],
    ['stories', story.id],
    ['whales', transfer.id],
    ['watch', watchItemId],
    ['holdings', holdingId],
    ['alerts', alertId],
    ['alert-events', eventId],
  ]);
  return { id: account.userId, idsByResource };
}

/** Calls every route but sign-in as a new account, deletions last. */
async function countQueriesByRoute(rowCount: number) {
  const account = await createAccount(rowCount);
  const routes = [
    ...app.routes.filter((route) => !/^(DELETE|POST \/auth)/.test(route)),
    ...app.routes.filter((route) => route.startsWith('DELETE') && route !== 'DELETE /account'),
    'DELETE /account',
  ];
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  const queryCounts = new Map<string, number>();
  for (const route of routes) {
    const session = await createSession(app, account);
    querySpy.mockClear();
    await fixture.callRoute(route, session, account.idsByResource.get(route.split('/')[1]!));
    queryCounts.set(route, querySpy.mock.calls.length);
  }
  return queryCounts;
}

describe('every route', () => {
  it('runs no more queries for five rows of each kind than for one', async () => {
    const countsForOneRow = await countQueriesByRoute(1);

    const countsForFiveRows = await countQueriesByRoute(5);

    expect(countsForOneRow.get('GET /holdings')).toBe(2);
    expect(
      [...countsForFiveRows].filter(([route, count]) => count > countsForOneRow.get(route)!),
    ).toEqual([]);
  });
});
