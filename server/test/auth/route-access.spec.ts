import { describe, expect, it } from 'vitest';
import { setUpAccounts } from '../support/filled-account.js';
import { createUser } from '../support/users.js';

/** Every other route of the running app is tested as private, so a new public one belongs here. */
const PUBLIC_ROUTES = [
  'POST /auth/apple',
  'POST /auth/google',
  'GET /coins',
  'GET /coins/:id/history',
  'GET /coins/:id/logo',
  'GET /coins/:id/sentiment',
  'GET /fear-greed',
  'GET /fiat-rates',
  'GET /health',
  'GET /health/live',
  'GET /health/ready',
  'GET /leaderboard',
  'GET /stories',
  'GET /stories/:id',
  'GET /stories/count',
  'GET /stories/sources',
  'GET /whales',
];

const fixture = setUpAccounts();
const { app } = fixture;

function listPrivateRoutes(pattern = /./) {
  const routes = app.routes.filter(
    (route) => !PUBLIC_ROUTES.includes(route) && pattern.test(route),
  );
  expect(routes).not.toEqual([]);
  return routes;
}

function callEachRoute(routes: string[], caller?: { token: string }) {
  return Promise.all(routes.map((route) => fixture.callRoute(route, caller)));
}

/** Calls each route with each id. Every call has a new caller, because some routes end a session. */
function callAsOtherUsers(routes: string[], ids: string[]) {
  const requests = routes.flatMap((route) =>
    ids.map(async (id) => fixture.callRoute(route, await createUser(app, { isPremium: true }), id)),
  );
  return Promise.all(requests);
}

describe('every private route', () => {
  it('rejects an anonymous caller', async () => {
    const responses = await callEachRoute(listPrivateRoutes());

    const rejectionCodes = ['sign_in_required', 'premium_required'];
    expect(responses.filter(({ body }) => !rejectionCodes.includes(body.code))).toEqual([]);
  });

  it('accepts the input of callRoute, so the other tests reach its handler', async () => {
    const { userId } = await fixture.fillAccount();

    const responses = await callAsOtherUsers(listPrivateRoutes(), [userId]);

    expect(responses.filter(({ status }) => status === 400 || status === 500)).toEqual([]);
  });

  it("answers 404 for the id of another user's row", async () => {
    const { rowIds } = await fixture.fillAccount();

    const responses = await callAsOtherUsers(listPrivateRoutes(/:/), rowIds);

    expect(responses.filter(({ status }) => status !== 404)).toEqual([]);
  });

  it("leaves another user's data unchanged", async () => {
    const account = await fixture.fillAccount();
    const exportBefore = await fixture.getExport(account);

    await callAsOtherUsers(listPrivateRoutes(), account.rowIds);

    expect(await fixture.getExport(account)).toEqual(exportBefore);
  });
});

describe('every private read', () => {
  it('is unaffected by the data of another user', async () => {
    const user = await createUser(app, { isPremium: true });
    const responsesBefore = await callEachRoute(listPrivateRoutes(/^GET/), user);

    await fixture.fillAccount();

    expect(await callEachRoute(listPrivateRoutes(/^GET/), user)).toEqual(responsesBefore);
  });

  it('forbids HTTP caching', async () => {
    const user = await createUser(app, { isPremium: true });

    const responses = await callEachRoute(listPrivateRoutes(/^GET/), user);

    expect(responses.filter(({ cacheControl }) => cacheControl !== 'no-store')).toEqual([]);
  });
});

describe('a public route with premium data', () => {
  it.each(['/stories', '/whales'])('forbids HTTP caching of %s', async (path) => {
    const user = await createUser(app, { isPremium: true });

    const response = await app.request(user).get(path);

    expect(response.headers['cache-control']).toBe('no-store');
  });
});
