import { on, once } from 'node:events';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { BroadcastService } from '../src/database/broadcast.service.js';
import { serverMessageSchema } from '../src/stream/stream.schemas.js';
import { TickCache } from '../src/stream/tick-cache.js';
import { freezeClock } from './support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from './support/coins.js';
import { applyQuote } from './support/prices.js';
import { setUpTestApp } from './support/test-app.js';

const PING_FRAME = '{"event":"ping"}';

const app = setUpTestApp();

beforeEach(async () => {
  await insertCoins(app, BITCOIN, ETHEREUM);
  await app.get(TickCache).reloadTicks();
});

async function connectClient() {
  const socket = new WebSocket(`${app.url}/stream`);
  const frames = on(socket, 'message');
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  async function readMessage() {
    const { value } = await frames.next();
    return serverMessageSchema.parse(JSON.parse(String(value[0])));
  }

  function subscribeTo(...coinIds: string[]) {
    socket.send(JSON.stringify({ event: 'subscribe', data: { coinIds } }));
    return readMessage();
  }

  return { socket, readMessage, subscribeTo };
}

describe('WebSocket /stream', () => {
  it('answers a subscription with the tick of each new, known coin', async () => {
    const client = await connectClient();
    await client.subscribeTo('bitcoin');

    const message = await client.subscribeTo('bitcoin', 'ethereum', 'unknown');

    expect(message.data).toMatchObject({ ticks: [{ id: 'ethereum', priceUsd: '3000' }] });
  });

  it('sends only the coins that changed', async () => {
    const client = await connectClient();
    await client.subscribeTo('bitcoin', 'ethereum');

    await applyQuote(app, { priceUsd: '61000' });

    expect(await client.readMessage()).toMatchObject({
      data: { ticks: [{ id: 'bitcoin', priceUsd: '61000' }] },
    });
  });

  it('stops sending a coin that a later subscription omits', async () => {
    const client = await connectClient();
    await client.subscribeTo('bitcoin');
    await client.subscribeTo('ethereum');

    await applyQuote(app, { coinId: 'bitcoin', priceUsd: '61000' });
    await applyQuote(app, { coinId: 'ethereum', priceUsd: '3100' });

    expect(await client.readMessage()).toMatchObject({ data: { ticks: [{ id: 'ethereum' }] } });
  });

  it("answers a ping with the server's time", async () => {
    freezeClock('2027-01-08T12:00:00Z');
    const client = await connectClient();

    client.socket.send(PING_FRAME);

    expect(await client.readMessage()).toEqual({
      event: 'pong',
      data: { serverTime: '2027-01-08T12:00:00.000Z' },
    });
  });

  it.each(['stories', 'whales'] as const)('announces a change of %s', async (topic) => {
    const client = await connectClient();

    await app.get(BroadcastService).publish(topic);

    expect(await client.readMessage()).toEqual({ event: 'changed', data: { topic } });
  });
});

describe.each([
  { fault: 'invalid JSON', frames: ['{'] },
  { fault: 'an unknown event', frames: ['{"event":"trade"}'] },
  {
    fault: '1,001 coin ids',
    frames: [JSON.stringify({ event: 'subscribe', data: { coinIds: Array(1001).fill('a') } })],
  },
  { fault: 'an oversized frame', frames: [PING_FRAME.padEnd(100_000)] },
  { fault: '1,000 frames at once', frames: Array<string>(1000).fill(PING_FRAME) },
])('a client that sends $fault', ({ frames }) => {
  async function sendFaultyFrames() {
    const { socket, subscribeTo } = await connectClient();
    await subscribeTo('bitcoin');
    frames.forEach((frame) => socket.send(frame));
    return socket;
  }

  it('is dropped', async () => {
    const socket = await sendFaultyFrames();

    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });

  it('does not affect another client', async () => {
    const otherClient = await connectClient();
    await otherClient.subscribeTo('bitcoin');
    await once(await sendFaultyFrames(), 'close');

    await applyQuote(app, { priceUsd: '62000' });

    expect(await otherClient.readMessage()).toMatchObject({
      data: { ticks: [{ priceUsd: '62000' }] },
    });
  });
});
