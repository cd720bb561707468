import { Logger } from '@nestjs/common';
import { Logger as QueueLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { getStackFrames } from '../logging/describe-error.js';

const POLL_INTERVAL_MS = 250;
/** Must not exceed the minimum of `DATABASE_POOL_SIZE`. */
const CONCURRENCY = 4;

const logger = new Logger('JobQueue');

export async function startQueue(pool: pg.Pool, taskList: TaskList): Promise<Runner> {
  // graphile-worker 0.17 does not await the query that records a job's outcome, so a dropped
  // connection would end the process. Its batching options avoid that, but stop the queue for good.
  process.on('unhandledRejection', logUnhandledRejection);
  const queue = await run({
    pgPool: pool,
    taskList,
    parsedCronItems: [],
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: new QueueLogger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') {
        logger.warn(message);
      }
    }),
  });
  void queue.promise.finally(() => process.off('unhandledRejection', logUnhandledRejection));
  return queue;
}

/** Returns the keys of the jobs that no worker has taken. */
export async function listPendingJobKeys(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query<{ key: string }>(
    'SELECT key FROM graphile_worker.jobs WHERE key IS NOT NULL AND attempts = 0',
  );
  return rows.map(({ key }) => key);
}

function logUnhandledRejection(error: unknown): void {
  logger.error({ message: 'Unhandled rejection', error, stack: getStackFrames(error) });
}
