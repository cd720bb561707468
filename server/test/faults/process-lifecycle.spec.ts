import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { setUpCluster } from './support/cluster.js';
import type { ServerProcess } from './support/server-process.js';
import { connectSubscriber } from './support/stream-subscriber.js';
import { waitUntil } from './support/wait-until.js';
import { NO_LOSS, startWorkload } from './support/workload.js';

/** The shortest time that common supervisors allow between SIGTERM and SIGKILL. */
const GRACE_PERIOD_MS = 10_000;

const cluster = setUpCluster();

function isRefusingRequests(server: ServerProcess) {
  const request = server.request().get('/health/live');
  return request.then((response) => !response.ok).catch(() => true);
}

describe('a worker process', () => {
  it.each([
    ['/health', 200],
    ['/health/live', 204],
    ['/health/ready', 204],
    ['/coins', 404],
    ['/me', 404],
    ['/metrics', 404],
  ])('answers GET %s with %i', async (path, status) => {
    const response = await cluster.getProcess('worker1').request().get(path);

    expect(response.status).toBe(status);
  });

  it('has no WebSocket stream', async () => {
    await expect(connectSubscriber(cluster.getProcess('worker1'))).rejects.toThrow('404');
  });

  it('serves metrics on the metrics port', async () => {
    const response = await supertest(cluster.getProcess('worker1').metricsUrl).get('/metrics');

    expect(response.text).toContain('candlewire_source_age_seconds{source="coin-catalog"}');
  });
});

describe('SIGTERM', () => {
  it('lets an API process finish a request that is in flight', async () => {
    const [, api] = cluster.apis;
    const { user } = await startWorkload(cluster);
    const watchLock = await cluster.database.blockWrites('watch_items');
    const item = { coinId: 'bitcoin', quoteCurrency: 'USD' };
    const response = Promise.resolve(api.request(user).post('/watch').send(item));
    await watchLock.waitForWriter();

    const exited = api.kill('SIGTERM');
    await waitUntil(() => isRefusingRequests(api));
    await watchLock.release();
    await exited;

    expect(await response).toMatchObject({ status: 201 });
  });

  it('ends an API process that has an open socket', { timeout: GRACE_PERIOD_MS }, async () => {
    const [, api] = cluster.apis;
    await connectSubscriber(api);

    expect(await api.kill('SIGTERM')).toBe(0);
  });

  it('ends workers that wait for a slow source', { timeout: GRACE_PERIOD_MS }, async () => {
    cluster.faults.setFault('/bitcoin', 'stall');
    await waitUntil(() => cluster.faults.affectedRequests.length > 0);

    const exitCodes = await Promise.all(
      ['worker1', 'worker2'].map((name) => cluster.getProcess(name).kill('SIGTERM')),
    );

    expect(exitCodes).toEqual([0, 0]);
  });

  it("loses nothing when it ends an API process and the stream's holder", async () => {
    const workload = await startWorkload(cluster);
    const holder = await cluster.getStreamHolder();

    cluster.raisePrice();
    await Promise.all([holder.kill('SIGTERM'), cluster.apis[1].kill('SIGTERM')]);

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });
});
