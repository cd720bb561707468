import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { UserPush } from '../../notifications/push-outbox.repository.js';
import type { AlertEventRow } from '../alerts.tables.js';
import { describeReading, describeTransfer, getPushTitle } from '../messages/alert-messages.js';
import type { DueAlert } from './armed-alerts.query.js';
import type { DueNewsAlert, DueWhaleAlert } from './occurrence-alerts.repository.js';
import type { DueReadingAlert } from './reading-alerts.repository.js';

export function buildReadingEvent(dueAlert: DueReadingAlert, firedAt: Date): AlertEventRow {
  const { value, ...alert } = dueAlert;
  const baseline = alert.type === 'pct_move' ? 0 : alert.threshold;
  const direction = new Big(value).gt(baseline) ? 'up' : 'down';
  const message = describeReading({ ...dueAlert, direction });
  return { ...buildEvent(alert, message, firedAt), direction, valueAtFire: value };
}

export function buildWhaleEvent(
  { transfer, ...alert }: DueWhaleAlert,
  firedAt: Date,
): AlertEventRow {
  const event = buildEvent(alert, describeTransfer(transfer), firedAt);
  return { ...event, valueAtFire: transfer.usdValue, whaleTransferId: transfer.id };
}

export function buildNewsEvent({ story, ...alert }: DueNewsAlert, firedAt: Date): AlertEventRow {
  return { ...buildEvent(alert, story.title, firedAt), storyId: story.id };
}

export function buildEventPush(event: AlertEventRow): UserPush {
  const { id, userId, message, whaleTransferId } = event;
  const path = whaleTransferId === null ? `alert-events/${id}` : `whales/${whaleTransferId}`;
  return { userId, title: getPushTitle(event), message, path };
}

function buildEvent(alert: DueAlert, message: string, firedAt: Date): AlertEventRow {
  return {
    ...alert,
    id: randomUUID(),
    direction: null,
    valueAtFire: null,
    storyId: null,
    whaleTransferId: null,
    message,
    firedAt,
  };
}
