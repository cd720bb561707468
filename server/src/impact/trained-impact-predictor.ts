import type { ImpactPredictor } from './impact-predictor.js';

export class TrainedImpactPredictor implements ImpactPredictor {
  readonly name = 'trained';
}
