import { describe, expect, it } from 'vitest';
import { calculateTrackRecord, type OutcomeGroup } from './track-record.js';

const GROUPS: OutcomeGroup[] = [
  { direction: 'up', magnitude: 'medium', observedChangePct: 3, sampleCount: 10 },
  { direction: 'up', magnitude: 'low', observedChangePct: -1, sampleCount: 18 },
  { direction: 'down', magnitude: 'low', observedChangePct: -7, sampleCount: 12 },
];

describe('calculateTrackRecord', () => {
  it('compares direction with always guessing the commonest direction', () => {
    expect(calculateTrackRecord(GROUPS).direction).toEqual({
      hitRate: '0.55',
      baselineRate: '0.75',
    });
  });

  it('compares magnitude with always guessing the commonest magnitude', () => {
    expect(calculateTrackRecord(GROUPS).magnitude).toEqual({
      hitRate: '0.7',
      baselineRate: '0.45',
    });
  });
});
