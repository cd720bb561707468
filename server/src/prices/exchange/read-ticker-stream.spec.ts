import { once } from 'node:events';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { startSocketServer } from '../../../test/support/socket-server.js';
import { readTickerStream } from './read-ticker-stream.js';

afterEach(() => vi.useRealTimers());

describe('readTickerStream', () => {
  it('fails when the connection is silent for 20 seconds', async () => {
    const { server, url } = await startSocketServer();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const batches = readTickerStream(url, new AbortController().signal);
    const firstBatch = batches[Symbol.asyncIterator]().next();
    await once(server, 'connection');

    vi.advanceTimersByTime(20_000);

    await expect(firstBatch).rejects.toThrow('The stream sent no ticker for 20000 ms');
  });

  it('names the status of a refused handshake', async () => {
    const { server, url } = await startSocketServer();
    server.shouldHandle = () => false;

    const batches = readTickerStream(url, new AbortController().signal);

    await expect(batches[Symbol.asyncIterator]().next()).rejects.toThrow('status code 400');
  });
});
