import { Injectable, Logger } from '@nestjs/common';
import { Gauge, Histogram, Registry } from 'prom-client';
import { SourceHealthService } from '../health/source-health.service.js';
import { pushChannelEnum } from '../notifications/notifications.tables.js';
import { MetricsRepository } from './metrics.repository.js';

@Injectable()
export class MetricsService {
  readonly registry = new Registry();
  private readonly logger = new Logger(MetricsService.name);

  private readonly alertLatency = new Histogram({
    name: 'candlewire_alert_latency_seconds',
    help: "Time from an alert's firing until the gateway accepted its push.",
    buckets: [0.05, 0.1, 0.25, 0.5, 1, 2, 5, 15, 60, 300],
    registers: [this.registry],
  });
  private readonly sourceAge = new Gauge({
    name: 'candlewire_source_age_seconds',
    help: 'Time since the last successful read of a source.',
    labelNames: ['source'],
    registers: [this.registry],
  });
  private readonly sourceFailing = new Gauge({
    name: 'candlewire_source_failing',
    help: '1 if the latest read of a source failed, otherwise 0.',
    labelNames: ['source'],
    registers: [this.registry],
  });
  private readonly outboxDepth = new Gauge({
    name: 'candlewire_push_outbox_depth',
    help: 'Number of pushes that the gateway has not accepted yet.',
    labelNames: ['channel'],
    registers: [this.registry],
  });

  constructor(
    private readonly sourceHealth: SourceHealthService,
    private readonly repository: MetricsRepository,
  ) {}

  recordAlertDelivery(firedAtMs: number): void {
    this.alertLatency.observe(getSecondsSince(firedAtMs));
  }

  /** During a database outage, the result omits the gauges that are read from the database. */
  async renderMetrics(): Promise<string> {
    try {
      await this.updateSourceGauges();
      await this.updateOutboxDepth();
    } catch (error) {
      this.logger.warn({ message: 'Reading the gauges failed', error });
      [this.sourceAge, this.sourceFailing, this.outboxDepth].forEach((gauge) => gauge.reset());
    }
    return this.registry.metrics();
  }

  private async updateSourceGauges(): Promise<void> {
    for (const { name, status, lastSuccessAt } of await this.sourceHealth.listSources()) {
      this.sourceFailing.set({ source: name }, Number(status === 'failing'));
      if (lastSuccessAt !== null) {
        this.sourceAge.set({ source: name }, getSecondsSince(Date.parse(lastSuccessAt)));
      }
    }
  }

  private async updateOutboxDepth(): Promise<void> {
    for (const channel of pushChannelEnum.enumValues) {
      this.outboxDepth.set({ channel }, await this.repository.countUndeliveredPushes(channel));
    }
  }
}

function getSecondsSince(timeMs: number): number {
  return (Date.now() - timeMs) / 1000;
}
