import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../../api/api-error.js';
import { type Page, type PageQuery, toPage } from '../../api/pagination.js';
import type { AlertEvent } from '../alerts.schemas.js';
import type { AlertEventRow } from '../alerts.tables.js';
import { AlertEventsRepository } from './alert-events.repository.js';

@Injectable()
export class AlertEventsService {
  constructor(private readonly repository: AlertEventsRepository) {}

  /** Returns all of the user's events, newest first. */
  async listEvents(userId: string): Promise<AlertEvent[]> {
    const rows = await this.repository.listEvents(userId);
    return rows.map(toAlertEvent);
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
