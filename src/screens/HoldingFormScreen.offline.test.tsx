import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../dev/fake-api/fixtures/account';
import { buildHolding } from '../../dev/fake-api/fixtures/portfolio';
import { fakeApi } from '../../test/fake-api';
import { queueWrite } from '../../test/holding-queue';
import { openEditForm, openPortfolio, saveQuantity } from '../../test/portfolio';
import { renderApp } from '../../test/render-app';
import { SESSION_EXPIRED } from '../../test/session';
import { pressButton } from '../../test/user-actions';

async function openWithRejectedUpdate() {
  fakeApi.setFailure('PUT /holdings/{id}', { statusCode: 404, code: 'not_found' });
  await queueWrite('update', { quantity: '0.75' });
  await renderApp({ path: 'portfolio', user: buildUser() });
  await screen.findByText(/deleted on another device/);
}

async function openWithExpiredSession() {
  fakeApi.setFailure('POST /holdings', SESSION_EXPIRED);
  await queueWrite('create');
  await renderApp({ path: 'portfolio', user: buildUser() });
  await screen.findByText(/^Sign in and add what you own/);
}

describe('offline holding writes', () => {
  it('shows an edit as pending while the server is unreachable', async () => {
    await openPortfolio();
    await openEditForm();
    fakeApi.isUnreachable = true;

    await saveQuantity('0.75');

    expect(await screen.findByRole('button', { name: /^0\.75 BTC/ })).toHaveTextContent(/Pending/);
  });

  it('shows an acknowledged edit before the list is refetched', async () => {
    await openPortfolio();
    await openEditForm();
    fakeApi.delayResponses('GET /holdings');

    await saveQuantity('0.75');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /^0\.75 BTC/ })).not.toHaveTextContent(/Pending/),
    );
  });

  it('keeps the form open with an error when the storage refuses a write', async () => {
    await openPortfolio();
    await openEditForm();
    const failQueueWrites = async (key: string) => {
      if (key.startsWith('holding-write')) {
        throw new Error('disk full');
      }
    };

    await jest.mocked(AsyncStorage.setItem).withImplementation(failQueueWrites, async () => {
      await saveQuantity('0.75');
      await screen.findByText(/^Couldn't save on this device/);
    });

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0.75');
  });

  it('keeps a queued write when the query cache is corrupt', async () => {
    // React Query logs the cache that it discards.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    fakeApi.isUnreachable = true;
    await queueWrite('create');
    await AsyncStorage.setItem('query-cache', '{"clientState":');

    await renderApp({ path: 'portfolio', user: buildUser() });

    expect(await screen.findByText('1 change waiting to sync')).toBeOnTheScreen();
  });

  it('reopens the form on the values of a rejected write', async () => {
    await openWithRejectedUpdate();

    await pressButton('Review');

    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('0.75');
  });

  it('removes the error of a rejected write on Dismiss', async () => {
    await openWithRejectedUpdate();

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(/deleted on another device/)).toBeNull());
  });

  it('replays the queue when the user of an expired session signs in again', async () => {
    await openWithExpiredSession();
    fakeApi.setResponse('POST /holdings', buildHolding());

    await pressButton('Add your first holding');
    await pressButton('Sign in with Google');

    await waitFor(() => expect(fakeApi.getRequests('POST /holdings')).toHaveLength(2));
  });

  it("shows none of another user's queued writes", async () => {
    await queueWrite('create', {}, 'user-2');

    await renderApp({ path: 'portfolio', user: buildUser() });

    expect(await screen.findByText('Know where you stand')).toBeOnTheScreen();
  });
});
