import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { startSocketServer } from '../../test/support/socket-server.js';
import { StreamClient } from './stream-client.js';

async function connectPeer() {
  const { server, url } = await startSocketServer();
  const peer = new WebSocket(url);
  onTestFinished(() => peer.terminate());
  const [[socket]] = await Promise.all([once(server, 'connection'), once(peer, 'open')]);
  return { peer, socket, client: new StreamClient(socket, () => {}) };
}

describe('StreamClient', () => {
  it('drops a peer that does not read its frames', async () => {
    const { peer, socket, client } = await connectPeer();
    const frame = ' '.repeat(100_000);
    peer.pause();

    for (let frameIndex = 0; frameIndex < 500; frameIndex += 1) {
      client.sendFrame(frame);
    }

    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });

  it('drops a peer that does not answer a ping', async () => {
    const { peer, socket, client } = await connectPeer();
    peer.pause();
    client.checkLiveness();

    client.checkLiveness();

    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });

  it('keeps a peer that answers a ping', async () => {
    const { socket, client } = await connectPeer();
    client.checkLiveness();
    await once(socket, 'pong');

    client.checkLiveness();

    expect(socket.readyState).toBe(WebSocket.OPEN);
  });
});
