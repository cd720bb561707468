import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { JsonLogger } from '../../src/logging/json-logger.js';
import { setUpAccounts } from '../support/filled-account.js';
import { buildHolding } from '../support/holdings.js';
import { createUser } from '../support/users.js';

const fixture = setUpAccounts();
const { app } = fixture;

/** Logs at debug level until the test ends. Returns a function that reads the output so far. */
function captureLog() {
  const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  app.nest.useLogger(new JsonLogger('debug'));
  onTestFinished(() => app.nest.useLogger(new JsonLogger('silent')));
  return () => write.mock.calls.map(([chunk]) => String(chunk)).join('');
}

/** PostgreSQL's error quotes the rejected row, and Drizzle's lists the query parameters. */
async function rejectInserts(tableName: string) {
  const table = sql.identifier(tableName);
  await app.database.execute(sql`ALTER TABLE ${table} ADD CONSTRAINT no_rows CHECK (false)`);
  onTestFinished(async () => {
    await app.database.execute(sql`ALTER TABLE ${table} DROP CONSTRAINT no_rows`);
  });
}

function findInLog(log: string, texts: string[]) {
  return texts.filter((text) => log.includes(text));
}

describe('the log', () => {
  it('holds no identifier or token from sign-in to deletion', async () => {
    const readLog = captureLog();

    const account = await fixture.fillAccount();
    await app.runJob('deliver-pushes-alerts');
    await fixture.getExport(account);
    await app.request(account).delete('/account');

    expect(findInLog(readLog(), [account.token, ...account.identifiers])).toEqual([]);
  });

  it('reports a failed holding write without the token or the holding', async () => {
    const user = await createUser(app);
    await rejectInserts('holdings');
    const readLog = captureLog();

    await app
      .request(user)
      .post('/holdings')
      .send(buildHolding({ quantity: '12.3456', note: 'Cold wallet' }));

    const texts = ['Request failed', user.token, user.id, '12.3456', 'Cold wallet'];
    expect(findInLog(readLog(), texts)).toEqual(['Request failed']);
  });

  it('reports a failed sign-in without the ID token or the subject', async () => {
    const { idToken } = await fixture.identity.createCredential('google', 'subject-1');
    await rejectInserts('users');
    const readLog = captureLog();

    await app.request().post('/auth/google').send({ idToken });

    expect(findInLog(readLog(), ['Request failed', idToken, 'subject-1'])).toEqual([
      'Request failed',
    ]);
  });

  it('reports an Apple outage without the authorization code', async () => {
    const credential = await fixture.identity.createCredential('apple', 'subject-1');
    fixture.identity.appleAuth.isAvailable = false;
    const readLog = captureLog();

    await app.request().post('/auth/apple').send(credential);

    const texts = ['exchange failed', credential.authorizationCode!, 'client_secret'];
    expect(findInLog(readLog(), texts)).toEqual(['exchange failed']);
  });
});
