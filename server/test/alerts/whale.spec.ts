import { subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { WHALE_TRANSFERS_STORED } from '../../src/whales/whales.events.js';
import { setUpAlerts } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import { insertCoins } from '../support/coins.js';
import { insertWhaleTransfer } from '../support/whales.js';

const fixture = setUpAlerts();

function createWhaleAlert(overrides = {}) {
  return fixture.createAlert({
    type: 'whale',
    coinId: null,
    threshold: '5000000',
    repeat: 'recurring',
    ...overrides,
  });
}

async function emitTransfer(overrides = {}) {
  const transfer = await insertWhaleTransfer(fixture.app, overrides);
  await fixture.emitEvent(WHALE_TRANSFERS_STORED);
  return transfer;
}

describe('a whale alert at $5M', () => {
  it.each([
    [null, '5000000', 1],
    [null, '4999999.99', 0],
    ['bitcoin', '5000000', 1],
    ['ethereum', '9000000', 0],
  ])(
    'for coin %s, on a Bitcoin transfer of %s USD, has %i events',
    async (coinId, usdValue, eventCount) => {
      await createWhaleAlert({ coinId });

      await emitTransfer({ usdValue });

      expect(await fixture.listEvents()).toHaveLength(eventCount);
    },
  );

  it('is rejected for a coin that no scanned chain carries', async () => {
    await insertCoins(fixture.app, { id: 'solana' });

    const response = await fixture.postAlert({
      type: 'whale',
      coinId: 'solana',
      threshold: '5000000',
    });

    expect(response.body).toMatchObject({ statusCode: 400, field: 'coinId' });
  });

  it('sends a push that opens the transfer', async () => {
    await createWhaleAlert();

    const { id } = await emitTransfer();

    expect(await fixture.deliverPushes()).toMatchObject([
      { message: '100 BTC ($6M) moved from an unknown wallet to Coinbase', path: `whales/${id}` },
    ]);
  });

  it('fires for the largest of several matches', async () => {
    await createWhaleAlert();
    await insertWhaleTransfer(fixture.app, { usdValue: '7000000' });
    await insertWhaleTransfer(fixture.app, { usdValue: '12000000' });

    await emitTransfer({ usdValue: '9000000' });

    expect(await fixture.listEvents()).toMatchObject([{ valueAtFire: '12000000' }]);
  });

  it('never fires for a transfer detected during its cooldown', async () => {
    await createWhaleAlert();
    await emitTransfer({ usdValue: '6000000' });
    advanceClock({ minutes: 59 });
    await emitTransfer({ usdValue: '9000000' });
    advanceClock({ minutes: 1 });

    await emitTransfer({ usdValue: '7000000' });

    expect(await fixture.listEvents()).toMatchObject([
      { valueAtFire: '7000000' },
      { valueAtFire: '6000000' },
    ]);
  });

  it('does not fire for the same transfer after re-arming', async () => {
    const { id } = await createWhaleAlert({ repeat: 'once' });
    await emitTransfer();
    await fixture.patchState(id, 'active');

    await fixture.runSweep();

    expect(await fixture.listEvents()).toHaveLength(1);
  });

  it('ignores a transfer detected before its creation', async () => {
    await insertWhaleTransfer(fixture.app);
    advanceClock({ seconds: 1 });
    await createWhaleAlert();

    await fixture.runSweep();

    expect(await fixture.listEvents()).toEqual([]);
  });

  it('ignores catch-up of a block mined before its creation', async () => {
    await createWhaleAlert();

    await emitTransfer({ ts: subSeconds(new Date(), 60) });

    expect(await fixture.listEvents()).toEqual([]);
  });

  it.each([
    [3600, 1],
    [3601, 0],
  ])('on catch-up that is %i s old has %i events', async (ageSeconds, eventCount) => {
    await createWhaleAlert();
    advanceClock({ hours: 3 });

    await emitTransfer({ ts: subSeconds(new Date(), ageSeconds) });

    expect(await fixture.listEvents()).toHaveLength(eventCount);
  });
});
