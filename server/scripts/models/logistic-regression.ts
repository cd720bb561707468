import {
  calculateSoftmax,
  type Features,
  type LinearModel,
} from '../../src/stories/curation/linear-model.js';

export interface TrainingExample {
  features: Features;
  classIndex: number;
  /** Relative weight in the loss; 1 by default. */
  weight?: number;
}

export interface TrainingOptions {
  classCount: number;
  /** The loss is the weighted mean cross-entropy plus `l2Penalty / 2` times the squared weights. */
  l2Penalty: number;
  iterationCount: number;
}

interface Parameter {
  value: number;
  gradient: number;
  squaredGradientSum: number;
}

const LEARNING_RATE = 0.5;
const EPSILON = 1e-8;

/** Full-batch AdaGrad from zero weights, so equal input gives an equal model. */
export function trainLogisticRegression(
  examples: TrainingExample[],
  { classCount, l2Penalty, iterationCount }: TrainingOptions,
): LinearModel {
  const biases = createParameters(classCount);
  const weights = new Map<string, Parameter[]>();
  const totalWeight = examples.reduce((sum, { weight = 1 }) => sum + weight, 0);

  const rows = examples.map(({ features, classIndex, weight = 1 }) => {
    const terms = [{ parameters: biases, input: 1 }];
    for (const [name, input] of features) {
      const parameters = weights.get(name) ?? createParameters(classCount);
      weights.set(name, parameters);
      terms.push({ parameters, input });
    }
    return { terms, classIndex, lossShare: weight / totalWeight };
  });
  const penalizedParameters = [...weights.values()].flat();

  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    rows.forEach((row) => accumulateGradients(row, classCount));
    biases.forEach((parameter) => applyGradient(parameter, 0));
    penalizedParameters.forEach((parameter) => applyGradient(parameter, l2Penalty));
  }

  return {
    biases: getValues(biases),
    weights: new Map([...weights].map(([name, parameters]) => [name, getValues(parameters)])),
  };
}

interface TrainingRow {
  terms: { parameters: Parameter[]; input: number }[];
  classIndex: number;
  lossShare: number;
}

function accumulateGradients(row: TrainingRow, classCount: number): void {
  const logits = Array.from({ length: classCount }, (_, classIndex) =>
    row.terms.reduce(
      (sum, { parameters, input }) => sum + input * (parameters[classIndex]?.value ?? 0),
      0,
    ),
  );
  const errors = calculateSoftmax(logits).map(
    (probability, classIndex) => probability - Number(classIndex === row.classIndex),
  );
  for (const { parameters, input } of row.terms) {
    parameters.forEach((parameter, classIndex) => {
      parameter.gradient += row.lossShare * input * (errors[classIndex] ?? 0);
    });
  }
}

function applyGradient(parameter: Parameter, l2Penalty: number): void {
  const gradient = parameter.gradient + l2Penalty * parameter.value;
  parameter.squaredGradientSum += gradient ** 2;
  parameter.value -=
    (LEARNING_RATE * gradient) / (Math.sqrt(parameter.squaredGradientSum) + EPSILON);
  parameter.gradient = 0;
}

function createParameters(classCount: number): Parameter[] {
  return Array.from({ length: classCount }, () => ({
    value: 0,
    gradient: 0,
    squaredGradientSum: 0,
  }));
}

function getValues(parameters: Parameter[]): number[] {
  return parameters.map((parameter) => parameter.value);
}
