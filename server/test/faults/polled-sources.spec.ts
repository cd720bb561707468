import { describe, expect, it } from 'vitest';
import { setUpCluster } from './support/cluster.js';
import { HTTP_FAULTS } from './support/http-faults.js';
import { waitUntil } from './support/wait-until.js';
import { NO_LOSS, startWorkload } from './support/workload.js';

const SOURCES = [
  { name: 'coin-catalog', urlPart: '/catalog/coins/markets', jobName: 'poll-coin-catalog' },
  { name: 'exchange-rest', urlPart: '/exchange/api/', jobName: 'poll-exchange-pairs' },
  { name: 'fiat-rates', urlPart: '/fiat/', jobName: 'poll-fiat-rates' },
  { name: 'news:1:127.0.0.1', urlPart: '/news/', jobName: 'poll-news-feeds' },
  { name: 'bitcoin', urlPart: '/bitcoin', jobName: 'scan-bitcoin' },
  { name: 'ethereum', urlPart: '/ethereum', jobName: 'scan-ethereum' },
];

type Source = (typeof SOURCES)[number];

const cluster = setUpCluster();

/** Runs the source's job until its error, or its status if it has no error, matches `pattern`. */
function pollUntilHealthMatches({ name, jobName }: Source, pattern: RegExp) {
  return waitUntil(async () => {
    await cluster.database.triggerJob(jobName);
    const { status, error } = await cluster.getSourceHealth(name);
    return pattern.test(error ?? status);
  });
}

async function waitForRecovery(...sources: Source[]) {
  cluster.faults.clearFaults();
  await Promise.all(sources.map((source) => pollUntilHealthMatches(source, /^ok$/)));
}

describe.each(SOURCES)('the source $name', (source) => {
  it.each(HTTP_FAULTS)('causes no loss while it $state', async ({ fault, cause }) => {
    const workload = await startWorkload(cluster);
    cluster.faults.setFault(source.urlPart, fault);
    await pollUntilHealthMatches(source, cause);

    cluster.raisePrice();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
    await waitForRecovery(source);
  });

  it('causes no loss while it is slow', async () => {
    const workload = await startWorkload(cluster);
    cluster.faults.setFault(source.urlPart, 'stall');
    await waitUntil(async () => {
      await cluster.database.triggerJob(source.jobName);
      return cluster.faults.affectedRequests.length > 0;
    });

    cluster.raisePrice();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
    await waitForRecovery(source);
  });
});

describe('all polled sources', () => {
  it('cause no loss when they time out together', async () => {
    const workload = await startWorkload(cluster);
    SOURCES.forEach(({ urlPart }) => cluster.faults.setFault(urlPart, 'stall'));
    await Promise.all(SOURCES.map((source) => pollUntilHealthMatches(source, /timed out/)));

    cluster.raisePrice();

    expect(await workload.readOutcome()).toEqual(NO_LOSS);
    await waitForRecovery(...SOURCES);
  });
});
