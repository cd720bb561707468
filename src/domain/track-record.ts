import type { HitRates } from '@/services/api/schema';

const Z_SCORE_95_PERCENT = 1.96;

export type BaselineComparison = 'better' | 'inconclusive' | 'worse';

/** A hit rate inside the baseline's 95% sampling interval is `inconclusive`. */
export function compareWithBaseline(rates: HitRates, sampleCount: number): BaselineComparison {
  const baselineRate = Number(rates.baselineRate);
  const difference = Number(rates.hitRate) - baselineRate;
  const standardError = Math.sqrt((baselineRate * (1 - baselineRate)) / sampleCount);
  if (Math.abs(difference) <= Z_SCORE_95_PERCENT * standardError) {
    return 'inconclusive';
  }
  return difference > 0 ? 'better' : 'worse';
}
