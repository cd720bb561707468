import { useConnectionStore } from '@/stores/connection-store';
import { fakeApi } from '../../../test/fake-api';
import { createApiClient } from './api-client';

const onSessionRejected = jest.fn();

function createClient() {
  return createApiClient({
    baseUrl: fakeApi.url,
    getSessionToken: () => 'current-token',
    onSessionRejected,
  });
}

describe('API client', () => {
  it('sends the session token', async () => {
    await createClient().request('GET /watch');

    expect(fakeApi.getRequests('GET /watch')).toMatchObject([{ token: 'current-token' }]);
  });

  it('encodes path parameters', async () => {
    await createClient().request('DELETE /watch/{id}', { path: { id: '../account' } });

    expect(fakeApi.getRequests('DELETE /watch/{id}')).toMatchObject([
      { path: '/watch/..%2Faccount' },
    ]);
  });

  it("rejects with the server's code", async () => {
    fakeApi.setFailure('GET /watch', { statusCode: 403, code: 'premium_required' });

    await expect(createClient().request('GET /watch')).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it('marks the server unreachable when no response arrives', async () => {
    fakeApi.isUnreachable = true;

    await createClient()
      .request('GET /watch')
      .catch(() => {});

    expect(useConnectionStore.getState().isServerReachable).toBe(false);
  });

  it.each([
    ['current-token', 1],
    ['earlier-token', 0],
  ])('reports a 401 for %s %i time(s)', async (token, expectedCount) => {
    fakeApi.setFailure('GET /watch', { statusCode: 401, code: 'session_unknown' });

    await createClient()
      .request('GET /watch', { token })
      .catch(() => {});

    expect(onSessionRejected).toHaveBeenCalledTimes(expectedCount);
  });
});
