import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';

/** Runs at boot and then every `intervalMs`, in at most one process at a time. */
export interface RecurringJob {
  name: string;
  intervalMs: number;
  /** At boot, the other jobs wait until this one has run once. */
  runsFirst?: boolean;
  /** `signal` aborts on shutdown and when this process loses the job's lock. */
  run(signal: AbortSignal): Promise<void>;
}

/** Runs once per `enqueueJob` call, and is retried with exponential backoff while it throws. */
export interface QueuedJob {
  name: string;
  run(payload: unknown): Promise<void>;
}

/** Features register their jobs here in `onModuleInit`. Only worker processes run them. */
@Injectable()
export class JobRegistry {
  readonly recurringJobs: RecurringJob[] = [];
  readonly queuedJobs: QueuedJob[] = [];

  registerRecurringJob(job: RecurringJob): void {
    this.recurringJobs.push(job);
  }

  registerQueuedJob(job: QueuedJob): void {
    this.queuedJobs.push(job);
  }
}

/** When `database` is a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(database: Database, name: string, payload: object): Promise<void> {
  await database.execute(
    sql`SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`,
  );
}
