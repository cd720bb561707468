import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { setUpCluster } from './support/cluster.js';
import { connectSubscriber } from './support/stream-subscriber.js';
import { waitUntil } from './support/wait-until.js';
import { NO_LOSS, startWorkload } from './support/workload.js';

const PING_FRAME = '{"event":"ping"}';

const cluster = setUpCluster();

/** A client that does not read learns of the closed connection only from a failed write. */
function stopReading(socket: WebSocket) {
  socket.pause();
  const timer = setInterval(() => socket.send(PING_FRAME), 500);
  onTestFinished(() => clearInterval(timer));
}

function sendFlood(socket: WebSocket) {
  for (let frameIndex = 0; frameIndex < 20_000; frameIndex += 1) {
    socket.send(PING_FRAME);
  }
}

function sendOversizedFrame(socket: WebSocket) {
  socket.send(PING_FRAME.padEnd(10 * 1024 * 1024));
}

describe.each([
  { behaviour: 'never reads', causeFault: stopReading },
  { behaviour: 'floods', causeFault: sendFlood },
  { behaviour: 'sends an oversized frame', causeFault: sendOversizedFrame },
])('a socket client that $behaviour', ({ causeFault }) => {
  it('is dropped without affecting other clients', async () => {
    const workload = await startWorkload(cluster);
    const otherClient = await connectSubscriber(cluster.apis[0]);
    const { socket } = await connectSubscriber(cluster.apis[0]);

    causeFault(socket);
    await waitUntil(() => socket.readyState === WebSocket.CLOSED);
    cluster.raisePrice();

    await expect.poll(() => otherClient.priceUsd).toBe(cluster.priceUsd);
    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });
});
