import { Global, Module } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import { AdvisoryLockService } from './advisory-lock.service.js';
import { BroadcastService } from './broadcast.service.js';
import { ConnectionPool } from './connection-pool.js';
import { DATABASE } from './database.js';
import { DedicatedConnection } from './dedicated-connection.js';

@Global()
@Module({
  providers: [
    ConnectionPool,
    {
      provide: DATABASE,
      inject: [ConnectionPool],
      useFactory: (pool: ConnectionPool) => drizzle({ client: pool, casing: 'snake_case' }),
    },
    DedicatedConnection,
    AdvisoryLockService,
    BroadcastService,
  ],
  exports: [DATABASE, ConnectionPool, AdvisoryLockService, BroadcastService],
})
export class DatabaseModule {}
