import type { ImpactSignals } from '../../src/impact/impact-features.js';

/** By default a bearish report of a hack, about a volatile coin, at the start of a weekend. */
export function buildImpactSignals(overrides: Partial<ImpactSignals> = {}): ImpactSignals {
  return {
    lastDayVolatility: 0.06,
    lastWeekVolatility: 0.06,
    weekendShareChange: 1,
    sentimentScore: -0.8,
    eventType: 'exploit',
    sourceCount: 5,
    ...overrides,
  };
}
