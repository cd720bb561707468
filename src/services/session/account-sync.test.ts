import { changeDisplayPreferences, usePreferencesStore } from '@/stores/preferences-store';
import { useSessionStore } from '@/stores/session-store';
import { buildSignInResult, buildUser } from '../../../dev/fake-api/fixtures/account';
import { fakeApi } from '../../../test/fake-api';
import { createSignedInRuntime } from '../../../test/session';

describe('preferences at sign-in', () => {
  it("sends the guest's choices to a new account", async () => {
    changeDisplayPreferences({ theme: 'light' });
    const { accountSync } = await createSignedInRuntime(buildSignInResult({ isNewUser: true }));

    await accountSync.uploadPreferences();

    expect(fakeApi.getRequests('PATCH /me')).toMatchObject([
      { body: { theme: 'light', displayCurrency: 'USD' } },
    ]);
  });

  it("replaces the guest's choices with a returning user's", async () => {
    changeDisplayPreferences({ theme: 'light' });
    const user = buildUser({ theme: 'dark', displayCurrency: 'EUR' });

    await createSignedInRuntime(buildSignInResult({ user }));

    expect(usePreferencesStore.getState()).toMatchObject({ theme: 'dark', displayCurrency: 'EUR' });
  });
});

describe('AccountSync', () => {
  it("applies another device's change after sending its own", async () => {
    const { accountSync } = await createSignedInRuntime();
    changeDisplayPreferences({ displayCurrency: 'GBP' });
    await accountSync.uploadPreferences();
    fakeApi.setResponse('GET /me', buildUser({ displayCurrency: 'EUR' }));

    await accountSync.refreshUser();

    expect(usePreferencesStore.getState().displayCurrency).toBe('EUR');
  });

  it("does not overwrite a change whose upload failed with the server's value", async () => {
    const { accountSync } = await createSignedInRuntime();
    changeDisplayPreferences({ theme: 'light' });
    fakeApi.setFailure('PATCH /me');
    await accountSync.uploadPreferences().catch(() => {});

    await accountSync.refreshUser();

    expect(usePreferencesStore.getState().theme).toBe('light');
  });

  it('keeps a change made during an upload for the next one', async () => {
    const { accountSync } = await createSignedInRuntime();
    changeDisplayPreferences({ displayCurrency: 'GBP' });
    fakeApi.setResponder('PATCH /me', ({ body }) => {
      changeDisplayPreferences({ displayCurrency: 'EUR' });
      return buildUser(body);
    });

    await accountSync.uploadPreferences();

    expect(usePreferencesStore.getState().unsentChanges).toEqual({ displayCurrency: 'EUR' });
  });

  it('ignores a response that arrives after sign-out', async () => {
    const { accountSync, sessionManager } = await createSignedInRuntime();
    const releaseResponse = fakeApi.delayResponses('GET /me');
    const refresh = accountSync.refreshUser();
    await sessionManager.signOut();

    releaseResponse();
    await refresh;

    expect(useSessionStore.getState().user).toBeNull();
  });
});
