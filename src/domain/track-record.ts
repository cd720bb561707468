import Big from 'big.js';
import type { HitRates } from '@/services/api/schema';

const Z_SCORE_95_PERCENT = 1.96;

export type BaselineComparison = 'better' | 'inconclusive' | 'worse';

export function toWholePercent(rate: string): number {
  return Big(rate).times(100).round().toNumber();
}

/** Any visible shortfall is `worse`, but a lead must exceed the 95% sampling error to be `better`. */
export function compareWithBaseline(rates: HitRates, sampleCount: number): BaselineComparison {
  if (toWholePercent(rates.hitRate) < toWholePercent(rates.baselineRate)) {
    return 'worse';
  }
  const baselineRate = Number(rates.baselineRate);
  const difference = Number(rates.hitRate) - baselineRate;
  const standardError = Math.sqrt((baselineRate * (1 - baselineRate)) / sampleCount);
  return difference > Z_SCORE_95_PERCENT * standardError ? 'better' : 'inconclusive';
}
