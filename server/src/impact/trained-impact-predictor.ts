import type { LinearModel } from '../stories/curation/linear-model.js';
import { extractSignals } from './impact-features.js';
import { classifyImpact } from './impact-model.js';
import type { ImpactInput, ImpactPredictor } from './impact-predictor.js';
import type { ImpactEstimate } from './impact.schemas.js';
import storedModel from './impact.weights.json' with { type: 'json' };
import { buildRationale } from './rationale.js';

const MODEL: LinearModel = {
  biases: storedModel.biases,
  weights: new Map(Object.entries(storedModel.weights)),
};

/** Applies the weights that `npm run train:impact` writes. */
export class TrainedImpactPredictor implements ImpactPredictor {
  async predictImpact(input: ImpactInput): Promise<ImpactEstimate> {
    const signals = extractSignals(input);
    const rationale = buildRationale(MODEL, signals, input.coinSymbol);
    return { ...classifyImpact(MODEL, signals), rationale };
  }
}
