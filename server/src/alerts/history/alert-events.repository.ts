import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';
import { matchAfterCursor, type PageQuery } from '../../api/pagination.js';
import { type Database, InjectDatabase } from '../../database/database.js';
import { type AlertEventRow, alertEvents } from '../alerts.tables.js';

@Injectable()
export class AlertEventsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listEvents(userId: string, { cursor, limit }: PageQuery): Promise<AlertEventRow[]> {
    const isAfterCursor = matchAfterCursor(alertEvents.firedAt, alertEvents.id, cursor);
    return this.database
      .select()
      .from(alertEvents)
      .where(and(eq(alertEvents.userId, userId), isAfterCursor))
      .orderBy(desc(alertEvents.firedAt), desc(alertEvents.id))
      .limit(limit);
  }

  async findEvent(userId: string, id: string): Promise<AlertEventRow | undefined> {
    const [row] = await this.database
      .select()
      .from(alertEvents)
      .where(and(eq(alertEvents.userId, userId), eq(alertEvents.id, id)));
    return row;
  }

  /** Sends `events` as one JSON parameter: a statement takes at most 65,535 parameters. */
  async insertEvents(events: AlertEventRow[], transaction: Database): Promise<void> {
    await transaction.execute(sql`
      INSERT INTO alert_events (
        id, user_id, alert_id, type, coin_id, coin_symbol, operator, threshold, window_hours,
        direction, value_at_fire, story_id, whale_transfer_id, message, fired_at
      )
      SELECT * FROM json_to_recordset(${JSON.stringify(events)}) AS event(
        id uuid, "userId" uuid, "alertId" uuid, type alert_type, "coinId" text, "coinSymbol" text,
        operator alert_operator, threshold numeric, "windowHours" integer,
        direction alert_direction, "valueAtFire" numeric, "storyId" uuid, "whaleTransferId" uuid,
        message text, "firedAt" timestamptz
      )
    `);
  }
}
