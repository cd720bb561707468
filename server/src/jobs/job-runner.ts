import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import type { Runner, TaskList, TaskSpec } from 'graphile-worker';
import PQueue from 'p-queue';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { AdvisoryLockService } from '../database/advisory-lock.service.js';
import { JobConnectionPool } from '../database/connection-pool.js';
import { describeError } from '../logging/describe-error.js';
import { listPendingJobKeys, startQueue } from './job-queue.js';
import { JobRegistry, type QueuedJob, type RecurringJob } from './job-registry.js';

const SUPERVISION_INTERVAL_MS = 5000;
/** The queue takes lower numbers first, and queued jobs have priority 0. */
const TRIGGER_PRIORITY = -1;

/**
 * Each recurring job has one trigger in the queue. The worker that takes the trigger schedules the
 * next one and runs the job outside the queue, so a long job occupies none of the queue's slots.
 */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly shutdownController = new AbortController();
  /** Shutdown waits for these. */
  private readonly backgroundTasks = new PQueue();
  private firstJobsFinished: Promise<unknown> = Promise.resolve();

  constructor(
    @InjectConfig() private readonly config: Pick<AppConfig, 'PROCESS_ROLE'>,
    private readonly pool: JobConnectionPool,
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

    const queue = await startQueue(this.pool, this.buildTaskList());
    for (const job of recurringJobs) {
      await queue.addJob(job.name, {}, buildTrigger(job, job.runsFirst ? job.intervalMs : 0));
    }
    void this.backgroundTasks.add(() => this.superviseQueue(queue));
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdownController.abort();
    await this.firstJobsFinished;
    await this.backgroundTasks.onIdle();
  }

  private async superviseQueue(queue: Runner): Promise<void> {
    const { signal } = this.shutdownController;
    while (!signal.aborted) {
      try {
        await sleep(SUPERVISION_INTERVAL_MS, undefined, { signal });
        await this.restoreTriggers(queue);
      } catch (error) {
        this.logFailure('supervise-queue', error);
      }
    }
    await queue.stop();
  }

  /** Replaces each trigger that a worker took just before it crashed or lost its connection. */
  private async restoreTriggers(queue: Runner): Promise<void> {
    const pendingKeys = await listPendingJobKeys(this.pool);
    const jobs = this.registry.recurringJobs.filter(({ name }) => !pendingKeys.includes(name));
    for (const job of jobs) {
      await queue.addJob(job.name, {}, { ...buildTrigger(job, 0), jobKeyMode: 'preserve_run_at' });
    }
  }

  private buildTaskList(): TaskList {
    const taskList: TaskList = {};
    for (const job of this.registry.recurringJobs) {
      taskList[job.name] = async (_payload, { addJob }): Promise<void> => {
        await addJob(job.name, {}, buildTrigger(job, job.intervalMs));
        void this.backgroundTasks.add(async () => {
          await this.firstJobsFinished;
          await this.runRecurringJob(job);
        });
      };
    }
    for (const job of this.registry.queuedJobs) {
      taskList[job.name] = (payload): Promise<void> =>
        this.pool.runInScope(() => runQueuedJob(job, payload));
    }
    return taskList;
  }

  private async runRecurringJob(job: RecurringJob): Promise<void> {
    const shutdownSignal = this.shutdownController.signal;
    try {
      await this.locks.runIfUnlocked(`job:${job.name}`, (lockSignal) =>
        this.pool.runInScope(() => runUntilAborted(job, [lockSignal, shutdownSignal])),
      );
    } catch (error) {
      this.logFailure(job.name, error);
    }
  }

  private logFailure(jobName: string, error: unknown): void {
    if (!this.shutdownController.signal.aborted) {
      this.logger.error({ message: 'Job failed', job: jobName, error });
    }
  }
}

function buildTrigger({ name }: RecurringJob, delayMs: number): TaskSpec {
  return { jobKey: name, priority: TRIGGER_PRIORITY, runAt: new Date(Date.now() + delayMs) };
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
