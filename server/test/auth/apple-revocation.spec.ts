import { sql } from 'drizzle-orm';
import { Logger, runOnce } from 'graphile-worker';
import { beforeEach, describe, expect, it } from 'vitest';
import { FakeIdentityProvider } from '../../dev/identity/fake-identity-provider.js';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { JobRegistry } from '../../src/jobs/job-registry.js';
import { findTablesContaining } from '../support/database-search.js';
import { setUpTestApp } from '../support/test-app.js';

const identity = new FakeIdentityProvider();
const apple = identity.appleAuth;
const app = setUpTestApp({ upstreams: [identity] });

beforeEach(() => {
  apple.isAvailable = true;
  apple.issuedTokens.length = 0;
  apple.revokedTokens.length = 0;
});

async function signIn(overrides = {}, targetApp = app) {
  const credential = await identity.createCredential('apple', 'subject-1');
  return targetApp
    .request()
    .post('/auth/apple')
    .send({ ...credential, ...overrides });
}

function deleteAccount(session: { token: string }) {
  return app.request(session).delete('/account');
}

function countLockedJobs() {
  return app.database.$count(sql`graphile_worker.jobs`, sql`locked_at IS NOT NULL`);
}

/** Skips any backoff, as if `attemptCount` attempts had been made, and runs each queued job once. */
async function runQueuedJobs(attemptCount: number | null = null) {
  await app.database.execute(sql`
    SELECT graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs), run_at => 'epoch', attempts => ${attemptCount}
    )
  `);
  const tasks = app.get(JobRegistry).queuedJobs.map((job) => [job.name, job.run.bind(job)]);
  await runOnce({
    pgPool: app.get(ConnectionPool),
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => () => {}),
    noHandleSignals: true,
  });
  // runOnce resolves before the query that records a job's outcome has finished.
  await expect.poll(countLockedJobs).toBe(0);
}

describe("Apple's refresh token", () => {
  it('is not stored as plain text', async () => {
    await signIn();

    expect(await findTablesContaining(app, [apple.issuedTokens[0]!])).toEqual([]);
  });

  it('is not plain text in the revocation job', async () => {
    const { body: session } = await signIn();

    await deleteAccount(session);

    expect(await findTablesContaining(app, [apple.issuedTokens[0]!])).toEqual([]);
  });

  it('is revoked after the account is deleted', async () => {
    const { body: session } = await signIn();
    await deleteAccount(session);

    await runQueuedJobs();

    expect(apple.revokedTokens).toEqual([apple.issuedTokens[0]]);
  });

  it.each([null, 'used-code'])(
    'survives a later sign-in with the code %j',
    async (authorizationCode) => {
      await signIn();
      const { body: session } = await signIn({ authorizationCode });
      await deleteAccount(session);

      await runQueuedJobs();

      expect(apple.revokedTokens).toEqual([apple.issuedTokens[0]]);
    },
  );
});

describe('while Apple is unavailable', () => {
  let session: { token: string };

  beforeEach(async () => {
    session = (await signIn()).body;
    apple.isAvailable = false;
  });

  it('signs the user in', async () => {
    expect(await signIn()).toMatchObject({ status: 200 });
  });

  it('deletes the account', async () => {
    expect(await deleteAccount(session)).toMatchObject({ status: 202 });
  });

  it('retries the revocation', async () => {
    await deleteAccount(session);
    await runQueuedJobs();
    await app.runJob('discard-failed-revocations');
    apple.isAvailable = true;

    await runQueuedJobs();

    expect(apple.revokedTokens).toHaveLength(1);
  });

  it('discards the token after the last of 25 attempts', async () => {
    await deleteAccount(session);
    await runQueuedJobs(24);

    await app.runJob('discard-failed-revocations');

    expect(await findTablesContaining(app, ['encryptedToken'])).toEqual([]);
  });
});

describe('without an Apple key', () => {
  const keylessApp = setUpTestApp({
    upstreams: [identity],
    environment: {
      APPLE_TEAM_ID: '',
      APPLE_KEY_ID: '',
      APPLE_PRIVATE_KEY: '',
      APPLE_TOKEN_ENCRYPTION_KEY: '',
    },
  });

  it('signs the user in', async () => {
    expect(await signIn({}, keylessApp)).toMatchObject({ status: 200 });
  });
});
