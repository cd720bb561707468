import { describe, expect, it } from 'vitest';
import { setUpCluster } from './support/cluster.js';
import { connectSubscriber } from './support/stream-subscriber.js';
import { waitUntil } from './support/wait-until.js';
import { NO_LOSS, startWorkload } from './support/workload.js';

const cluster = setUpCluster();

function waitForFailedReconnects() {
  const logs = [...cluster.processes.values()].map((server) => server.logMessages);
  logs.forEach((messages) => messages.clear());
  return waitUntil(() => logs.every((messages) => messages.has('LISTEN failed')));
}

describe('dropping every database connection', () => {
  it('loses nothing during an evaluation', async () => {
    const workload = await startWorkload(cluster);
    const { eventsLock } = await cluster.blockEvaluation();

    await cluster.testDatabase.dropConnections();
    await eventsLock.release();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });

  it('loses nothing when it happens 100 times in a row', async () => {
    const workload = await startWorkload(cluster);

    for (let dropIndex = 0; dropIndex < 100; dropIndex += 1) {
      cluster.raisePrice();
      await cluster.testDatabase.dropConnections();
    }

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });

  it('loses nothing when reconnecting fails at first', async () => {
    const workload = await startWorkload(cluster);

    await cluster.testDatabase.startOutage();
    cluster.raisePrice();
    await waitForFailedReconnects();
    await cluster.testDatabase.endOutage();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });

  it('restores LISTEN, so the sockets of both APIs get later ticks', async () => {
    const subscribers = await Promise.all(cluster.apis.map(connectSubscriber));
    const areAllCurrent = () => subscribers.every(({ priceUsd }) => priceUsd === cluster.priceUsd);
    await cluster.testDatabase.dropConnections();
    // A reconnect reloads the prices once, so only the second change needs a notification.
    cluster.raisePrice();
    await waitUntil(areAllCurrent);

    cluster.raisePrice();

    await expect.poll(areAllCurrent).toBe(true);
  });

  it('restores the advisory lock, so one worker holds the exchange stream', async () => {
    await cluster.testDatabase.dropConnections();

    await cluster.database.waitForStreamLockHolder();
    await cluster.waitForTick();

    await expect.poll(() => cluster.exchange.connectionCount).toBe(1);
  });
});
