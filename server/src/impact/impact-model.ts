import {
  type Features,
  type LinearModel,
  predictProbabilities,
} from '../stories/curation/linear-model.js';
import type { ImpactMagnitude } from '../stories/stories.tables.js';
import { buildFeatures, type ImpactSignals } from './impact-features.js';
import type { ImpactEstimate } from './impact.schemas.js';

/** In the order of the model's class indexes. `flat` is split off from the `low` magnitude. */
export const SIZE_CLASSES = ['flat', 'low', 'medium', 'high'] as const;

/** `low` includes `flat`, so the three magnitudes sum to 1. */
type SizeProbabilities = Record<'flat' | ImpactMagnitude, number>;

export function predictSize(model: LinearModel, features: Features): SizeProbabilities {
  const [flat = 0, low = 0, medium = 0, high = 0] = predictProbabilities(model, features);
  return { flat, low: flat + low, medium, high };
}

/**
 * No feature predicted the sign of a move better than chance. So `up` and `down` get equal
 * probabilities, and the headline's sentiment only breaks the tie.
 */
export function classifyImpact(
  model: LinearModel,
  signals: ImpactSignals,
): Omit<ImpactEstimate, 'rationale'> {
  const probabilities = predictSize(model, buildFeatures(signals));
  const magnitude = getLikeliestMagnitude(probabilities);
  const sideProbability = (1 - probabilities.flat) / 2;
  if (magnitude === 'low' && probabilities.flat >= sideProbability) {
    return { direction: 'flat', magnitude, confidence: probabilities.flat };
  }
  const direction = signals.sentimentScore < 0 ? 'down' : 'up';
  return { direction, magnitude, confidence: sideProbability };
}

function getLikeliestMagnitude({ low, medium, high }: SizeProbabilities): ImpactMagnitude {
  if (low >= Math.max(medium, high)) {
    return 'low';
  }
  return medium >= high ? 'medium' : 'high';
}
