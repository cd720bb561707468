import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { parseJsonFrame } from '../../../src/stream/parse-json-frame.js';
import { serverMessageSchema } from '../../../src/stream/stream.schemas.js';
import type { ServerProcess } from './server-process.js';

/** Connects to `/stream` for the current test. `priceUsd` follows Ethereum's ticks. */
export async function connectSubscriber(server: ServerProcess) {
  const socket = new WebSocket(`${server.url}/stream`);
  const subscriber = { socket, priceUsd: 0 };
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.on('message', (frame) => {
    const message = parseJsonFrame(frame, serverMessageSchema);
    if (message?.event === 'prices') {
      subscriber.priceUsd = Number(message.data.ticks[0]?.priceUsd);
    }
  });
  socket.send(JSON.stringify({ event: 'subscribe', data: { coinIds: ['ethereum'] } }));
  return subscriber;
}
