import { Module } from '@nestjs/common';
import { MetricsServer } from './metrics-server.js';
import { MetricsRepository } from './metrics.repository.js';
import { MetricsService } from './metrics.service.js';

@Module({
  providers: [MetricsService, MetricsRepository, MetricsServer],
  exports: [MetricsService],
})
export class MetricsModule {}
