import { getDirection, getMagnitude } from '../../src/impact/impact-bands.js';
import {
  buildFeatures,
  IMPACT_FACTORS,
  type ImpactFactor,
} from '../../src/impact/impact-features.js';
import { SIZE_CLASSES } from '../../src/impact/impact-model.js';
import type { LinearModel } from '../../src/stories/curation/linear-model.js';
import type { ImpactSample } from './impact-samples.js';
import { trainLogisticRegression } from './logistic-regression.js';

const TRAINING_OPTIONS = { classCount: SIZE_CLASSES.length, l2Penalty: 0.01, iterationCount: 50 };

export function trainImpactModel(
  samples: ImpactSample[],
  factors: readonly ImpactFactor[] = IMPACT_FACTORS,
): LinearModel {
  const examples = samples.map(({ signals, changePct }) => {
    const sizeClass = getDirection(changePct) === 'flat' ? 'flat' : getMagnitude(changePct);
    return {
      features: buildFeatures(signals, factors),
      classIndex: SIZE_CLASSES.indexOf(sizeClass),
    };
  });
  return trainLogisticRegression(examples, TRAINING_OPTIONS);
}
