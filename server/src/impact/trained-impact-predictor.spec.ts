import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ImpactInput } from './impact-predictor.js';
import { impactEstimateSchema } from './impact.schemas.js';
import { TrainedImpactPredictor } from './trained-impact-predictor.js';

function predictImpact(hourlyReturn: number, overrides: Partial<ImpactInput> = {}) {
  return new TrainedImpactPredictor().predictImpact({
    title: 'Foundation publishes its quarterly report',
    sentimentScore: 0,
    sourceCount: 1,
    publishedAt: new Date('2026-03-31T12:00:00Z'),
    coinSymbol: 'ETH',
    hourlyPrices: Array.from({ length: 169 }, (_, index) => 1 + (index % 2) * hourlyReturn),
    ...overrides,
  });
}

describe('TrainedImpactPredictor', () => {
  it('expects a coin with a constant price to stay flat', async () => {
    expect(await predictImpact(0)).toMatchObject({ direction: 'flat', magnitude: 'low' });
  });

  it('expects a high magnitude of a coin that moves 4% an hour', async () => {
    expect(await predictImpact(0.04)).toMatchObject({ magnitude: 'high' });
  });

  it('returns a valid estimate for any story', async () => {
    const hourlyReturns = fc.double({ min: 0, max: 1, noNaN: true });
    const stories = fc.record({
      title: fc.constantFrom('', 'Bridge hacked for $90M', 'SEC approves spot Ether ETFs'),
      sentimentScore: fc.double({ min: -1, max: 1, noNaN: true }),
      sourceCount: fc.integer({ min: 1, max: 500 }),
      coinSymbol: fc.string({ maxLength: 300, size: 'max' }),
    });

    await fc.assert(
      fc.asyncProperty(hourlyReturns, stories, async (hourlyReturn, story) => {
        const estimate = await predictImpact(hourlyReturn, story);
        expect(impactEstimateSchema.safeParse(estimate).error).toBeUndefined();
      }),
    );
  });
});
