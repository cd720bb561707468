import { useLivePriceStore } from '@/stores/live-price-store';
import { FakeWebSocket } from '../../../test/fake-web-socket';
import { LiveStream } from './live-stream';

let stream: LiveStream;

beforeEach(() => {
  jest.useFakeTimers();
  stream = new LiveStream('ws://server.test/stream');
  stream.connect();
  FakeWebSocket.getLatest().open();
});

afterEach(() => stream.disconnect());

function getSubscribedCoinIds() {
  jest.advanceTimersByTime(200);
  return FakeWebSocket.getLatest().sentMessages.findLast((message) => message.event === 'subscribe')
    ?.data.coinIds;
}

describe('LiveStream', () => {
  it('keeps a coin subscribed while it has a subscriber', () => {
    const unsubscribe = stream.subscribeToCoins(['bitcoin', 'solana']);
    stream.subscribeToCoins(['bitcoin']);

    unsubscribe();

    expect(getSubscribedCoinIds()).toEqual(['bitcoin']);
  });

  it('subscribes again after a reconnect', () => {
    stream.subscribeToCoins(['bitcoin']);

    FakeWebSocket.getLatest().close();
    jest.advanceTimersByTime(1000);
    FakeWebSocket.instances[1]!.open();

    expect(getSubscribedCoinIds()).toEqual(['bitcoin']);
  });

  it('signals a topic after a reconnect', () => {
    const listener = jest.fn();
    stream.subscribeToTopic('whales', listener);

    stream.disconnect();
    stream.connect();
    FakeWebSocket.getLatest().open();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("stays within the server's limit of 1,000 subscribed coins", () => {
    stream.subscribeToCoins(Array.from({ length: 1001 }, (_, index) => `coin-${index}`));
    jest.advanceTimersByTime(200);

    expect(getSubscribedCoinIds()).toHaveLength(1000);
  });

  it('replaces a socket that stops answering', () => {
    jest.advanceTimersByTime(16_000);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('does not reconnect after disconnect', () => {
    stream.disconnect();
    jest.advanceTimersByTime(60_000);

    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  it('stores the ticks that it receives', () => {
    const tick = {
      id: 'bitcoin',
      priceUsd: '61000',
      change24hPct: '1',
      updatedAt: '2027-01-08T10:00:00.000Z',
    };

    FakeWebSocket.getLatest().receiveMessage({ event: 'prices', data: { ticks: [tick] } });

    expect(useLivePriceStore.getState().bitcoin?.priceUsd).toBe('61000');
  });
});
