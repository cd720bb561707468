import { describe, expect, it } from 'vitest';
import { advanceClock } from './support/clock.js';
import { setUpMarketApp } from './support/market.js';

const { app, faults } = setUpMarketApp();

function serveRates(date: string, unitsPerEuro: Record<string, string>) {
  const rows = Object.entries(unitsPerEuro).map(
    ([currency, rate]) => `<Cube currency='${currency}' rate='${rate}'/>`,
  );
  const body = `<gesmes:Envelope><Cube><Cube time='${date}'>${rows.join('')}</Cube></Cube></gesmes:Envelope>`;
  faults.setFault('/fiat/', { body });
}

async function pollRates() {
  await app.runJob('poll-fiat-rates');
  const response = await app.request().get('/fiat-rates');
  return response.body;
}

describe('GET /fiat-rates', () => {
  it('has only USD until a poll succeeds', async () => {
    faults.setFault('/fiat/', { body: '<html>Maintenance</html>' });

    expect(await pollRates()).toEqual({
      items: [{ currency: 'USD', unitsPerUsd: '1' }],
      date: null,
    });
  });

  it('converts units per euro to units per dollar', async () => {
    serveRates('2027-01-07', { USD: '1.25', JPY: '200' });

    expect(await pollRates()).toEqual({
      items: [
        { currency: 'USD', unitsPerUsd: '1' },
        { currency: 'EUR', unitsPerUsd: '0.8' },
        { currency: 'JPY', unitsPerUsd: '160' },
      ],
      date: '2027-01-07',
    });
  });

  it.each([
    [23, { currency: 'EUR', unitsPerUsd: '0.5', unitsPerUsd24hAgo: '0.8' }],
    [24, { currency: 'EUR', unitsPerUsd: '0.5' }],
  ])('lists a rate %i hours after it changed as %j', async (elapsedHours, expectedRate) => {
    serveRates('2027-01-06', { USD: '1.25' });
    await pollRates();
    serveRates('2027-01-07', { USD: '2' });
    await pollRates();
    advanceClock({ hours: elapsedHours });

    const { items } = await pollRates();

    expect(items).toContainEqual(expectedRate);
  });

  it('skips rows with an unknown currency or an invalid rate', async () => {
    serveRates('2027-01-07', { USD: '1.25', BGN: '1.95', JPY: '0', GBP: 'N/A' });

    expect(await pollRates()).toMatchObject({ items: [{ currency: 'USD' }, { currency: 'EUR' }] });
  });

  it.each([
    ['is older', '2027-01-01', 'USD'],
    ['has no USD row', '2027-01-09', 'JPY'],
  ])('keeps its rates when the document %s', async (_description, date, currency) => {
    await pollRates();
    serveRates(date, { [currency]: '2' });

    const { items } = await pollRates();

    expect(items).toContainEqual({ currency: 'EUR', unitsPerUsd: '0.9' });
  });
});
