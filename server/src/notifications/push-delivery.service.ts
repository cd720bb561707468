import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { addMilliseconds } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import PQueue from 'p-queue';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { BroadcastService } from '../database/broadcast.service.js';
import { SourceHealthService } from '../health/source-health.service.js';
import { getRetryAfterMs } from '../http-client/backoff.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { MetricsService } from '../metrics/metrics.service.js';
import { type PushChannel, pushChannelEnum } from './notifications.tables.js';
import {
  GATEWAY_BATCH_SIZE,
  GATEWAY_TIMEOUT_MS,
  type GatewayPush,
  type PushFailure,
  PushGatewayClient,
} from './push-gateway.client.js';
import { PushOutboxRepository } from './push-outbox.repository.js';
import { PushTokensRepository } from './push-tokens.repository.js';

const SOURCE_NAME = 'push-gateway';
const POLL_INTERVAL_MS = 1000;
const MAX_RETRY_AFTER_MS = 5 * millisecondsInMinute;

/** The pushes that a killed worker had claimed become due again after this long. */
const LEASE_MS = GATEWAY_TIMEOUT_MS + 2000;

/** Sends each outbox row at least once: a row is deleted only after the gateway has accepted it. */
@Injectable()
export class PushDeliveryService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(PushDeliveryService.name);
  /** Separate queues keep a story fan-out from delaying alert pushes. */
  private readonly queues: Record<PushChannel, PQueue> = {
    alerts: new PQueue({ concurrency: 8 }),
    stories: new PQueue({ concurrency: 2 }),
  };
  private isStopped = false;

  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly outbox: PushOutboxRepository,
    private readonly tokens: PushTokensRepository,
    private readonly gateway: PushGatewayClient,
    private readonly broadcast: BroadcastService,
    private readonly jobs: JobRegistry,
    private readonly sourceHealth: SourceHealthService,
    private readonly metrics: MetricsService,
  ) {}

  onModuleInit(): void {
    const isConfigured = this.config.PUSH_GATEWAY_URL !== undefined;
    this.sourceHealth.registerSource(SOURCE_NAME, isConfigured);
    if (!isConfigured) {
      return;
    }
    for (const channel of pushChannelEnum.enumValues) {
      this.jobs.registerRecurringJob({
        name: `deliver-pushes-${channel}`,
        intervalMs: POLL_INTERVAL_MS,
        run: () => this.deliverDuePushes(channel),
      });
      if (this.config.PROCESS_ROLE !== 'api') {
        this.broadcast.subscribe('push-outbox', () => this.scheduleBatch(channel));
      }
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopped = true;
    await Promise.all(Object.values(this.queues).map((queue) => queue.onIdle()));
  }

  private deliverDuePushes(channel: PushChannel): Promise<void> {
    this.scheduleBatch(channel);
    return this.queues[channel].onIdle();
  }

  /** One waiting batch is enough, because a full batch schedules the next. */
  private scheduleBatch(channel: PushChannel): void {
    const queue = this.queues[channel];
    if (this.isStopped || queue.size > 0) {
      return;
    }
    queue
      .add(() => this.deliverBatch(channel))
      .catch((error: unknown) => this.logger.error({ message: 'Delivery failed', channel, error }));
  }

  private async deliverBatch(channel: PushChannel): Promise<void> {
    const leaseEndsAt = addMilliseconds(new Date(), LEASE_MS);
    const claimedPushes = await this.outbox.claimPushes(channel, GATEWAY_BATCH_SIZE, leaseEndsAt);
    if (claimedPushes.length === GATEWAY_BATCH_SIZE) {
      this.scheduleBatch(channel);
    }

    const pushes = claimedPushes.flatMap(({ device, ...push }) =>
      device ? { ...push, ...device } : [],
    );
    if (pushes.length > 0) {
      await this.gateway.sendPushes(pushes).then(
        (failures) => this.handleResponse(pushes, failures),
        (error: unknown) => this.handleRequestError(pushes, error),
      );
    }
    const pushesWithoutDevice = claimedPushes.filter(({ device }) => device === null);
    if (pushesWithoutDevice.length > 0) {
      await this.outbox.deletePushes(getIds(pushesWithoutDevice));
    }
  }

  private async handleResponse(pushes: GatewayPush[], failures: PushFailure[]): Promise<void> {
    const invalidTokens = failures
      .filter(({ isTokenInvalid }) => isTokenInvalid)
      .map(({ push }) => push.token);
    const retryablePushes = failures
      .filter(({ isTokenInvalid }) => !isTokenInvalid)
      .map(({ push }) => push);
    pushes
      .filter((push) => push.channel === 'alerts')
      .filter((push) => !failures.some((failure) => failure.push === push))
      .forEach((push) => this.metrics.recordAlertDelivery(push.createdAtMs));

    await this.outbox.deletePushes(
      getIds(pushes.filter((push) => !retryablePushes.includes(push))),
    );
    if (failures.length > 0) {
      this.logger.warn({
        message: 'The gateway reported failed pushes',
        invalidTokenCount: invalidTokens.length,
        retryCount: retryablePushes.length,
      });
      await this.tokens.deleteTokens(invalidTokens);
      await this.outbox.scheduleRetry(getIds(retryablePushes), 0);
    }
    await this.sourceHealth.recordSuccess(SOURCE_NAME);
  }

  private async handleRequestError(pushes: GatewayPush[], error: unknown): Promise<void> {
    const retryAfterMs = getRetryAfterMs(error, MAX_RETRY_AFTER_MS);
    await this.outbox.scheduleRetry(getIds(pushes), retryAfterMs);
    await this.sourceHealth.recordFailure(SOURCE_NAME, error);
  }
}

function getIds(pushes: { id: string }[]): string[] {
  return pushes.map(({ id }) => id);
}
