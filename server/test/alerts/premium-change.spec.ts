import { describe, expect, it } from 'vitest';
import { PREMIUM_CHANGED } from '../../src/entitlements/entitlements.events.js';
import { setUpAlerts } from '../support/alerts.js';

const fixture = setUpAlerts();

function emitPremiumChange(isPremium: boolean) {
  return fixture.app.database.transaction((transaction) =>
    fixture.emitEvent(PREMIUM_CHANGED, { userId: fixture.user.id, isPremium, transaction }),
  );
}

/** Oldest alert first. */
async function listStates() {
  const alerts = await fixture.listAlerts();
  return alerts.map(({ state }) => state).toReversed();
}

describe('a lapse', () => {
  it('keeps only the three oldest alerts of the free types active', async () => {
    await fixture.createAlert({ type: 'breaking_news' });
    await fixture.createAlerts(4);

    await emitPremiumChange(false);

    expect(await listStates()).toEqual([
      'disabled_downgrade',
      'active',
      'active',
      'active',
      'disabled_downgrade',
    ]);
  });

  it.each(['paused', 'triggered'] as const)(
    'leaves a %s premium alert untouched',
    async (state) => {
      await fixture.insertAlerts(1, { type: 'coin_sentiment', threshold: '0.5', state });

      await emitPremiumChange(false);

      expect(await listStates()).toEqual([state]);
    },
  );

  it('sends one push that counts the disabled alerts', async () => {
    await fixture.insertAlerts(10);

    await emitPremiumChange(false);

    expect(await fixture.deliverPushes()).toMatchObject([
      { message: '7 alerts were turned off. Renew Premium to turn them back on.', path: 'alerts' },
    ]);
  });

  it('sends no push when it disables nothing', async () => {
    await fixture.insertAlerts(3);

    await emitPremiumChange(false);

    expect(await fixture.deliverPushes()).toEqual([]);
  });
});

describe('a renewal', () => {
  it.each([
    ['disabled_downgrade', 'active'],
    ['paused', 'paused'],
    ['triggered', 'triggered'],
  ] as const)('leaves a %s alert %s', async (state, expectedState) => {
    await fixture.insertAlerts(1, { state });

    await emitPremiumChange(true);

    expect(await listStates()).toEqual([expectedState]);
  });

  it('stops at 100 active alerts', async () => {
    await fixture.insertAlerts(3);
    await fixture.insertAlerts(100, { state: 'disabled_downgrade' });

    await emitPremiumChange(true);

    const states = await listStates();
    expect(states.filter((state) => state === 'active')).toHaveLength(100);
  });

  it('ignores a crossing made during the lapse', async () => {
    await fixture.insertAlerts(1, {
      operator: 'crosses',
      wasAbove: false,
      state: 'disabled_downgrade',
    });
    await fixture.emitPrices('3010');
    await emitPremiumChange(true);

    await fixture.emitPrices('3020', '2990');

    expect(await fixture.listDirections()).toEqual(['down']);
  });
});
