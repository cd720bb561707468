import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { buildConnectionOptions } from './connection-options.js';

@Injectable()
export class ConnectionPool extends pg.Pool implements OnApplicationShutdown {
  constructor(@InjectConfig() config: AppConfig) {
    super({ ...buildConnectionOptions(config.DATABASE_URL), max: config.DATABASE_POOL_SIZE });
    // Without both listeners, a dropped connection is an uncaught exception.
    const logger = new Logger(ConnectionPool.name);
    const logError = (error: Error): void => logger.warn({ message: 'Connection lost', error });
    this.on('error', logError);
    this.on('connect', (client) => client.on('error', logError));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.end();
  }
}

/** Jobs have their own pool, so that slow or blocked jobs take no connection from requests. */
@Injectable()
export class JobConnectionPool extends ConnectionPool {
  private readonly scope = new AsyncLocalStorage<boolean>();

  /** Sends the queries of `operation`, and of everything that it calls, to this pool. */
  runInScope(operation: () => Promise<void>): Promise<void> {
    return this.scope.run(true, operation);
  }

  isInScope(): boolean {
    return this.scope.getStore() ?? false;
  }
}
