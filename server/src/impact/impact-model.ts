import {
  type Features,
  type LinearModel,
  predictProbabilities,
} from '../stories/curation/linear-model.js';
import { type ImpactMagnitude, impactMagnitudeEnum } from '../stories/stories.tables.js';
import { type ImpactDirection, impactDirectionEnum } from './impact.tables.js';

// Both lists are in the order of their model's class indexes.
export const DIRECTIONS = impactDirectionEnum.enumValues;
export const MAGNITUDES = impactMagnitudeEnum.enumValues;

export interface ImpactModel {
  direction: LinearModel;
  magnitude: LinearModel;
}

export interface ImpactClassification {
  direction: ImpactDirection;
  magnitude: ImpactMagnitude;
  /** The probability of `direction`. */
  confidence: number;
}

export function classifyImpact(model: ImpactModel, features: Features): ImpactClassification {
  const magnitude = classifyMagnitude(model.magnitude, features);
  const [up = 0, down = 0, flat = 0] = predictProbabilities(model.direction, features);
  // A flat change lies inside the low band, so it would contradict any other magnitude.
  if (magnitude === 'low' && flat >= Math.max(up, down)) {
    return { direction: 'flat', magnitude, confidence: flat };
  }
  return { direction: up >= down ? 'up' : 'down', magnitude, confidence: Math.max(up, down) };
}

export function classifyMagnitude(model: LinearModel, features: Features): ImpactMagnitude {
  const [low = 0, medium = 0, high = 0] = predictProbabilities(model, features);
  if (low >= Math.max(medium, high)) {
    return 'low';
  }
  return medium >= high ? 'medium' : 'high';
}
