import { describe, expect, it } from 'vitest';
import { predictProbabilities } from '../../src/stories/curation/linear-model.js';
import { trainLogisticRegression } from './logistic-regression.js';

const OPTIONS = { classCount: 2, l2Penalty: 0.001, iterationCount: 200 };

describe('trainLogisticRegression', () => {
  it('learns the feature that separates the classes', () => {
    const examples = [
      { features: new Map([['fall', 1]]), classIndex: 0 },
      { features: new Map([['rise', 1]]), classIndex: 1 },
    ];

    const model = trainLogisticRegression(examples, OPTIONS);

    expect(predictProbabilities(model, new Map([['rise', 1]]))[1]).toBeGreaterThan(0.95);
  });

  it('learns the weighted class shares from examples without features', () => {
    const examples = [
      { features: new Map(), classIndex: 0, weight: 3 },
      { features: new Map(), classIndex: 1 },
    ];

    const model = trainLogisticRegression(examples, OPTIONS);

    expect(predictProbabilities(model, new Map())[0]).toBeCloseTo(0.75);
  });
});
