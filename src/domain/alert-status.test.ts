import type { Alert } from '@/services/api/schema';
import { buildAlert } from '../../dev/fake-api/fixtures/alerts';
import { describeAlertStatus } from './alert-status';

const lastFiredAt = new Date('2026-01-15T09:39').toISOString();
const context = { now: Date.parse('2026-01-15T09:41'), livePriceUsd: null, isPriceDelayed: false };

describe('describeAlertStatus', () => {
  it.each<[string, Partial<Alert>]>([
    ['10.00% away · Never fired', { threshold: '66000', currentValue: '60000' }],
    ['Condition met · Never fired', { threshold: '66000', currentValue: '67000' }],
    ['Price delayed · Never fired', { currentValue: null }],
    ['Now −1.20% · Never fired', { type: 'pct_move', currentValue: '-1.2' }],
    ['Waiting for price history · Never fired', { type: 'pct_move', currentValue: null }],
    [
      '1 of 3 stories needed · Never fired',
      { type: 'coin_sentiment', currentValue: null, storyCount: 1 },
    ],
    ['Watching transfers · Never fired', { type: 'whale', currentValue: null }],
    ['Fired 09:39 at $3,010.00', { state: 'triggered', lastFiredAt, lastFiredValue: '3010' }],
    ['Never fired', { state: 'paused' }],
    ['Premium ended · Never fired', { state: 'disabled_downgrade' }],
  ])('reports "%s"', (expected, overrides) => {
    expect(describeAlertStatus(buildAlert(overrides), context)).toBe(expected);
  });

  it('reports the remaining cooldown', () => {
    const cooldownEndsAt = new Date('2026-01-15T10:39').toISOString();

    const status = describeAlertStatus(buildAlert({ lastFiredAt, cooldownEndsAt }), context);

    expect(status).toBe('Fired 09:39 · Ready again in 58m');
  });

  it('reports the index instead of the cooldown of a Fear & Greed alert', () => {
    const cooldownEndsAt = new Date('2026-01-15T10:39').toISOString();
    const alert = buildAlert({
      type: 'fear_greed',
      currentValue: '68',
      lastFiredAt,
      cooldownEndsAt,
    });

    expect(describeAlertStatus(alert, context)).toBe('Now 68 · Fired 09:39');
  });

  it('ignores a cooldown that has ended', () => {
    const cooldownEndsAt = new Date('2026-01-15T09:41').toISOString();

    const status = describeAlertStatus(buildAlert({ lastFiredAt, cooldownEndsAt }), context);

    expect(status).toBe('10.00% away · Fired 09:39');
  });

  it('reports a delayed price instead of a distance', () => {
    const status = describeAlertStatus(buildAlert(), { ...context, isPriceDelayed: true });

    expect(status).toBe('Price delayed · Never fired');
  });
});
