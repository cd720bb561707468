import { describe, expect, it } from 'vitest';
import { classifyImpact } from './impact-model.js';

function buildConstantModel(probabilities: number[]) {
  return { biases: probabilities.map(Math.log), weights: new Map() };
}

describe('classifyImpact', () => {
  const direction = buildConstantModel([0.2, 0.3, 0.5]);

  it('gives the most probable direction with its probability', () => {
    const magnitude = buildConstantModel([0.6, 0.3, 0.1]);

    expect(classifyImpact({ direction, magnitude }, new Map())).toEqual({
      direction: 'flat',
      magnitude: 'low',
      confidence: expect.closeTo(0.5),
    });
  });

  it('never combines a flat direction with a magnitude above low', () => {
    const magnitude = buildConstantModel([0.1, 0.3, 0.6]);

    expect(classifyImpact({ direction, magnitude }, new Map())).toEqual({
      direction: 'down',
      magnitude: 'high',
      confidence: expect.closeTo(0.3),
    });
  });
});
