import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, getUser, type TestUser } from '../support/users.js';

const app = setUpTestApp();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(app);
});

function patchUser(update: object) {
  return app.request(user).patch('/me').send(update);
}

describe('PATCH /me', () => {
  it('stores every preference', async () => {
    const update = {
      displayCurrency: 'EUR',
      theme: 'light',
      notifyStories: true,
      notifyAlerts: false,
    };

    await patchUser(update);

    expect(await getUser(app, user)).toMatchObject(update);
  });

  it('keeps the preferences that it omits', async () => {
    await patchUser({ theme: 'light' });

    const response = await patchUser({ displayCurrency: 'JPY' });

    expect(response.body).toMatchObject({ theme: 'light', displayCurrency: 'JPY' });
  });

  it('ignores a field that is not a preference', async () => {
    const response = await patchUser({ isPremium: true });

    expect(response.body).toMatchObject({ isPremium: false });
  });

  it.each([
    ['displayCurrency', 'BTC'],
    ['theme', null],
    ['notifyAlerts', 'false'],
  ])('rejects %s %j by naming the field', async (field, value) => {
    const response = await patchUser({ [field]: value });

    expect(response.body).toMatchObject({ statusCode: 400, field });
  });
});
