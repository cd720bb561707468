import { Injectable } from '@nestjs/common';
import { eq, inArray, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { getOnlyRow } from '../database/rows.js';
import type { Activation } from './alert-activation.js';
import { type AlertRow, alerts } from './alerts.tables.js';

@Injectable()
export class AlertsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the user's alerts, oldest first. */
  listAlerts(userId: string, database: Database = this.database): Promise<AlertRow[]> {
    return database
      .select()
      .from(alerts)
      .where(eq(alerts.userId, userId))
      .orderBy(alerts.createdAt, alerts.id);
  }

  /** Like `listAlerts`, but no evaluation changes the alerts until `transaction` ends. */
  async lockAlerts(userId: string, transaction: Database): Promise<AlertRow[]> {
    await transaction
      .select({ id: alerts.id })
      .from(alerts)
      .where(eq(alerts.userId, userId))
      .for('no key update');
    return this.listAlerts(userId, transaction);
  }

  async insertAlert(alert: typeof alerts.$inferInsert, transaction: Database): Promise<AlertRow> {
    return getOnlyRow(await transaction.insert(alerts).values(alert).returning());
  }

  async updateAlert(
    id: string,
    changes: Partial<AlertRow>,
    transaction: Database,
  ): Promise<AlertRow> {
    return getOnlyRow(
      await transaction.update(alerts).set(changes).where(eq(alerts.id, id)).returning(),
    );
  }

  async disableAlerts(ids: string[], transaction: Database): Promise<void> {
    await transaction
      .update(alerts)
      .set({ state: 'disabled_downgrade' })
      .where(inArray(alerts.id, ids));
  }

  async activateAlerts(
    activations: (Activation & { id: string })[],
    transaction: Database,
  ): Promise<void> {
    await transaction.execute(sql`
      UPDATE alerts
      SET state = activation.state, was_above = "wasAbove", armed_at = "armedAt"
      FROM json_to_recordset(${JSON.stringify(activations)})
        AS activation(id uuid, state alert_state, "wasAbove" boolean, "armedAt" timestamptz)
      WHERE alerts.id = activation.id
    `);
  }

  async deleteAlert(id: string, transaction: Database): Promise<void> {
    await transaction.delete(alerts).where(eq(alerts.id, id));
  }
}
