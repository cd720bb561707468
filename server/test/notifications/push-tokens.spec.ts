import { describe, expect, it } from 'vitest';
import { pushTokens } from '../../src/notifications/notifications.tables.js';
import { registerPushToken, setUpAlerts } from '../support/alerts.js';
import { createSession, createUser } from '../support/users.js';

const fixture = setUpAlerts();
const { app, gateway } = fixture;

async function listNotifiedTokens() {
  await fixture.deliverPushes();
  return gateway.pushes.map(({ token }) => token);
}

describe('PUT /me/push-token', () => {
  it.each([
    [{ token: '', platform: 'ios' }, 'token'],
    [{ token: 'a\0b', platform: 'ios' }, 'token'],
    [{ token: 'abc', platform: 'web' }, 'platform'],
  ])('rejects %j by naming %s', async (body, field) => {
    const response = await fixture.request().put('/me/push-token').send(body);

    expect(response.body).toMatchObject({ statusCode: 400, field });
  });

  it("redirects a pending push to the session's new token", async () => {
    await fixture.fireAlert();

    await registerPushToken(app, fixture.user, { token: 'rotated' });

    expect(await listNotifiedTokens()).toEqual(['rotated']);
  });

  it("keeps the previous user's pending push from a token that changed sessions", async () => {
    await fixture.fireAlert();

    await registerPushToken(app, await createUser(app), { token: fixture.pushToken });

    expect(await listNotifiedTokens()).toEqual([]);
  });

  it('stores a token once under concurrent registrations', async () => {
    const callers = [fixture.user, await createUser(app), await createUser(app)];

    await Promise.all(
      callers.map((caller) => registerPushToken(app, caller, { token: fixture.pushToken })),
    );

    expect(await app.database.$count(pushTokens)).toBe(1);
  });
});

describe('an alert push', () => {
  it('reaches each signed-in device', async () => {
    const secondSession = await createSession(app, fixture.user);
    await registerPushToken(app, secondSession);

    await fixture.fireAlert();

    expect(await listNotifiedTokens()).toHaveLength(2);
  });

  it('does not reach a device that signed out', async () => {
    await fixture.createAlert();
    await fixture.request().delete('/auth/session').expect(204);

    await fixture.emitPrices('3010');

    expect(await listNotifiedTokens()).toEqual([]);
  });
});

describe('with alert notifications off', () => {
  it('no push is sent', async () => {
    await fixture.signInNewUser({ notifyAlerts: false });

    await fixture.fireAlert();

    expect(await listNotifiedTokens()).toEqual([]);
  });

  it('the event is logged', async () => {
    await fixture.signInNewUser({ notifyAlerts: false });

    await fixture.fireAlert();

    expect(await fixture.listEvents()).toHaveLength(1);
  });
});
