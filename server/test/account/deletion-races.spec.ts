import { beforeEach, describe, expect, it } from 'vitest';
import { UsersRepository } from '../../src/account/users.repository.js';
import { buildPriceAlert } from '../support/alerts.js';
import { findTablesContaining } from '../support/database-search.js';
import { type FilledAccount, setUpAccounts } from '../support/filled-account.js';
import { runWhileLocked } from '../support/locks.js';

const WRITE_ROUTES = [
  'POST /watch',
  'POST /holdings',
  'POST /alerts',
  'PATCH /me',
  'PUT /me/push-token',
  'PUT /me/entitlement',
  'DELETE /account',
];

const fixture = setUpAccounts();
const { app } = fixture;
let account: FilledAccount;

beforeEach(async () => {
  account = await fixture.fillAccount();
});

function sendDuringDeletion<Response>(sendRequest: () => Promise<Response>) {
  return runWhileLocked(
    app.database,
    (transaction) => app.get(UsersRepository).deleteUser(account.userId, transaction),
    sendRequest,
  );
}

describe('a request that waits for the deletion to commit', () => {
  it.each(WRITE_ROUTES)('gets session_unknown from %s', async (route) => {
    const response = await sendDuringDeletion(() => fixture.callRoute(route, account));

    expect(response.body).toMatchObject({ statusCode: 401, code: 'session_unknown' });
  });

  it('gets a new user from sign-in', async () => {
    const session = await sendDuringDeletion(() => fixture.signIn(account.subject));

    expect(session.isNewUser).toBe(true);
  });
});

describe('a deletion among concurrent writes and an alert evaluation', () => {
  async function runRace() {
    await app
      .request(account)
      .post('/alerts')
      .send(buildPriceAlert({ threshold: '2000' }));
    const requests = [...WRITE_ROUTES, ...WRITE_ROUTES].map((route) =>
      fixture.callRoute(route, account),
    );
    const [responses] = await Promise.all([Promise.all(requests), app.runJob('sweep-alerts')]);
    return responses;
  }

  it('causes no server error', async () => {
    const responses = await runRace();

    expect(responses.filter((response) => response.status >= 500)).toEqual([]);
  });

  it('leaves no row', async () => {
    await runRace();

    expect(await findTablesContaining(app, account.identifiers)).toEqual([]);
  });
});
