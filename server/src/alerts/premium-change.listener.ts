import { Injectable } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import type { Database } from '../database/database.js';
import { PREMIUM_CHANGED, type PremiumChangedEvent } from '../entitlements/entitlements.events.js';
import { PushOutboxService } from '../notifications/push-outbox.service.js';
import { buildActivation } from './alert-activation.js';
import { selectAlertsToDisable, selectAlertsToReactivate } from './alert-limits.js';
import { AlertsRepository } from './alerts.repository.js';
import { buildLapsePush } from './messages/alert-messages.js';
import { ReadingsService } from './readings/readings.service.js';

@Injectable()
export class PremiumChangeListener {
  constructor(
    private readonly repository: AlertsRepository,
    private readonly readings: ReadingsService,
    private readonly outbox: PushOutboxService,
  ) {}

  @OnEvent(PREMIUM_CHANGED, { suppressErrors: false })
  handlePremiumChanged({ userId, isPremium, transaction }: PremiumChangedEvent): Promise<void> {
    return isPremium
      ? this.applyRenewal(userId, transaction)
      : this.applyLapse(userId, transaction);
  }

  private async applyLapse(userId: string, transaction: Database): Promise<void> {
    const rows = selectAlertsToDisable(await this.repository.lockAlerts(userId, transaction));
    if (rows.length === 0) {
      return;
    }
    await this.repository.disableAlerts(
      rows.map(({ id }) => id),
      transaction,
    );
    await this.outbox.enqueuePushes(
      'alerts',
      [{ userId, ...buildLapsePush(rows.length) }],
      transaction,
    );
  }

  private async applyRenewal(userId: string, transaction: Database): Promise<void> {
    const rows = selectAlertsToReactivate(await this.repository.lockAlerts(userId, transaction));
    const getInput = await this.readings.loadCurrentInputs(rows, transaction);
    const activations = rows.map((row) => ({
      id: row.id,
      ...buildActivation(row, getInput(row).currentValue),
    }));
    await this.repository.activateAlerts(activations, transaction);
  }
}
