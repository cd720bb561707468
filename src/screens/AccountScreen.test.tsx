import { screen, waitFor } from '@testing-library/react-native';
import { useUserId } from '@/hooks/account/useSession';
import { useWatchlist } from '@/hooks/market/useWatchlist';
import { buildSignInResult, buildUser } from '../../dev/fake-api/fixtures/account';
import { buildWatchItem } from '../../dev/fake-api/fixtures/market';
import { fakeApi } from '../../test/fake-api';
import { queueWrite } from '../../test/holding-queue';
import { renderApp, restartApp } from '../../test/render-app';
import { pressButton, pressControl, selectOption } from '../../test/user-actions';

function openAccount() {
  return renderApp({ path: 'account', user: buildUser() });
}

async function openSignIn() {
  const services = await renderApp({ path: 'account' });
  await pressButton('Sign in');
  return services;
}

describe('Account', () => {
  it('sends the chosen theme to the server', async () => {
    await openAccount();

    await selectOption('Light');

    await waitFor(() =>
      expect(fakeApi.getRequests('PATCH /me')).toMatchObject([{ body: { theme: 'light' } }]),
    );
  });

  it('sends a change made offline after a restart', async () => {
    fakeApi.isUnreachable = true;
    await openAccount();
    await pressControl('switch', 'Alert notifications');
    fakeApi.isUnreachable = false;

    await restartApp();

    await waitFor(() =>
      expect(fakeApi.getRequests('PATCH /me').at(-1)?.body).toEqual({ notifyAlerts: false }),
    );
  });

  it('asks for permission when story notifications go on', async () => {
    const { push } = await openAccount();

    await pressControl('switch', 'Story notifications');

    expect(await push.getPermission()).toBe('granted');
  });

  it('shares the export as JSON', async () => {
    const { exportFile } = await openAccount();

    await pressButton('Export my data');

    await waitFor(() =>
      expect(exportFile.shareContent).toHaveBeenCalledWith(
        expect.stringContaining('"id": "user-1"'),
      ),
    );
  });
});

describe('signing out', () => {
  it('asks first when there are unsent writes', async () => {
    fakeApi.isUnreachable = true;
    await queueWrite('create');
    await openAccount();

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 portfolio change hasn't synced/)).toBeOnTheScreen();
  });

  it('revokes the token of an offline sign-out at the next launch', async () => {
    fakeApi.isUnreachable = true;
    await openAccount();
    await pressButton('Sign out');
    await screen.findByText("You're signed out.");
    fakeApi.isUnreachable = false;

    await restartApp();

    await waitFor(() =>
      expect(fakeApi.getRequests('DELETE /auth/session').at(-1)?.token).toBe('session-token'),
    );
  });

  it("never renders one user's data for the next", async () => {
    const recordRender = jest.fn();
    function WatchlistProbe() {
      recordRender(useUserId(), useWatchlist().data?.length);
      return null;
    }
    fakeApi.setResponder('GET /watch', ({ token }) => ({
      items: token === 'session-token' ? [buildWatchItem()] : [],
    }));
    const nextUser = buildUser({ id: 'user-2' });
    fakeApi.setResponse('POST /auth/google', buildSignInResult({ token: 'next', user: nextUser }));
    await renderApp({ path: 'account', user: buildUser(), children: <WatchlistProbe /> });
    await waitFor(() => expect(recordRender).toHaveBeenCalledWith('user-1', 1));

    await pressButton('Sign out');
    await pressButton('Sign in');
    await pressButton('Sign in with Google');
    await waitFor(() => expect(recordRender).toHaveBeenCalledWith('user-2', 0));

    expect(recordRender).not.toHaveBeenCalledWith('user-2', 1);
  });
});

describe('signing in', () => {
  it("marks the chosen provider's button as busy", async () => {
    fakeApi.delayResponses('POST /auth/apple');
    await openSignIn();

    await pressButton('Sign in with Apple');

    expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeBusy();
  });

  it('shows no error when the user cancels', async () => {
    const { identityProvider } = await openSignIn();
    identityProvider.requestCredential.mockResolvedValue(null);

    await pressButton('Sign in with Google');
    await screen.findByRole('button', { name: 'Sign in with Google', busy: false });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('says when the server rejects the ID token', async () => {
    fakeApi.setFailure('POST /auth/google', { statusCode: 401, code: 'invalid_id_token' });
    await openSignIn();

    await pressButton('Sign in with Google');

    expect(await screen.findByText(/We couldn't verify your sign-in/)).toBeOnTheScreen();
  });
});
