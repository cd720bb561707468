import { setMaxListeners } from 'node:events';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {
  type AddJobFunction,
  Logger as QueueLogger,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { AdvisoryLockService } from '../database/advisory-lock.service.js';
import { ConnectionPool } from '../database/connection-pool.js';
import { describeError } from '../logging/describe-error.js';
import { JobRegistry, type QueuedJob, type RecurringJob } from './job-registry.js';

const SEED_TASK_NAME = 'seed-recurring-jobs';
const POLL_INTERVAL_MS = 250;
const QUEUED_JOB_CONCURRENCY = 4;

@Injectable()
export class JobRunner implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly shutdownController = new AbortController();
  private runner: Runner | null = null;
  private firstJobsFinished: Promise<unknown> = Promise.resolve();

  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly pool: ConnectionPool,
    private readonly registry: JobRegistry,
    private readonly locks: AdvisoryLockService,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (this.config.PROCESS_ROLE === 'api') {
      return;
    }
    const { recurringJobs } = this.registry;
    const firstJobs = recurringJobs.filter((job) => job.runsFirst);
    this.firstJobsFinished = Promise.all(firstJobs.map((job) => this.runRecurringJob(job)));

    const concurrency = recurringJobs.length + QUEUED_JOB_CONCURRENCY;
    this.runner = await run({
      pgPool: this.pool,
      taskList: this.buildTaskList(),
      // The queue keeps a crashed worker's job locked for hours, which would end its repetition.
      crontab: `* * * * * ${SEED_TASK_NAME} ?max=1`,
      concurrency,
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      logger: this.createQueueLogger(),
      // With a local queue, one query polls on behalf of all workers.
      preset: { worker: { localQueue: { size: concurrency + 1 } } },
    });
    for (const job of recurringJobs) {
      await scheduleJob(this.runner.addJob, job, job.runsFirst ? job.intervalMs : 0);
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdownController.abort();
    await this.firstJobsFinished;
    await this.runner?.stop();
  }

  private buildTaskList(): TaskList {
    const taskList: TaskList = {
      [SEED_TASK_NAME]: async (_payload, { addJob }) => {
        for (const { name } of this.registry.recurringJobs) {
          await addJob(name, {}, { jobKey: name, jobKeyMode: 'preserve_run_at' });
        }
      },
    };
    for (const job of this.registry.recurringJobs) {
      taskList[job.name] = async (_payload, { addJob }): Promise<void> => {
        await this.firstJobsFinished;
        // The next run is scheduled first, so another process takes over if this one crashes.
        await scheduleJob(addJob, job, job.intervalMs);
        await this.runRecurringJob(job);
      };
    }
    for (const job of this.registry.queuedJobs) {
      taskList[job.name] = (payload): Promise<void> => runQueuedJob(job, payload);
    }
    return taskList;
  }

  private async runRecurringJob(job: RecurringJob): Promise<void> {
    const shutdownSignal = this.shutdownController.signal;
    try {
      await this.locks.runIfUnlocked(`job:${job.name}`, (lockSignal) =>
        runUntilAborted(job, [lockSignal, shutdownSignal]),
      );
    } catch (error) {
      if (!shutdownSignal.aborted) {
        this.logger.error({ message: 'Job failed', job: job.name, error });
      }
    }
  }

  private createQueueLogger(): QueueLogger {
    return new QueueLogger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') {
        this.logger.warn(message);
      }
    });
  }
}

async function scheduleJob(
  addJob: AddJobFunction,
  job: RecurringJob,
  delayMs: number,
): Promise<void> {
  await addJob(job.name, {}, { jobKey: job.name, runAt: new Date(Date.now() + delayMs) });
}

/** `AbortSignal.any` would leak: on Node 20 a long-lived signal keeps every signal derived from it. */
async function runUntilAborted(job: RecurringJob, signals: AbortSignal[]): Promise<void> {
  const runController = new AbortController();
  const abortRun = (): void => runController.abort();
  setMaxListeners(0, ...signals);
  signals.forEach((signal) => signal.throwIfAborted());
  signals.forEach((signal) => signal.addEventListener('abort', abortRun));
  try {
    await job.run(runController.signal);
  } finally {
    signals.forEach((signal) => signal.removeEventListener('abort', abortRun));
  }
}

/** The queue stores and logs the message of a failure, so it gets the safe description. */
function runQueuedJob(job: QueuedJob, payload: unknown): Promise<void> {
  return job.run(payload).catch((error: unknown) => {
    throw new Error(describeError(error));
  });
}
