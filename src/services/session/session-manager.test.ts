import { setImmediate } from 'node:timers/promises';
import { MutationObserver } from '@tanstack/react-query';
import {
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { showCoinStories } from '@/stores/news-filter-store';
import { useSessionStore } from '@/stores/session-store';
import { useSnackbarStore } from '@/stores/snackbar-store';
import { fakeApi } from '../../../test/fake-api';
import { queueWrite } from '../../../test/holding-queue';
import {
  createSignedInRuntime,
  findStorageKeys,
  SESSION_EXPIRED,
  SESSION_UNKNOWN,
} from '../../../test/session';

/** Resolves to the message of the next snackbar. */
function waitForMessage() {
  return new Promise<string>((resolve) => {
    const unsubscribe = useSnackbarStore.subscribe(({ content }) => {
      if (content !== null) {
        unsubscribe();
        resolve(content.message);
      }
    });
  });
}

/** Signs in on a device that stores a cached query, a queued write and a saved filter. */
async function createFilledRuntime() {
  const runtime = await createSignedInRuntime();
  const persistence = { queryClient: runtime.queryClient, ...runtime.persistOptions };
  runtime.queryClient.setQueryData(['user', 'user-1', 'watchlist'], ['solana']);
  await persistQueryClientSave(persistence);
  await queueWrite('create');
  showCoinStories('solana');
  return runtime;
}

const USER_DATA_PATTERN = /user-1|session-token|solana|holding-1/;

describe('deleting the account', () => {
  it('leaves nothing of the user in storage by the time it confirms', async () => {
    const { sessionManager } = await createFilledRuntime();
    const keysAtConfirmation = waitForMessage().then(() => findStorageKeys(USER_DATA_PATTERN));

    await sessionManager.deleteAccount();

    expect(await keysAtConfirmation).toEqual([]);
  });

  it('does not save the cache between the removals of two queries', async () => {
    const { sessionManager, queryClient, persistOptions } = await createSignedInRuntime();
    queryClient.setQueryData(['user', 'user-1', 'watchlist'], []);
    queryClient.setQueryData(['user', 'user-1', 'holdings'], []);
    persistQueryClientSubscribe({ queryClient, ...persistOptions });

    await sessionManager.deleteAccount();

    expect(await findStorageKeys(/user-1/)).toEqual([]);
  });

  it('does not store a query that a late mutation puts back', async () => {
    const { sessionManager, queryClient, persistOptions } = await createSignedInRuntime();
    await sessionManager.deleteAccount();

    queryClient.setQueryData(['user', 'user-1', 'watchlist'], ['solana']);
    await persistQueryClientSave({ queryClient, ...persistOptions });

    expect(await findStorageKeys(/user-1/)).toEqual([]);
  });

  it('dismisses delivered notifications', async () => {
    const { sessionManager, push } = await createSignedInRuntime();
    push.emitMessage({ title: 'ETH rose above $3,000', message: '', path: null });

    await sessionManager.deleteAccount();

    expect(push.deliveredMessages).toEqual([]);
  });

  it('deletes the exported file', async () => {
    const { sessionManager, exportFile } = await createSignedInRuntime();

    await sessionManager.deleteAccount();

    expect(exportFile.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it('finishes the other removals when one fails', async () => {
    const { sessionManager, exportFile } = await createFilledRuntime();
    exportFile.deleteCopy.mockRejectedValue(new Error('The file is locked'));

    await sessionManager.deleteAccount();

    expect(await findStorageKeys(USER_DATA_PATTERN)).toEqual([]);
  });

  it('keeps the session when the server fails', async () => {
    const { sessionManager } = await createSignedInRuntime();
    fakeApi.setFailure('DELETE /account');

    await sessionManager.deleteAccount().catch(() => {});

    expect(useSessionStore.getState().token).toBe('session-token');
  });

  it('does not take an expired session for a deletion', async () => {
    const { sessionManager } = await createSignedInRuntime();
    fakeApi.setFailure('DELETE /account', SESSION_EXPIRED);
    const message = waitForMessage();

    await sessionManager.deleteAccount().catch(() => {});

    expect(await message).toBe('Your session expired. Sign in again to continue.');
  });
});

describe('signing out', () => {
  it('drops a mutation that waits for an earlier one of its scope', async () => {
    const { sessionManager, queryClient } = await createSignedInRuntime();
    const startMutation = (mutationFn: () => Promise<void>) =>
      new MutationObserver(queryClient, { scope: { id: 'watchlist' }, mutationFn }).mutate();
    const sendQueuedChange = jest.fn();

    const earlierMutation = startMutation(() => sessionManager.signOut());
    void startMutation(sendQueuedChange);
    await earlierMutation;
    await setImmediate();

    expect(sendQueuedChange).not.toHaveBeenCalled();
  });
});

describe('a 401', () => {
  it('signs out once for concurrent calls', async () => {
    const { api } = await createSignedInRuntime();
    fakeApi.setFailure('GET /watch', SESSION_UNKNOWN);

    await Promise.allSettled([
      waitForMessage(),
      api.request('GET /watch'),
      api.request('GET /watch'),
    ]);

    expect(useSnackbarStore.getState()).toEqual({
      content: { message: "You've been signed out. Sign in again to continue." },
      sequence: 1,
    });
  });

  it('removes everything of the user for session_unknown', async () => {
    const { api } = await createFilledRuntime();
    fakeApi.setFailure('GET /watch', SESSION_UNKNOWN);

    await Promise.allSettled([waitForMessage(), api.request('GET /watch')]);

    expect(await findStorageKeys(USER_DATA_PATTERN)).toEqual([]);
  });

  it('keeps only the write queue for session_expired', async () => {
    const { api } = await createFilledRuntime();
    fakeApi.setFailure('GET /watch', SESSION_EXPIRED);

    await Promise.allSettled([waitForMessage(), api.request('GET /watch')]);

    expect(await findStorageKeys(USER_DATA_PATTERN)).toEqual([
      expect.stringMatching(/^holding-write/),
    ]);
  });
});

describe('restoring the session', () => {
  it('revokes a token that outlived an uninstall', async () => {
    const { sessionManager, revocationQueue } = await createSignedInRuntime();
    useSessionStore.setState({ token: null, user: null });

    await sessionManager.restoreSession();
    await revocationQueue.revokeTokens();

    expect(fakeApi.getRequests('DELETE /auth/session')).toMatchObject([{ token: 'session-token' }]);
  });

  it('signs out a user whom a backup restored without the token', async () => {
    const { sessionManager, tokenStore } = await createSignedInRuntime();
    await tokenStore.removeItem('session');

    await sessionManager.restoreSession();

    expect(useSessionStore.getState().user).toBeNull();
  });
});
