import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';

const CONNECTION_TIMEOUT_MS = 10_000;

@Injectable()
export class ConnectionPool extends pg.Pool implements OnApplicationShutdown {
  constructor(@InjectConfig() config: AppConfig) {
    super({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      // JIT compilation takes longer than any of our queries runs.
      options: '-c timezone=UTC -c jit=off',
    });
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
