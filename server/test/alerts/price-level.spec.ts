import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { setUpAlerts } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';

const fixture = setUpAlerts();

describe('a price_level alert at 100', () => {
  it.each([
    ['above', '99', ['100'], []],
    ['above', '99', ['100.00000001'], ['up']],
    ['above', '101', ['101'], ['up']],
    ['above', '99', ['101', '99', '101'], ['up']],
    ['below', '101', ['100'], []],
    ['below', '101', ['99.99'], ['down']],
    ['below', '101', ['0'], []],
    ['crosses', '90', ['120'], ['up']],
    ['crosses', '120', ['90'], ['down']],
    ['crosses', '99', ['100'], []],
    ['crosses', '101', ['100'], ['down']],
    ['crosses', '100', ['99'], []],
    ['crosses', '101', ['102'], []],
  ])(
    'with %s, created at %s, on prices %j fires %j',
    async (operator, initialPrice, prices, directions) => {
      await fixture.storePrice(initialPrice);
      await fixture.createAlert({ operator, threshold: '100' });

      await fixture.emitPrices(...prices);

      expect(await fixture.listDirections()).toEqual(directions);
    },
  );
});

describe('a once alert', () => {
  it('becomes triggered', async () => {
    await fixture.fireAlert();

    expect(await fixture.listAlerts()).toMatchObject([
      { state: 'triggered', cooldownEndsAt: null },
    ]);
  });

  it('compares in USD whatever the display currency', async () => {
    await fixture.signInNewUser({ displayCurrency: 'EUR' });
    await fixture.createAlert({ coinId: 'bitcoin', threshold: '55000' });

    await fixture.runSweep();

    expect(await fixture.listEvents()).toMatchObject([{ valueAtFire: '60000' }]);
  });

  it('sends one push when the price jumps across its threshold', async () => {
    await fixture.storePrice('90');
    await fixture.createAlert({ operator: 'crosses', threshold: '100' });

    await fixture.emitPrices('120');

    expect(await fixture.deliverPushes()).toMatchObject([
      { message: 'ETH rose above $100 and is now $120' },
    ]);
  });

  it('is skipped while paused', async () => {
    const { id } = await fixture.createAlert();
    await fixture.patchState(id, 'paused');

    await fixture.emitPrices('3010');

    expect(await fixture.listEvents()).toEqual([]);
  });

  it.each([
    [900, 1],
    [901, 0],
  ])('on a price that is %i s old has %i events', async (seconds, eventCount) => {
    await fixture.createAlert({ threshold: '2000' });
    advanceClock({ seconds });

    await fixture.runSweep();

    expect(await fixture.listEvents()).toHaveLength(eventCount);
  });

  it('does not fire on the same reading after re-arming', async () => {
    const { id } = await fixture.fireAlert();
    await fixture.patchState(id, 'active');

    await fixture.runSweep();

    expect(await fixture.listEvents()).toHaveLength(1);
  });

  it('fires on the next reading after re-arming', async () => {
    const { id } = await fixture.fireAlert();
    await fixture.patchState(id, 'active');

    await fixture.emitPrices('3011');

    expect(await fixture.listEvents()).toHaveLength(2);
  });
});

describe('a crosses alert', () => {
  it('ignores a crossing that was stored, but not evaluated, before its creation', async () => {
    await fixture.emitPrices('2990');
    await fixture.storePrice('3010');
    await fixture.createAlert({ operator: 'crosses' });

    await fixture.runSweep();

    expect(await fixture.listEvents()).toEqual([]);
  });

  it('ignores a crossing made while it was paused', async () => {
    const { id } = await fixture.createAlert({ operator: 'crosses' });
    await fixture.patchState(id, 'paused');
    await fixture.emitPrices('3010');
    await fixture.patchState(id, 'active');

    await fixture.emitPrices('3020');

    expect(await fixture.listEvents()).toEqual([]);
  });

  it('ignores an edit that moves its threshold across the price', async () => {
    const { id } = await fixture.createAlert({ operator: 'crosses', threshold: '3500' });
    await fixture.putAlert(id, { operator: 'crosses', threshold: '2500' });

    await fixture.emitPrices('3001');

    expect(await fixture.listEvents()).toEqual([]);
  });

  it('takes its side from the first current price when created on a stale one', async () => {
    advanceClock({ hours: 1 });
    await fixture.createAlert({ operator: 'crosses', threshold: '3100' });

    await fixture.emitPrices('3200', '3050');

    expect(await fixture.listDirections()).toEqual(['down']);
  });
});

describe('a recurring alert', () => {
  const RECURRING_CROSSES = { operator: 'crosses', repeat: 'recurring' };

  it.each([
    [3599, 1],
    [3600, 2],
  ])('that is still true after %i s has %i events', async (seconds, eventCount) => {
    await fixture.fireAlert({ repeat: 'recurring' });
    advanceClock({ seconds: seconds - 1 });

    await fixture.emitPrices('3010');

    expect(await fixture.listEvents()).toHaveLength(eventCount);
  });

  it('keeps its cooldown through a pause', async () => {
    const { id } = await fixture.fireAlert({ repeat: 'recurring' });
    await fixture.patchState(id, 'paused');
    await fixture.patchState(id, 'active');

    await fixture.emitPrices('3020');

    expect(await fixture.listEvents()).toHaveLength(1);
  });

  it('fires once for a crossing that holds for three hours', async () => {
    await fixture.fireAlert(RECURRING_CROSSES);

    for (const price of ['3010', '3010', '3010']) {
      advanceClock({ hours: 1 });
      await fixture.emitPrices(price);
    }

    expect(await fixture.listDirections()).toEqual(['up']);
  });

  it.each([
    ['2980', ['up']],
    ['3020', ['up', 'up']],
  ])('that crossed back in its cooldown, on a later %s has fired %j', async (price, directions) => {
    await fixture.fireAlert(RECURRING_CROSSES);
    await fixture.emitPrices('2990');
    advanceClock({ hours: 1 });

    await fixture.emitPrices(price);

    expect(await fixture.listDirections()).toEqual(directions);
  });

  it('is not written to by crossings in its cooldown', async () => {
    const readRowVersions = () => fixture.app.database.execute(sql`SELECT xmin FROM alerts`);
    await fixture.fireAlert(RECURRING_CROSSES);
    const { rows } = await readRowVersions();

    await fixture.emitPrices('2990', '3010', '2990');

    expect(await readRowVersions()).toMatchObject({ rows });
  });
});
