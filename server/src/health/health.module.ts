import { Global, Module } from '@nestjs/common';
import { HealthController } from './health.controller.js';
import { SourceHealthService } from './source-health.service.js';
import { SourceStatusRepository } from './source-status.repository.js';

@Global()
@Module({
  controllers: [HealthController],
  providers: [SourceHealthService, SourceStatusRepository],
  exports: [SourceHealthService],
})
export class HealthModule {}
