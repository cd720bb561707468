import pg from 'pg';
import { onTestFinished } from 'vitest';
import { OBSERVER_APPLICATION_NAME } from '../../support/test-database.js';
import { waitUntil } from './wait-until.js';

interface Backend {
  pid: number;
  processName: string;
}

/** The test's own session, through which it observes and obstructs the server processes. */
export class ClusterDatabase {
  private readonly options;
  private readonly pool;

  constructor(connectionString: string) {
    this.options = { connectionString, application_name: OBSERVER_APPLICATION_NAME };
    this.pool = new pg.Pool({ ...this.options, max: 1 });
  }

  close() {
    return this.pool.end();
  }

  /** Makes a recurring job due now. */
  async triggerJob(name: string) {
    await this.pool.query('SELECT graphile_worker.add_job($1, job_key => $1)', [name]);
  }

  async isOutboxEmpty() {
    const { rowCount } = await this.pool.query('SELECT FROM push_outbox LIMIT 1');
    return rowCount === 0;
  }

  async terminateBackend({ pid }: Backend) {
    await this.pool.query('SELECT pg_terminate_backend($1, 10000)', [pid]);
  }

  waitForStreamLockHolder() {
    return this.waitForLock(`granted AND locktype = 'advisory'
      AND (classid::bigint << 32) | objid::bigint = hashtextextended('job:stream-exchange-prices', 0)`);
  }

  /** Makes every write to `tableName` wait until `release` is called or the test ends. */
  async blockWrites(tableName: string) {
    const client = new pg.Client(this.options);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
    return {
      waitForWriter: () => this.waitForLock(`NOT granted AND relation = '${tableName}'::regclass`),
      release: () => client.end(),
    };
  }

  private waitForLock(condition: string) {
    return waitUntil(async () => {
      const { rows } = await this.pool.query<Backend>(`
        SELECT pid, application_name AS "processName"
        FROM pg_locks JOIN pg_stat_activity USING (pid)
        WHERE datname = current_database() AND ${condition}
      `);
      return rows[0];
    });
  }
}
