import type { ImpactMagnitude } from '../stories/stories.tables.js';
import type { ImpactDirection } from './impact.tables.js';

// The track record groups observed changes by whole percent, so these limits must be integers.
export const FLAT_BELOW_PCT = 1;
export const MEDIUM_FROM_PCT = 2;
export const HIGH_FROM_PCT = 5;

export function getDirection(changePct: number): ImpactDirection {
  if (Math.abs(changePct) < FLAT_BELOW_PCT) {
    return 'flat';
  }
  return changePct > 0 ? 'up' : 'down';
}

export function getMagnitude(changePct: number): ImpactMagnitude {
  if (Math.abs(changePct) >= HIGH_FROM_PCT) {
    return 'high';
  }
  return Math.abs(changePct) >= MEDIUM_FROM_PCT ? 'medium' : 'low';
}
