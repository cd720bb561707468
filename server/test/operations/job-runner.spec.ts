import { once } from 'node:events';
import { millisecondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { AdvisoryLockService } from '../../src/database/advisory-lock.service.js';
import { JobConnectionPool } from '../../src/database/connection-pool.js';
import {
  enqueueJob,
  JobRegistry,
  type QueuedJob,
  type RecurringJob,
} from '../../src/jobs/job-registry.js';
import { JobRunner } from '../../src/jobs/job-runner.js';
import { setUpTestApp } from '../support/test-app.js';

const app = setUpTestApp({ environment: { DATABASE_POOL_SIZE: '4' } });
let runner: JobRunner;

afterEach(() => runner.onModuleDestroy());

function buildJob(name: string, run: RecurringJob['run'] = async () => {}, overrides = {}) {
  return { name, intervalMs: millisecondsInHour, run: vi.fn(run), ...overrides };
}

async function waitForAbort(signal: AbortSignal) {
  if (!signal.aborted) {
    await once(signal, 'abort');
  }
}

async function startRunner(recurringJobs: RecurringJob[], queuedJobs: QueuedJob[] = []) {
  const registry = new JobRegistry();
  recurringJobs.forEach((job) => registry.registerRecurringJob(job));
  queuedJobs.forEach((job) => registry.registerQueuedJob(job));
  const pool = app.get(JobConnectionPool);
  runner = new JobRunner({ PROCESS_ROLE: 'all' }, pool, registry, app.get(AdvisoryLockService));
  await runner.onApplicationBootstrap();
}

async function readQueuedRow(jobName: string) {
  const { rows } = await app.database.execute(sql`
    SELECT id, last_error FROM graphile_worker.jobs
    WHERE task_identifier = ${jobName} ORDER BY id DESC
  `);
  return rows[0];
}

/** A trigger that was taken is replaced by one with a new id. */
async function waitForTriggers(jobName: string, triggerCount: number) {
  const ids = new Set();
  const countIds = async () => ids.add((await readQueuedRow(jobName))?.id).size;
  await expect.poll(countIds).toBeGreaterThan(triggerCount);
}

describe('a recurring job', () => {
  it('runs at boot', async () => {
    const job = buildJob('hourly');

    await startRunner([job]);

    await expect.poll(() => job.run).toHaveBeenCalledOnce();
  });

  it('runs again after it throws', async () => {
    const job = buildJob('failing', () => Promise.reject(new Error('Failed')), { intervalMs: 10 });

    await startRunner([job]);

    await expect.poll(() => job.run.mock.calls.length).toBeGreaterThan(1);
  });

  it('does not overlap itself', async () => {
    const job = buildJob('endless', waitForAbort, { intervalMs: 10 });

    await startRunner([job]);
    await waitForTriggers('endless', 3);

    await expect.poll(() => job.run).toHaveBeenCalledOnce();
  });

  it('waits for a job that runs first', async () => {
    const job = buildJob('second', undefined, { intervalMs: 10 });

    await startRunner([buildJob('first', waitForAbort, { runsFirst: true }), job]);
    await waitForTriggers('second', 2);

    expect(job.run).not.toHaveBeenCalled();
  });

  it('runs beside more endless jobs than the pool has connections', async () => {
    const jobs = Array.from({ length: 10 }, (_, index) => buildJob(`job-${index}`, waitForAbort));

    await startRunner(jobs);

    await expect.poll(() => jobs.filter((job) => job.run.mock.calls.length === 0)).toEqual([]);
  });

  it('runs again after a crashed worker left its trigger locked', async () => {
    const job = buildJob('hourly');
    await startRunner([job]);
    await expect.poll(() => job.run).toHaveBeenCalledOnce();

    await app.database.execute(
      sql`UPDATE graphile_worker._private_jobs SET attempts = 1, locked_at = now()`,
    );

    await expect.poll(() => job.run).toHaveBeenCalledTimes(2);
  });

  it('is aborted and awaited at shutdown', async () => {
    const job = buildJob('endless', async (signal) => {
      await waitForAbort(signal);
      await app.database.execute(sql`SELECT 1`);
    });
    await startRunner([job]);
    await expect.poll(() => job.run).toHaveBeenCalledOnce();

    await runner.onModuleDestroy();

    expect(job.run).toHaveResolved();
  });

  it('leaves connections for requests when it exhausts its pool', async () => {
    const job = buildJob('exhausting', async (signal) => {
      const holdConnection = () => app.database.transaction(() => waitForAbort(signal));
      await Promise.all(Array.from({ length: 10 }, holdConnection));
    });
    await startRunner([job]);
    await expect.poll(() => job.run).toHaveBeenCalledOnce();

    const response = await app.request().get('/stories');

    expect(response.status).toBe(200);
  });
});

describe('a queued job', () => {
  it('receives its payload', async () => {
    const job = { name: 'queued', run: vi.fn(async () => {}) };
    await startRunner([], [job]);

    await enqueueJob(app.database, 'queued', { key: 'value' });

    await expect.poll(() => job.run).toHaveBeenCalledExactlyOnceWith({ key: 'value' });
  });

  it("stays queued after a failure, without the query's parameters in its error", async () => {
    const run = async () => {
      await app.database.execute(sql`SELECT ${'secret'}::integer`);
    };
    await startRunner([], [{ name: 'queued', run }]);

    await enqueueJob(app.database, 'queued', {});

    await expect
      .poll(() => readQueuedRow('queued'))
      .toMatchObject({ last_error: 'PostgreSQL error 22P02: data exception' });
  });
});
