/** A sparse vector: feature name to value. */
export type Features = ReadonlyMap<string, number>;

/** Multinomial logistic regression. `biases` and each row of `weights` have one entry per class. */
export interface LinearModel {
  biases: number[];
  weights: ReadonlyMap<string, number[]>;
}

export function calculateSoftmax(logits: number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/** Returns one probability per class. Features that the model lacks are ignored. */
export function predictProbabilities(model: LinearModel, features: Features): number[] {
  const logits = model.biases.map((bias, classIndex) => {
    let logit = bias;
    for (const [name, value] of features) {
      logit += value * (model.weights.get(name)?.[classIndex] ?? 0);
    }
    return logit;
  });
  return calculateSoftmax(logits);
}
