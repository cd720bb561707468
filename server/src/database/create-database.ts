import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { ConnectionPool, JobConnectionPool } from './connection-pool.js';
import type { Database } from './database.js';

/** Jobs and requests share repositories, so each use of the result selects the caller's pool. */
export function createDatabase(requestPool: ConnectionPool, jobPool: JobConnectionPool): Database {
  const requestDatabase = createPooledDatabase(requestPool);
  const jobDatabase = createPooledDatabase(jobPool);
  return new Proxy(requestDatabase, {
    get: (_target, key) => Reflect.get(jobPool.isInScope() ? jobDatabase : requestDatabase, key),
  });
}

function createPooledDatabase(pool: pg.Pool): Database {
  const database = wrapClient(pool);
  // Drizzle's own method never releases a connection whose BEGIN fails, which exhausts the pool.
  database.transaction = async (operation, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    try {
      return await wrapClient(client).transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return database;
}

function wrapClient(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}
