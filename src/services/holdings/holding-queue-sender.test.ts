import { setDeviceOnline } from '@/stores/connection-store';
import { API_ERRORS, getQueuedWrites, queueWrite, startSender } from '../../../test/holding-queue';
import { getHoldingsQueryKey } from './holding-queries';

const request = jest.fn();
let sender: ReturnType<typeof startSender>;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSentRoutes = () => request.mock.calls.map(([route]) => route);

function reconnectDevice() {
  setDeviceOnline(false);
  setDeviceOnline(true);
}

beforeEach(() => {
  jest.useFakeTimers();
  request.mockReset();
  sender = startSender(request);
});

afterEach(() => sender.stopSender());

describe('HoldingQueueSender', () => {
  it('holds later writes back until a failed one succeeds', async () => {
    request.mockRejectedValueOnce(API_ERRORS.internal);

    await Promise.all([queueWrite('create'), queueWrite('update'), queueWrite('delete')]);
    await jest.runAllTimersAsync();

    expect(getSentRoutes()).toEqual([
      'POST /holdings',
      'POST /holdings',
      'PUT /holdings/{id}',
      'DELETE /holdings/{id}',
    ]);
  });

  it.each(['network', 'internal'] as const)('doubles the delay per %s error', async (name) => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
    jest.setSystemTime(0);
    const attemptTimesMs: number[] = [];
    request.mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw API_ERRORS[name];
    });

    await queueWrite('create');
    await jest.advanceTimersByTimeAsync(10_000);
    randomSpy.mockRestore();

    expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000]);
  });

  it('retries at once when the device reconnects', async () => {
    request.mockRejectedValueOnce(API_ERRORS.network);
    await queueWrite('create');
    await flushPromises();

    reconnectDevice();

    expect(request).toHaveBeenCalledTimes(2);
  });

  it('waits for Retry-After even when the device reconnects', async () => {
    request.mockRejectedValueOnce(API_ERRORS.throttled);
    await queueWrite('create');
    await jest.advanceTimersByTimeAsync(44_999);

    reconnectDevice();

    expect(request).toHaveBeenCalledTimes(1);
  });

  it('continues with the next write after a 4xx', async () => {
    request.mockRejectedValueOnce(API_ERRORS.notFound);

    await Promise.all([queueWrite('update'), queueWrite('delete', { id: 'holding-2' })]);
    await jest.runAllTimersAsync();

    expect(getSentRoutes()).toEqual(['PUT /holdings/{id}', 'DELETE /holdings/{id}']);
  });

  it('counts a 404 on a delete as success', async () => {
    request.mockRejectedValue(API_ERRORS.notFound);

    await queueWrite('delete');
    await flushPromises();

    expect(getQueuedWrites()).toEqual([]);
  });

  it('keeps a write unsent after a 401', async () => {
    request.mockRejectedValue(API_ERRORS.expired);

    await queueWrite('create');
    await flushPromises();

    expect(getQueuedWrites().map(({ errorCode }) => errorCode)).toEqual([undefined]);
  });

  it("never sends another user's write", async () => {
    await queueWrite('create', {}, 'user-2');
    await flushPromises();

    expect(request).not.toHaveBeenCalled();
  });

  it('keeps an acknowledged write cached when an older list arrives late', async () => {
    const queryKey = getHoldingsQueryKey('user-1');
    sender.queryClient.setQueryData(queryKey, []);
    void sender.queryClient.prefetchQuery({
      queryKey,
      queryFn: () => new Promise((resolve) => setTimeout(resolve, 100, [])),
      staleTime: 0,
    });

    await queueWrite('create');
    await jest.advanceTimersByTimeAsync(100);

    expect(sender.queryClient.getQueryData(queryKey)).toMatchObject([{ id: 'holding-1' }]);
  });
});
