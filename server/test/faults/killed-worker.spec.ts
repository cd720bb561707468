import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { setUpCluster } from './support/cluster.js';
import { waitUntil } from './support/wait-until.js';
import { NO_LOSS, startWorkload } from './support/workload.js';

const MAX_TAKEOVER_MS = 15_000;

const pushRequestSchema = z.object({ notifications: z.array(z.object({ topic: z.string() })) });

const cluster = setUpCluster();

async function waitForStalledSender() {
  const request = await waitUntil(() => cluster.faults.affectedRequests[0]);
  const [notification] = pushRequestSchema.parse(request.body).notifications;
  return cluster.getProcess(notification!.topic);
}

describe('SIGKILL of a worker', () => {
  it('loses nothing during an evaluation', async () => {
    const workload = await startWorkload(cluster);
    const { evaluator, eventsLock } = await cluster.blockEvaluation();

    await evaluator.kill('SIGKILL');
    await eventsLock.release();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });

  it('loses nothing during an evaluation whose price is gone before the takeover', async () => {
    const workload = await startWorkload(cluster);
    const { evaluator, eventsLock } = await cluster.blockEvaluation();

    await evaluator.kill('SIGKILL');
    cluster.setPrice(cluster.priceUsd - 1);
    await eventsLock.release();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });

  it("loses nothing while it waits for the gateway's response", async () => {
    const workload = await startWorkload(cluster);
    cluster.faults.setFault('/push/', 'stall');
    cluster.raisePrice();
    const sender = await waitForStalledSender();

    await sender.kill('SIGKILL');
    await waitUntil(() => cluster.faults.affectedRequests[0]?.socket.destroyed);
    cluster.faults.clearFaults();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });

  it('loses nothing while it holds the exchange stream', async () => {
    const workload = await startWorkload(cluster);
    const holder = await cluster.getStreamHolder();

    await holder.kill('SIGKILL');
    cluster.raisePrice();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
  });

  it('passes the exchange stream to the other worker within 15 s', async ({ annotate }) => {
    const holder = await cluster.getStreamHolder();
    const killedAtMs = Date.now();

    await holder.kill('SIGKILL');
    await cluster.waitForTick();

    const takeoverMs = Date.now() - killedAtMs;
    await annotate(`The takeover took ${takeoverMs} ms`);
    expect(takeoverMs).toBeLessThan(MAX_TAKEOVER_MS);
  });
});
