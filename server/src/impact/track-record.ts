import Big from 'big.js';
import type { ImpactMagnitude } from '../stories/stories.tables.js';
import { getDirection, getMagnitude } from './impact-bands.js';
import type { HitRates, TrackRecord } from './impact.schemas.js';
import type { ImpactDirection } from './impact.tables.js';

export const TRACK_RECORD_WINDOW_DAYS = 90;

const MIN_SAMPLE_COUNT = 30;
const RATE_DECIMAL_PLACES = 4;

/** The predictions that share a direction, a magnitude and an observed 24-hour change. */
export interface OutcomeGroup {
  direction: ImpactDirection;
  magnitude: ImpactMagnitude;
  observedChangePct: number;
  sampleCount: number;
}

export function calculateTrackRecord(groups: OutcomeGroup[]): TrackRecord {
  return {
    windowDays: TRACK_RECORD_WINDOW_DAYS,
    sampleCount: countSamples(groups),
    minSampleCount: MIN_SAMPLE_COUNT,
    direction: calculateHitRates(groups, 'direction', getDirection),
    magnitude: calculateHitRates(groups, 'magnitude', getMagnitude),
  };
}

function calculateHitRates(
  groups: OutcomeGroup[],
  target: 'direction' | 'magnitude',
  getOutcome: (changePct: number) => string,
): HitRates | null {
  const sampleCount = countSamples(groups);
  if (sampleCount < MIN_SAMPLE_COUNT) {
    return null;
  }
  const hits = groups.filter((group) => group[target] === getOutcome(group.observedChangePct));
  const outcomeCounts = new Map<string, number>();
  for (const group of groups) {
    const outcome = getOutcome(group.observedChangePct);
    outcomeCounts.set(outcome, (outcomeCounts.get(outcome) ?? 0) + group.sampleCount);
  }
  return {
    hitRate: formatRate(countSamples(hits), sampleCount),
    baselineRate: formatRate(Math.max(...outcomeCounts.values()), sampleCount),
  };
}

function countSamples(groups: OutcomeGroup[]): number {
  return groups.reduce((sum, group) => sum + group.sampleCount, 0);
}

function formatRate(count: number, sampleCount: number): string {
  return new Big(count).div(sampleCount).round(RATE_DECIMAL_PLACES).toFixed();
}
