import type { HeadlineProfile } from './headline-profile.js';
import {
  ACTOR_GROUPS,
  FOLLOW_UP_TERMS,
  OPPOSITE_OUTCOMES,
  REVERSAL_TERMS,
} from './lexicons/merge-terms.js';
import { countSharedQuantities } from './quantities.js';
import { stemPhrase } from './stems.js';

const ALTERNATIVE_STEM_GROUPS = [...OPPOSITE_OUTCOMES, ...ACTOR_GROUPS].map((group) =>
  group.map(stemPhrase),
);
const REVERSAL_STEMS = REVERSAL_TERMS.map(stemPhrase);
const FOLLOW_UP_STEMS = FOLLOW_UP_TERMS.map(stemPhrase);

/** True when the headlines disagree on the outcome, the stage, the actor or the amount. */
export function hasConflict(first: HeadlineProfile, second: HeadlineProfile): boolean {
  return (
    hasAnyTerm(first, REVERSAL_STEMS) !== hasAnyTerm(second, REVERSAL_STEMS) ||
    hasAnyTerm(first, FOLLOW_UP_STEMS) !== hasAnyTerm(second, FOLLOW_UP_STEMS) ||
    confirmsSpeculation(first, second) ||
    confirmsSpeculation(second, first) ||
    ALTERNATIVE_STEM_GROUPS.some(
      (stems) => hasExclusiveTerm(first, second, stems) && hasExclusiveTerm(second, first, stems),
    ) ||
    hasDifferentSubject(first, second) ||
    hasDifferentAmounts(first, second)
  );
}

function hasAnyTerm(profile: HeadlineProfile, stems: string[]): boolean {
  return stems.some((stem) => profile.termWeights.has(stem));
}

/** "SEC approves ETF" must not disappear into the earlier "SEC likely to approve ETF". */
function confirmsSpeculation(profile: HeadlineProfile, other: HeadlineProfile): boolean {
  return profile.isSevereReport && other.isSpeculation && !other.isSevereReport;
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
