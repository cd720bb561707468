import { describe, expect, it } from 'vitest';
import { buildImpactSignals } from '../../test/support/impact-signals.js';
import { classifyImpact } from './impact-model.js';

function classifyWithProbabilities(sizeClassProbabilities: number[], sentimentScore = 0.5) {
  const model = { biases: sizeClassProbabilities.map(Math.log), weights: new Map() };
  return classifyImpact(model, buildImpactSignals({ sentimentScore }));
}

describe('classifyImpact', () => {
  it('gives flat when that is more probable than either side', () => {
    expect(classifyWithProbabilities([0.34, 0.26, 0.3, 0.1])).toMatchObject({
      direction: 'flat',
      confidence: expect.closeTo(0.34),
    });
  });

  it('counts a flat change toward the low magnitude', () => {
    expect(classifyWithProbabilities([0.25, 0.25, 0.4, 0.1]).magnitude).toBe('low');
  });

  it.each([
    [0.9, 'up'],
    [-0.9, 'down'],
  ])('takes the side of a sentiment of %f', (sentimentScore, expectedDirection) => {
    const { direction } = classifyWithProbabilities([0.2, 0.1, 0.5, 0.2], sentimentScore);

    expect(direction).toBe(expectedDirection);
  });

  it('gives a side half the probability of a move', () => {
    expect(classifyWithProbabilities([0.2, 0.1, 0.5, 0.2], 1).confidence).toBeCloseTo(0.4);
  });

  it('never combines flat with a magnitude above low', () => {
    expect(classifyWithProbabilities([0.35, 0.05, 0.1, 0.5])).toMatchObject({
      direction: 'up',
      magnitude: 'high',
    });
  });
});
