import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { fastify } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { MetricsService } from './metrics.service.js';

/** Serves `/metrics` on its own port, so that publishing the API does not publish the metrics. */
@Injectable()
export class MetricsServer implements OnApplicationBootstrap, OnModuleDestroy {
  /** Null unless `METRICS_PORT` is set. */
  url: string | null = null;
  private readonly logger = new Logger(MetricsServer.name);
  private readonly server = fastify({ forceCloseConnections: true });

  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly metrics: MetricsService,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const { METRICS_HOST, METRICS_PORT } = this.config;
    if (METRICS_PORT === undefined) {
      return;
    }
    const { registry } = this.metrics;
    collectDefaultMetrics({ register: registry });
    this.server.get('/metrics', (_request, reply) => {
      reply.type(registry.contentType);
      return this.metrics.renderMetrics();
    });
    this.url = await this.server.listen({ host: METRICS_HOST, port: METRICS_PORT });
    this.logger.log({ message: 'Serving metrics', url: this.url });
  }

  async onModuleDestroy(): Promise<void> {
    await this.server.close();
  }
}
