import { sub, type Duration } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { alertEvents } from '../../src/alerts/alerts.tables.js';
import { PRICES_UPDATED } from '../../src/prices/prices.events.js';
import { pricePoints } from '../../src/prices/prices.tables.js';
import { setUpAlerts } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';

const fixture = setUpAlerts();

async function insertPastPrice(age: Duration, priceUsd = '3000') {
  await fixture.app.database
    .insert(pricePoints)
    .values({ coinId: 'ethereum', ts: sub(new Date(), age), priceUsd });
}

function createMoveAlert(overrides = {}) {
  return fixture.createAlert({ type: 'pct_move', threshold: '5', windowHours: 4, ...overrides });
}

describe('a pct_move alert of 5% from 3,000', () => {
  it.each([
    ['above', '3150', []],
    ['above', '3150.01', ['up']],
    ['above', '2700', []],
    ['below', '2850', []],
    ['below', '2849.99', ['down']],
    ['below', '3300', []],
    ['crosses', '3300', ['up']],
    ['crosses', '2700', ['down']],
    ['crosses', '3100', []],
  ])('with %s at %s fires %j', async (operator, price, directions) => {
    await insertPastPrice({ hours: 4 });
    await createMoveAlert({ operator });

    await fixture.emitPrices(price);

    expect(await fixture.listDirections()).toEqual(directions);
  });

  it.each([
    [4, { hours: 3 }, 0],
    [4, { hours: 4, minutes: 5 }, 1],
    [4, { hours: 4, minutes: 30 }, 0],
    [168, { hours: 168, minutes: 59 }, 1],
    [168, { hours: 170 }, 0],
  ])(
    'over %i h, with history only from %j ago, has %i events',
    async (windowHours, age, eventCount) => {
      await insertPastPrice(age);
      await createMoveAlert({ windowHours });

      await fixture.emitPrices('3300');

      expect(await fixture.listEvents()).toHaveLength(eventCount);
    },
  );

  it('measures each window of one coin separately', async () => {
    await insertPastPrice({ hours: 1 }, '3290');
    await insertPastPrice({ hours: 24 });
    await createMoveAlert({ windowHours: 1 });
    await createMoveAlert({ windowHours: 24 });

    await fixture.emitPrices('3300');

    expect(await fixture.listEvents()).toMatchObject([{ windowHours: 24, valueAtFire: '10' }]);
  });

  it('repeats only after its cooldown', async () => {
    await insertPastPrice({ hours: 4 });
    await insertPastPrice({ hours: 3 });
    await createMoveAlert({ repeat: 'recurring' });
    await fixture.emitPrices('3300', '3450');
    advanceClock({ hours: 1 });

    await fixture.emitPrices('3600');

    expect(await fixture.listEvents()).toMatchObject([
      { valueAtFire: '20' },
      { valueAtFire: '10' },
    ]);
  });

  it('reports the signed move as its current value', async () => {
    await insertPastPrice({ hours: 4 }, '3125');

    expect(await createMoveAlert()).toMatchObject({ currentValue: '-4' });
  });
});

describe('a pct_move alert of 5% over 4 h, after a fall of 10%', () => {
  it.each([
    ['a higher threshold', { operator: 'below', threshold: '50' }],
    ['another operator', { operator: 'above', threshold: '1' }],
    ['a shorter window', { operator: 'below', windowHours: 1 }],
  ])('fires beside an alert with %s that is not due', async (_description, otherAlert) => {
    await insertPastPrice({ hours: 4 });
    await createMoveAlert(otherAlert);
    await createMoveAlert({ operator: 'below' });

    await fixture.emitPrices('2700');

    expect(await fixture.listDirections()).toEqual(['down']);
  });
});

describe('evaluation of pct_move alerts', () => {
  it.each([100, 101])('reaches a coin that follows %i others in a batch', async (coinCount) => {
    const otherCoinIds = Array.from({ length: coinCount }, (_, index) => `coin-${index}`);
    await insertPastPrice({ hours: 4 });
    await createMoveAlert();
    await fixture.storePrice('3300');

    await fixture.emitEvent(PRICES_UPDATED, { coinIds: [...otherCoinIds, 'ethereum'] });

    expect(await fixture.listDirections()).toEqual(['up']);
  });

  it('writes one event per alert in concurrent passes', async () => {
    await insertPastPrice({ hours: 4 });
    await fixture.insertAlerts(300, {
      type: 'pct_move',
      threshold: '5',
      windowHours: 4,
      repeat: 'recurring',
    });
    await fixture.storePrice('3300');

    await Promise.all(
      Array.from({ length: 4 }, () => fixture.emitEvent(PRICES_UPDATED, { coinIds: ['ethereum'] })),
    );

    expect(await fixture.app.database.$count(alertEvents)).toBe(300);
  });
});
