import { Injectable } from '@nestjs/common';
import { type Database, InjectDatabase } from '../../database/database.js';
import { acquireTransactionLock } from '../../database/transaction-lock.js';
import { PushOutboxService } from '../../notifications/push-outbox.service.js';
import { StoryPushesService } from '../../notifications/story-pushes.service.js';
import type { AlertEventRow, AlertType } from '../alerts.tables.js';
import { AlertEventsRepository } from '../history/alert-events.repository.js';
import type { ReadingType, Series } from '../readings/reading.js';
import { ReadingsService } from '../readings/readings.service.js';
import { AlertStatesRepository } from './alert-states.repository.js';
import { FIRING_BATCH_SIZE } from './armed-alerts.query.js';
import {
  buildEventPush,
  buildNewsEvent,
  buildReadingEvent,
  buildWhaleEvent,
} from './build-events.js';
import { OccurrenceAlertsRepository } from './occurrence-alerts.repository.js';
import { ReadingAlertsRepository } from './reading-alerts.repository.js';

interface Batch {
  now: Date;
  transaction: Database;
}

interface BatchResult {
  mayHaveMore: boolean;
}

/**
 * Fires due alerts in batches. One transaction changes a batch's alerts and writes their events
 * and pushes, so a firing happens exactly once, whichever process is killed.
 */
@Injectable()
export class AlertEvaluatorService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly readings: ReadingsService,
    private readonly readingAlerts: ReadingAlertsRepository,
    private readonly occurrenceAlerts: OccurrenceAlertsRepository,
    private readonly states: AlertStatesRepository,
    private readonly events: AlertEventsRepository,
    private readonly outbox: PushOutboxService,
    private readonly storyPushes: StoryPushesService,
  ) {}

  /** `coinIds` limits the readings to those coins; without it, every coin is read. */
  async evaluateAlerts(type: AlertType, coinIds?: string[]): Promise<void> {
    let result: BatchResult;
    do {
      result = await this.database.transaction((transaction) =>
        this.fireBatch(type, coinIds, transaction),
      );
    } while (result.mayHaveMore);
  }

  private async fireBatch(
    type: AlertType,
    coinIds: string[] | undefined,
    transaction: Database,
  ): Promise<BatchResult> {
    // `crosses` needs readings in order, so only one process evaluates a type at a time. A percent
    // move has no side to keep, so its row locks are enough.
    if (type !== 'pct_move') {
      await acquireTransactionLock(transaction, `alerts:${type}`);
    }
    await this.states.preferIndexScans(transaction);
    const batch = { now: new Date(), transaction };
    await this.states.endCooldowns(type, batch.now, transaction);
    switch (type) {
      case 'whale':
        return this.fireWhaleAlerts(batch);
      case 'breaking_news':
        return this.fireNewsAlerts(batch);
      default:
        return this.fireReadingAlerts(type, await this.listSeries(type, coinIds, batch), batch);
    }
  }

  private async listSeries(
    type: ReadingType,
    coinIds: string[] | undefined,
    { now, transaction }: Batch,
  ): Promise<Series[]> {
    const ids = coinIds ?? (await this.readingAlerts.listCoinIds(transaction));
    if (type === 'pct_move') {
      return this.readingAlerts.listDueWindows(ids, now, transaction);
    }
    return ids.map((coinId) => ({ coinId, windowHours: null }));
  }

  private async fireReadingAlerts(
    type: ReadingType,
    series: Series[],
    batch: Batch,
  ): Promise<BatchResult> {
    const { now, transaction } = batch;
    const readings = await this.readings.listReadings(type, series, now, transaction);
    if (type !== 'pct_move') {
      await this.readingAlerts.initializeSides(type, readings, now, transaction);
      await this.readingAlerts.saveEvaluatedReadings(type, readings, now, transaction);
    }
    const dueAlerts = await this.readingAlerts.lockDueAlerts(type, readings, now, transaction);
    await this.recordAndPushEvents(
      dueAlerts.map((alert) => buildReadingEvent(alert, now)),
      batch,
    );
    return { mayHaveMore: dueAlerts.length === FIRING_BATCH_SIZE };
  }

  private async fireWhaleAlerts(batch: Batch): Promise<BatchResult> {
    const dueAlerts = await this.occurrenceAlerts.lockDueWhaleAlerts(batch.now, batch.transaction);
    await this.recordAndPushEvents(
      dueAlerts.map((alert) => buildWhaleEvent(alert, batch.now)),
      batch,
    );
    return { mayHaveMore: dueAlerts.length > 0 };
  }

  private async fireNewsAlerts(batch: Batch): Promise<BatchResult> {
    const dueAlerts = await this.occurrenceAlerts.lockDueNewsAlerts(batch.now, batch.transaction);
    if (dueAlerts.length === 0) {
      return { mayHaveMore: false };
    }
    await this.recordEvents(
      dueAlerts.map((alert) => buildNewsEvent(alert, batch.now)),
      batch,
    );
    await this.storyPushes.enqueueAlertPushes(dueAlerts, batch.transaction);
    return { mayHaveMore: true };
  }

  private async recordAndPushEvents(events: AlertEventRow[], batch: Batch): Promise<void> {
    if (events.length > 0) {
      await this.recordEvents(events, batch);
      await this.outbox.enqueuePushes('alerts', events.map(buildEventPush), batch.transaction);
    }
  }

  private async recordEvents(events: AlertEventRow[], { now, transaction }: Batch): Promise<void> {
    await this.states.markFired(events, now, transaction);
    await this.events.insertEvents(events, transaction);
  }
}
