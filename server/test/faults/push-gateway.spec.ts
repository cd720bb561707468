import { describe, expect, it } from 'vitest';
import { setUpCluster } from './support/cluster.js';
import { HTTP_FAULTS } from './support/http-faults.js';
import { waitUntil } from './support/wait-until.js';
import { NO_LOSS, startWorkload } from './support/workload.js';

const cluster = setUpCluster();

function waitForFailure(cause: RegExp) {
  return waitUntil(async () => {
    const { error } = await cluster.getSourceHealth('push-gateway');
    return error?.match(cause);
  });
}

describe('the push gateway', () => {
  it.each([...HTTP_FAULTS, { state: 'is slow', fault: 'stall', cause: /timed out/ } as const])(
    'causes no loss when it $state',
    async ({ fault, cause }) => {
      const workload = await startWorkload(cluster);
      cluster.faults.setFault('/push/', fault);

      cluster.raisePrice();
      await waitForFailure(cause);
      cluster.faults.clearFaults();

      expect(await workload.readOutcome()).toEqual(NO_LOSS);
    },
  );
});
