import { afterEach, describe, expect, it } from 'vitest';
import { setUpCluster } from './support/cluster.js';
import { waitUntil } from './support/wait-until.js';
import { NO_LOSS, startWorkload } from './support/workload.js';

const cluster = setUpCluster();

// Ending the job resets its reconnect delay, which would otherwise double from test to test.
afterEach(async () => {
  await cluster.database.terminateBackend(await cluster.database.waitForStreamLockHolder());
  await cluster.database.triggerJob('stream-exchange-prices');
});

describe('the exchange stream', () => {
  it.each([
    { state: 'is down', fault: 'disconnect' },
    { state: 'is slow', fault: 'stall' },
    { state: 'throttles', fault: { status: 429 } },
  ] as const)('causes no loss when it $state', async ({ fault }) => {
    const workload = await startWorkload(cluster);
    cluster.faults.setFault('/exchange/ws/', fault);
    cluster.exchange.closeConnections();

    cluster.raisePrice();
    await waitUntil(() => cluster.faults.affectedRequests.length > 0);
    cluster.faults.clearFaults();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });

  it.each([
    { description: 'invalid JSON', frame: '[{"s":' },
    { description: 'a malformed ticker', frame: '[{"s":"ETHUSDT","c":"1e999","E":null}]' },
    { description: 'an oversized frame', frame: '[]'.padEnd(3 * 1024 * 1024) },
  ])('causes no loss when it sends $description', async ({ frame }) => {
    const workload = await startWorkload(cluster);

    cluster.exchange.sendFrame(frame);
    cluster.raisePrice();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });
});
