import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addHours } from 'date-fns';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readImpactSamples } from './impact-samples.js';

/** Constant for the week up to 2024-01-08T00:00Z, doubled an hour later, 5% higher a day after. */
const BITCOIN_PRICES = [...Array(169).fill(100), ...Array(24).fill(200), 210];

function readSamples(headlineLines: string[]) {
  const directory = mkdtempSync(join(tmpdir(), 'impact-samples-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const priceLines = BITCOIN_PRICES.map(
    (price, hourOffset) =>
      `${addHours('2024-01-01T00:00:00Z', hourOffset).toISOString()},${price},`,
  );
  writeFileSync(
    join(directory, 'prices_hourly.csv'),
    ['timestamp,btc_usd,eth_usd', ...priceLines].join('\n'),
  );
  writeFileSync(
    join(directory, 'impact_headlines.csv'),
    ['published_at,publisher,title,coin_symbols', ...headlineLines].join('\n'),
  );
  return readImpactSamples(directory, 'BTC');
}

function buildHeadlineLine(time: string, publisher = 'ledgerpost.example') {
  return `${time},${publisher},SEC approves eleven spot Bitcoin ETFs,BTC`;
}

describe('readImpactSamples', () => {
  it('keeps the move during the hour of publication out of the signals', () => {
    const [sample] = readSamples([buildHeadlineLine('2024-01-08T00:30:00Z')]);

    expect(sample?.signals.lastDayVolatility).toBe(0.001);
  });

  it('measures the outcome from the first full hour after publication', () => {
    const [sample] = readSamples([buildHeadlineLine('2024-01-08T00:30:00Z')]);

    expect(sample?.changePct).toBeCloseTo(5);
  });

  it('counts no later publisher as a source', () => {
    const samples = readSamples([
      buildHeadlineLine('2024-01-08T00:10:00Z'),
      buildHeadlineLine('2024-01-08T00:20:00Z', 'chaindaily.example'),
    ]);

    expect(samples.map((sample) => sample.signals.sourceCount)).toEqual([1, 2]);
  });

  it('omits a headline without a full week of prices', () => {
    expect(readSamples([buildHeadlineLine('2024-01-07T23:30:00Z')])).toEqual([]);
  });
});
