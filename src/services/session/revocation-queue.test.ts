import { fakeApi } from '../../../test/fake-api';
import { createSignedInRuntime, SESSION_EXPIRED, SESSION_UNKNOWN } from '../../../test/session';

async function createSignedOutRuntime() {
  const runtime = await createSignedInRuntime();
  await runtime.sessionManager.signOut();
  return runtime;
}

describe('RevocationQueue', () => {
  it('forgets a token once the server has revoked it', async () => {
    const { revocationQueue, tokenStore } = await createSignedOutRuntime();

    await revocationQueue.revokeTokens();

    expect(await tokenStore.getItem('revocations')).toBeNull();
  });

  it.each([SESSION_UNKNOWN, SESSION_EXPIRED])(
    'forgets a token that gets $code',
    async (failure) => {
      const { revocationQueue, tokenStore } = await createSignedOutRuntime();
      fakeApi.setFailure('DELETE /auth/session', failure);

      await revocationQueue.revokeTokens();

      expect(await tokenStore.getItem('revocations')).toBeNull();
    },
  );

  it('keeps a token while the server fails', async () => {
    const { revocationQueue, tokenStore } = await createSignedOutRuntime();
    fakeApi.setFailure('DELETE /auth/session');

    await revocationQueue.revokeTokens().catch(() => {});

    expect(await tokenStore.getItem('revocations')).toBe('["session-token"]');
  });

  it("sends each earlier token and never the current session's", async () => {
    const { revocationQueue } = await createSignedInRuntime();
    await Promise.all([revocationQueue.addToken('first'), revocationQueue.addToken('second')]);

    await revocationQueue.revokeTokens();

    expect(fakeApi.getRequests('DELETE /auth/session')).toMatchObject([
      { token: 'first' },
      { token: 'second' },
    ]);
  });
});
