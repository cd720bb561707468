import type { HeadlineProfile, Quantity } from './headline-profile.js';
import { ACTOR_GROUPS, OPPOSITE_OUTCOMES, REVERSAL_TERMS } from './lexicons/merge-terms.js';
import { stemPhrase } from './stems.js';

/** Publishers round differently: "$6M" and "$6.6M" are one amount. */
const QUANTITY_TOLERANCE_RATIO = 0.1;
/** Smaller counts, which include dates, years and versions, are not rounded. */
const MIN_ROUNDED_COUNT = 2100;

const ALTERNATIVE_STEM_GROUPS = [...OPPOSITE_OUTCOMES, ...ACTOR_GROUPS].map((group) =>
  group.map(stemPhrase),
);
const REVERSAL_STEMS = REVERSAL_TERMS.map(stemPhrase);

/** True when the headlines disagree on the outcome, the actor or the amount. */
export function hasConflict(first: HeadlineProfile, second: HeadlineProfile): boolean {
  return (
    hasReversal(first) !== hasReversal(second) ||
    confirmsSpeculation(first, second) ||
    confirmsSpeculation(second, first) ||
    ALTERNATIVE_STEM_GROUPS.some(
      (stems) => hasExclusiveTerm(first, second, stems) && hasExclusiveTerm(second, first, stems),
    ) ||
    hasDifferentSubject(first, second) ||
    hasDifferentAmounts(first, second)
  );
}

export function countSharedQuantities(first: Quantity[], second: Quantity[]): number {
  return first.filter((quantity) => second.some((other) => areEqual(quantity, other))).length;
}

function areEqual(first: Quantity, second: Quantity): boolean {
  const maxValue = Math.max(first.value, second.value);
  const isExact = first.unit === 'count' && maxValue < MIN_ROUNDED_COUNT;
  const tolerance = isExact ? 0 : maxValue * QUANTITY_TOLERANCE_RATIO;
  return first.unit === second.unit && Math.abs(first.value - second.value) <= tolerance;
}

function hasReversal(profile: HeadlineProfile): boolean {
  return REVERSAL_STEMS.some((stem) => profile.termWeights.has(stem));
}

/** "SEC approves ETF" must not disappear into the earlier "SEC likely to approve ETF". */
function confirmsSpeculation(profile: HeadlineProfile, other: HeadlineProfile): boolean {
  return profile.isSevereEvent && other.isSpeculation && !other.isSevereEvent;
}

function hasExclusiveTerm(
  profile: HeadlineProfile,
  other: HeadlineProfile,
  stems: string[],
): boolean {
  return stems.some((stem) => profile.termWeights.has(stem) && !other.termWeights.has(stem));
}

/** The first name of a headline is usually its subject. */
function hasDifferentSubject(first: HeadlineProfile, second: HeadlineProfile): boolean {
  return (
    hasExclusiveTerm(first, second, first.names.slice(0, 1)) &&
    hasExclusiveTerm(second, first, second.names.slice(0, 1))
  );
}

/** Percentages are exempt: most are price reactions, which change from one report to the next. */
function hasDifferentAmounts(first: HeadlineProfile, second: HeadlineProfile): boolean {
  const hasCommonUnit = first.quantities.some(
    ({ unit }) => unit !== 'percent' && second.quantities.some((other) => other.unit === unit),
  );
  return hasCommonUnit && countSharedQuantities(first.quantities, second.quantities) === 0;
}
