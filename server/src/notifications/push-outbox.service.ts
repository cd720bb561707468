import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns';
import { millisecondsInHour } from 'date-fns/constants';
import { BroadcastService } from '../database/broadcast.service.js';
import type { Database } from '../database/database.js';
import { JobRegistry } from '../jobs/job-registry.js';
import type { PushChannel } from './notifications.tables.js';
import { PushOutboxRepository, type UserPush } from './push-outbox.repository.js';

const PUSH_EXPIRY_HOURS = 24;

@Injectable()
export class PushOutboxService implements OnModuleInit {
  constructor(
    private readonly repository: PushOutboxRepository,
    private readonly broadcast: BroadcastService,
    private readonly jobs: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: 'prune-push-outbox',
      intervalMs: millisecondsInHour,
      run: () => this.repository.deletePushesBefore(subHours(new Date(), PUSH_EXPIRY_HOURS)),
    });
  }

  /** Delivery starts when `transaction` commits. A user who has `channel` off gets nothing. */
  async enqueuePushes(
    channel: PushChannel,
    pushes: UserPush[],
    transaction: Database,
  ): Promise<void> {
    const rowCount = await this.repository.insertPushes(channel, pushes, transaction);
    if (rowCount > 0) {
      await this.broadcast.publish('push-outbox', transaction);
    }
  }
}
