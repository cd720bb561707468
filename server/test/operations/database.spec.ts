import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { isDatabaseOutage } from '../../src/database/database-errors.js';
import { assertDatabaseMigrated } from '../../src/database/migrate-database.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, type TestUser } from '../support/users.js';

const app = setUpTestApp();

describe('during a database outage', () => {
  let user: TestUser;

  beforeEach(async () => {
    user = await createUser(app);
    await app.testDatabase.startOutage();
  });
  afterEach(() => app.testDatabase.endOutage());

  it.each(['/stories', '/health', '/health/ready'])('GET %s answers 503', async (path) => {
    const response = await app.request().get(path);

    expect(response.body).toMatchObject({ statusCode: 503, code: 'service_unavailable' });
  });

  it('a signed-in write answers 503', async () => {
    const response = await app.request(user).patch('/me').send({ theme: 'light' });

    expect(response.body).toMatchObject({ statusCode: 503, code: 'service_unavailable' });
  });

  it('the liveness check passes', async () => {
    const response = await app.request().get('/health/live');

    expect(response.status).toBe(204);
  });

  it('a transaction fails with an outage error', async () => {
    await expect(app.database.transaction(async () => {})).rejects.toSatisfy(isDatabaseOutage);
  });
});

describe('the database', () => {
  it('does not report an invalid query as an outage', async () => {
    await expect(app.database.execute(sql`SELECT 1 / 0`)).rejects.not.toSatisfy(isDatabaseOutage);
  });

  it('releases a connection whose BEGIN fails', async () => {
    const pool = app.get(ConnectionPool);
    pool.once('acquire', (client) => void client.end());

    await Promise.allSettled([app.database.transaction(async () => {})]);

    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  });
});

describe('assertDatabaseMigrated', () => {
  it('accepts a migrated database', async () => {
    await expect(assertDatabaseMigrated(app.testDatabase.url)).resolves.toBeUndefined();
  });

  it('names the command for a database that was never migrated', async () => {
    await app.database.execute(sql`ALTER SCHEMA drizzle RENAME TO hidden`);
    onTestFinished(async () => {
      await app.database.execute(sql`ALTER SCHEMA hidden RENAME TO drizzle`);
    });

    await expect(assertDatabaseMigrated(app.testDatabase.url)).rejects.toThrow('db:migrate');
  });
});
