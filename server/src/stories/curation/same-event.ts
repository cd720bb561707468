import { LRUCache } from 'lru-cache';
import { hasConflict } from './headline-conflicts.js';
import { buildHeadlineProfile, type HeadlineProfile, QUANTITY_WEIGHT } from './headline-profile.js';
import { countSharedQuantities } from './quantities.js';

export interface TaggedHeadline {
  title: string;
  coinIds: string[];
}

const MIN_SIMILARITY = 0.45;
/** Unrelated price commentary shares most of its vocabulary. */
const MIN_PRICE_COMMENTARY_SIMILARITY = 0.55;
/** About three specific terms. Headlines that share less must be nearly identical. */
const MIN_SHARED_WEIGHT = 3;
const MIN_SHORT_TITLE_SIMILARITY = 0.95;

/** Each new item is compared with the same recent stories. */
const profileCache = new LRUCache<string, HeadlineProfile>({
  max: 5000,
  memoMethod: (title) => buildHeadlineProfile(title),
});

/** Returns the most similar candidate that reports the same event, or undefined when in doubt. */
export function findSameEvent<T extends TaggedHeadline>(
  headline: TaggedHeadline,
  candidates: T[],
): T | undefined {
  const profile = profileCache.memo(headline.title);
  let bestCandidate: T | undefined;
  let bestSimilarity = 0;
  for (const candidate of candidates) {
    const candidateProfile = profileCache.memo(candidate.title);
    const similarity = calculateSimilarity(profile, candidateProfile);
    const isSameEvent =
      similarity >= getMinSimilarity(profile, candidateProfile) &&
      !hasDifferentCoins(headline.coinIds, candidate.coinIds) &&
      !hasConflict(profile, candidateProfile);
    if (isSameEvent && similarity > bestSimilarity) {
      bestCandidate = candidate;
      bestSimilarity = similarity;
    }
  }
  return bestCandidate;
}

function getMinSimilarity(first: HeadlineProfile, second: HeadlineProfile): number {
  if (first.isColumn || second.isColumn) {
    return Infinity;
  }
  return first.isPriceCommentary && second.isPriceCommentary
    ? MIN_PRICE_COMMENTARY_SIMILARITY
    : MIN_SIMILARITY;
}

/** The shared weight over each headline's total weight, averaged, from 0 to 1. */
function calculateSimilarity(first: HeadlineProfile, second: HeadlineProfile): number {
  let sharedWeight = QUANTITY_WEIGHT * countSharedQuantities(first.quantities, second.quantities);
  for (const [term, weight] of first.termWeights) {
    sharedWeight += Math.min(weight, second.termWeights.get(term) ?? 0);
  }
  const similarity = (sharedWeight / first.totalWeight + sharedWeight / second.totalWeight) / 2;
  return sharedWeight >= MIN_SHARED_WEIGHT || similarity >= MIN_SHORT_TITLE_SIMILARITY
    ? similarity
    : 0;
}

/** True when each headline names a coin that the other does not. */
function hasDifferentCoins(firstIds: string[], secondIds: string[]): boolean {
  return (
    firstIds.some((id) => !secondIds.includes(id)) && secondIds.some((id) => !firstIds.includes(id))
  );
}
