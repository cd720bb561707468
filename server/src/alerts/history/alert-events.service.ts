import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../../api/api-error.js';
import { type Page, type PageQuery, toPage } from '../../api/pagination.js';
import type { AlertEvent } from '../alerts.schemas.js';
import type { AlertEventRow } from '../alerts.tables.js';
import { AlertEventsRepository } from './alert-events.repository.js';

const EXPORT_BATCH_SIZE = 1000;

@Injectable()
export class AlertEventsService {
  constructor(private readonly repository: AlertEventsRepository) {}

  /** Yields all of the user's events, newest first, in batches that are never empty. */
  async *readEventBatches(userId: string): AsyncGenerator<AlertEvent[]> {
    let cursor: PageQuery['cursor'];
    while (true) {
      const rows = await this.repository.listEvents(userId, { cursor, limit: EXPORT_BATCH_SIZE });
      const lastRow = rows.at(-1);
      if (lastRow === undefined) {
        return;
      }
      yield rows.map(toAlertEvent);
      cursor = { time: lastRow.firedAt, id: lastRow.id };
    }
  }

  async getEventPage(userId: string, { cursor, limit }: PageQuery): Promise<Page<AlertEvent>> {
    const rows = await this.repository.listEvents(userId, { cursor, limit: limit + 1 });
    const page = toPage(rows, limit, ({ firedAt, id }) => ({ time: firedAt, id }));
    return { ...page, items: page.items.map(toAlertEvent) };
  }

  async getEvent(userId: string, id: string): Promise<AlertEvent> {
    const row = await this.repository.findEvent(userId, id);
    if (row === undefined) {
      throw createNotFoundError('alert event', id);
    }
    return toAlertEvent(row);
  }
}

function toAlertEvent({ userId: _userId, firedAt, ...event }: AlertEventRow): AlertEvent {
  return { ...event, firedAt: firedAt.toISOString() };
}
