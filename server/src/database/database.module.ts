import { Global, Module } from '@nestjs/common';
import { AdvisoryLockService } from './advisory-lock.service.js';
import { BroadcastService } from './broadcast.service.js';
import { ConnectionPool, JobConnectionPool } from './connection-pool.js';
import { createDatabase } from './create-database.js';
import { DATABASE } from './database.js';
import { DedicatedConnection } from './dedicated-connection.js';

@Global()
@Module({
  providers: [
    ConnectionPool,
    JobConnectionPool,
    { provide: DATABASE, inject: [ConnectionPool, JobConnectionPool], useFactory: createDatabase },
    DedicatedConnection,
    AdvisoryLockService,
    BroadcastService,
  ],
  exports: [DATABASE, ConnectionPool, JobConnectionPool, AdvisoryLockService, BroadcastService],
})
export class DatabaseModule {}
