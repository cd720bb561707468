import { buildAlert, buildAlertEvent } from '../../dev/fake-api/fixtures/alerts';
import { describeCondition, describeEvent, describeTimeOffset, explainAlert } from './alert-text';

describe('describeCondition', () => {
  it.each([
    ['price_level', 'BTC', 'above', '100000', null, 'BTC above $100,000'],
    ['price_level', 'SHIB', 'crosses', '0.00000001', null, 'SHIB crosses $0.00000001'],
    ['pct_move', 'SOL', 'below', '5', 4, 'SOL falls 5% in 4h'],
    ['pct_move', 'SOL', 'crosses', '12.5', 168, 'SOL moves 12.5% in 7d'],
    ['coin_sentiment', 'ETH', 'below', '-0.15', null, 'ETH sentiment below −0.15'],
    ['fear_greed', null, 'below', '25', null, 'Fear & Greed below 25'],
    ['whale', null, null, '50000000', null, 'Any transfer of $50M or more'],
    ['whale', 'BTC', null, '1250000', null, 'BTC transfer of $1,250,000 or more'],
    ['breaking_news', 'ETH', null, null, null, 'Breaking news about ETH'],
  ] as const)(
    'describes %s %s %s %s',
    (type, symbol, operator, threshold, windowHours, expected) => {
      expect(describeCondition({ type, operator, threshold, windowHours }, symbol)).toBe(expected);
    },
  );
});

describe('describeEvent', () => {
  it('names the direction in which a price crossed', () => {
    const event = buildAlertEvent({ operator: 'crosses', direction: 'down', valueAtFire: '2990' });

    expect(describeEvent(event)).toEqual({
      title: 'ETH fell below $3,000',
      detail: 'at $2,990.00',
    });
  });

  it('titles a breaking news event with its headline', () => {
    const event = buildAlertEvent({ type: 'breaking_news', message: 'Bridge exploited' });

    expect(describeEvent(event).title).toBe('Bridge exploited');
  });
});

describe('describeTimeOffset', () => {
  it.each([
    ['2026-01-15T09:50:00Z', '2h before'],
    ['2026-01-15T12:12:00Z', '12m after'],
  ])('describes %s as %s noon', (timestamp, expected) => {
    expect(describeTimeOffset(timestamp, '2026-01-15T12:00:00Z')).toBe(expected);
  });
});

describe('explainAlert', () => {
  it('states the threshold as it was read', () => {
    expect(explainAlert(buildAlert({ operator: 'crosses', threshold: '1234' }), 'once')).toBe(
      'Fires when the price passes $1,234, up or down.\nThen it turns off.',
    );
  });

  it.each([
    ['price_level', 'crosses', 'It can fire again an hour later.'],
    ['price_level', 'above', 'It repeats every hour while that stays true.'],
    ['pct_move', 'crosses', 'It repeats every hour while that stays true.'],
    ['fear_greed', 'below', 'It repeats every day while that stays true.'],
    ['whale', null, 'It can fire again an hour later.'],
  ] as const)('says how a recurring %s %s alert repeats', (type, operator, expected) => {
    expect(explainAlert(buildAlert({ type, operator }), 'recurring')).toContain(expected);
  });
});
