import { buildFeatures, extractSignals } from './impact-features.js';
import { classifyImpact, type ImpactModel } from './impact-model.js';
import type { ImpactInput, ImpactPredictor } from './impact-predictor.js';
import type { ImpactEstimate } from './impact.schemas.js';
import storedModel from './impact.weights.json' with { type: 'json' };
import { buildRationale } from './rationale.js';

const { direction, magnitude } = storedModel;

const MODEL: ImpactModel = {
  direction: { biases: direction.biases, weights: new Map(Object.entries(direction.weights)) },
  magnitude: { biases: magnitude.biases, weights: new Map(Object.entries(magnitude.weights)) },
};

/** Applies the weights that `npm run train:impact` writes. */
export class TrainedImpactPredictor implements ImpactPredictor {
  async predictImpact(input: ImpactInput): Promise<ImpactEstimate> {
    const signals = extractSignals(input);
    return {
      ...classifyImpact(MODEL, buildFeatures(signals)),
      rationale: buildRationale(MODEL, signals, input.coinSymbol),
    };
  }
}
