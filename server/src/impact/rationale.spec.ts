import { describe, expect, it } from 'vitest';
import type { ImpactSignals } from './impact-features.js';
import { buildRationale } from './rationale.js';

const SIGNALS: ImpactSignals = {
  lastDayVolatility: 0.06,
  lastWeekVolatility: 0.06,
  weekendShareChange: 1,
  sentimentScore: -0.8,
  eventType: 'exploit',
  sourceCount: 5,
};

type Weights = Record<string, number[]>;

function buildModel(magnitudeWeights: Weights, directionWeights: Weights = {}) {
  return {
    magnitude: { biases: [0, 0, 0], weights: new Map(Object.entries(magnitudeWeights)) },
    direction: { biases: [0, 0, 0], weights: new Map(Object.entries(directionWeights)) },
  };
}

describe('buildRationale', () => {
  it('names the three factors that weighed most, strongest first', () => {
    const model = buildModel({
      'event:exploit': [-1, 0, 0],
      sourceCount: [-0.3, 0, 0],
      weekendShareChange: [0.4, 0, 0],
      lastWeekVolatility: [-0.2, 0, 0],
    });

    expect(buildRationale(model, SIGNALS, 'ETH')).toBe(
      'News of a hack points to a bigger move. Coverage by 5 sources points to a bigger move. Quieter weekend trading points to a slightly smaller move.',
    );
  });

  it('describes a factor that mainly affects direction', () => {
    const model = buildModel({}, { sentimentScore: [0.5, -0.5, 0] });

    expect(buildRationale(model, SIGNALS, 'ETH')).toBe(
      'The bearish headline makes a fall more likely.',
    );
  });

  it('says so when the story itself has no weight', () => {
    const model = buildModel({ lastWeekVolatility: [-1, 0, 1] });

    expect(buildRationale(model, SIGNALS, 'ETH')).toBe(
      'ETH has been moving about 6.0% a day, which points to a bigger move. Stories like this have made little difference on their own.',
    );
  });
});
