import { Injectable } from '@nestjs/common';
import { isFuture } from 'date-fns';
import { createNotFoundError } from '../api/api-error.js';
import { lockUser } from '../auth/lock-user.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { buildActivation } from './alert-activation.js';
import { assertCanActivate, assertCanStoreAnother, assertTypeAllowed } from './alert-limits.js';
import { AlertsRepository } from './alerts.repository.js';
import type { Alert, AlertCondition, AlertInput, AlertStateInput } from './alerts.schemas.js';
import type { AlertRow } from './alerts.tables.js';
import { type CurrentInput, ReadingsService } from './readings/readings.service.js';

interface LockedAlert {
  row: AlertRow;
  otherRows: AlertRow[];
  isPremium: boolean;
  transaction: Database;
}

@Injectable()
export class AlertsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: AlertsRepository,
    private readonly readings: ReadingsService,
  ) {}

  /** Returns all of the user's alerts, newest first. */
  async listAlerts(userId: string): Promise<Alert[]> {
    const rows = await this.repository.listAlerts(userId);
    const getInput = await this.readings.loadCurrentInputs(rows, this.database);
    return rows.map((row) => toAlert(row, getInput(row))).toReversed();
  }

  createAlert(userId: string, input: AlertInput): Promise<Alert> {
    return this.database.transaction(async (transaction) => {
      const { isPremium } = await lockUser(transaction, userId);
      const rows = await this.repository.listAlerts(userId, transaction);
      assertCanActivate(input.type, rows, isPremium);
      assertCanStoreAnother(rows);

      const settings = toSettings(input);
      const current = await this.readings.getCurrentInput(settings, transaction);
      const activation = buildActivation(settings, current.currentValue);
      const alert = { ...settings, ...activation, userId, createdAt: activation.armedAt };
      return toAlert(await this.repository.insertAlert(alert, transaction), current);
    });
  }

  /** Ends any cooldown. A paused alert stays paused; any other becomes active. */
  updateAlert(userId: string, id: string, input: AlertInput): Promise<Alert> {
    return this.runWithAlert(userId, id, async ({ row, otherRows, isPremium, transaction }) => {
      const state = row.state === 'paused' ? 'paused' : 'active';
      if (state === 'active') {
        assertCanActivate(input.type, otherRows, isPremium);
      } else {
        assertTypeAllowed(input.type, isPremium);
      }

      const settings = toSettings(input);
      const current = await this.readings.getCurrentInput(settings, transaction);
      const changes: Partial<AlertRow> = {
        ...settings,
        ...buildActivation(settings, current.currentValue),
        state,
        cooldownEndsAt: null,
      };
      // A firing on another input must not make this input's current reading count as used.
      if (row.type !== settings.type || row.coinId !== settings.coinId) {
        changes.lastFiredAt = null;
        changes.lastFiredValue = null;
      }
      return toAlert(await this.repository.updateAlert(id, changes, transaction), current);
    });
  }

  setAlertState(userId: string, id: string, state: AlertStateInput['state']): Promise<Alert> {
    return this.runWithAlert(userId, id, async ({ row, otherRows, isPremium, transaction }) => {
      const current = await this.readings.getCurrentInput(row, transaction);
      if (row.state === state) {
        return toAlert(row, current);
      }
      if (state === 'paused') {
        return toAlert(await this.repository.updateAlert(id, { state }, transaction), current);
      }
      assertCanActivate(row.type, otherRows, isPremium);
      const activation = buildActivation(row, current.currentValue);
      return toAlert(await this.repository.updateAlert(id, activation, transaction), current);
    });
  }

  deleteAlert(userId: string, id: string): Promise<void> {
    return this.runWithAlert(userId, id, ({ transaction }) =>
      this.repository.deleteAlert(id, transaction),
    );
  }

  /** Runs `operation` in a transaction that holds the user's lock. */
  private runWithAlert<Result>(
    userId: string,
    id: string,
    operation: (alert: LockedAlert) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      const { isPremium } = await lockUser(transaction, userId);
      const rows = await this.repository.listAlerts(userId, transaction);
      const row = rows.find((candidate) => candidate.id === id.toLowerCase());
      if (row === undefined) {
        throw createNotFoundError('alert', id);
      }
      const otherRows = rows.filter((candidate) => candidate !== row);
      return operation({ row, otherRows, isPremium, transaction });
    });
  }
}

/** Fills the columns that the type of `input` does not use with null. */
function toSettings(input: AlertInput): AlertCondition & Pick<AlertRow, 'repeat'> {
  return { coinId: null, operator: null, threshold: null, windowHours: null, ...input };
}

function toAlert(row: AlertRow, current: CurrentInput): Alert {
  const { cooldownEndsAt } = row;
  return {
    id: row.id,
    type: row.type,
    coinId: row.coinId,
    operator: row.operator,
    threshold: row.threshold,
    windowHours: row.windowHours,
    repeat: row.repeat,
    state: row.state,
    ...current,
    lastFiredAt: row.lastFiredAt?.toISOString() ?? null,
    lastFiredValue: row.lastFiredValue,
    cooldownEndsAt:
      cooldownEndsAt && isFuture(cooldownEndsAt) ? cooldownEndsAt.toISOString() : null,
    createdAt: row.createdAt.toISOString(),
  };
}
