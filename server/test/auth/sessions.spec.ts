import { beforeEach, describe, expect, it } from 'vitest';
import { registerPushToken } from '../support/alerts.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { findTablesContaining } from '../support/database-search.js';
import { setUpTestApp } from '../support/test-app.js';
import { createSession, createUser, getUser, type TestUser } from '../support/users.js';

const app = setUpTestApp();
let user: TestUser;

beforeEach(async () => {
  freezeClock('2026-01-14T12:00:00Z');
  user = await createUser(app);
});

describe('a session', () => {
  it('does not store its token', async () => {
    expect(await findTablesContaining(app, [user.token])).toEqual([]);
  });

  it('is valid after 179 idle days', async () => {
    advanceClock({ days: 179 });

    expect(await getUser(app, user)).toMatchObject({ id: user.id });
  });

  it('expires after 180 idle days', async () => {
    advanceClock({ days: 180 });

    expect(await getUser(app, user)).toMatchObject({ statusCode: 401, code: 'session_expired' });
  });

  it('is extended by use', async () => {
    advanceClock({ days: 179 });
    await getUser(app, user);
    advanceClock({ days: 179 });

    expect(await getUser(app, user)).toMatchObject({ id: user.id });
  });

  it('still answers session_expired years later, after a new sign-in', async () => {
    advanceClock({ days: 1000 });
    await getUser(app, user);
    await app.runJob('expire-push-tokens');
    await createSession(app, user);

    expect(await getUser(app, user)).toMatchObject({ code: 'session_expired' });
  });

  it.each([
    [179, ['push_tokens']],
    [180, []],
  ])('after %i idle days has its push token in the tables %j', async (dayCount, expectedTables) => {
    const pushToken = await registerPushToken(app, user);
    advanceClock({ days: dayCount });

    await app.runJob('expire-push-tokens');

    expect(await findTablesContaining(app, [pushToken])).toEqual(expectedTables);
  });
});

describe('an unknown token', () => {
  it.each(['/me', '/coins'])('gets session_unknown from %s', async (path) => {
    const response = await app.request({ token: 'unknown' }).get(path);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'session_unknown' });
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the token', async () => {
    await app.request(user).delete('/auth/session');

    expect(await getUser(app, user)).toMatchObject({ statusCode: 401, code: 'session_unknown' });
  });

  it("keeps the user's other sessions", async () => {
    const otherSession = await createSession(app, user);

    await app.request(user).delete('/auth/session');

    expect(await getUser(app, otherSession)).toMatchObject({ id: user.id });
  });
});
