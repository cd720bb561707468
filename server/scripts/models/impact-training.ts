import { getDirection, getMagnitude } from '../../src/impact/impact-bands.js';
import {
  buildFeatures,
  IMPACT_FACTORS,
  type ImpactFactor,
} from '../../src/impact/impact-features.js';
import { DIRECTIONS, type ImpactModel, MAGNITUDES } from '../../src/impact/impact-model.js';
import type { LinearModel } from '../../src/stories/curation/linear-model.js';
import type { ImpactSample } from './impact-samples.js';
import { trainLogisticRegression } from './logistic-regression.js';

const TRAINING_OPTIONS = { classCount: 3, l2Penalty: 0.003, iterationCount: 50 };

export function trainImpactModel(samples: ImpactSample[]): ImpactModel {
  return {
    direction: trainDirectionModel(samples),
    magnitude: trainMagnitudeModel(samples, IMPACT_FACTORS),
  };
}

export function trainMagnitudeModel(
  samples: ImpactSample[],
  factors: readonly ImpactFactor[],
): LinearModel {
  const examples = samples.map(({ signals, changePct }) => ({
    features: buildFeatures(signals, factors),
    classIndex: MAGNITUDES.indexOf(getMagnitude(changePct)),
  }));
  return trainLogisticRegression(examples, TRAINING_OPTIONS);
}

function trainDirectionModel(samples: ImpactSample[]): LinearModel {
  const examples = samples.map(({ signals, changePct }) => ({
    features: buildFeatures(signals),
    classIndex: DIRECTIONS.indexOf(getDirection(changePct)),
  }));
  return trainLogisticRegression(examples, TRAINING_OPTIONS);
}
