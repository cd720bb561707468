import { readFileSync, writeFileSync } from 'node:fs';
import type { LinearModel } from '../../src/stories/curation/linear-model.js';
import { extractSentimentFeatures } from '../../src/stories/curation/sentiment-features.js';
import { SENTIMENT_CLASSES } from '../../src/stories/curation/sentiment.js';
import { getDataDirectory } from './data-directory.js';
import { type TrainingExample, trainLogisticRegression } from './logistic-regression.js';
import { type LabelledTitle, readLabelledTitles } from './sentiment-data.js';

const EXAMPLES_DIRECTORY = 'scripts/models/sentiment-examples';
const WEIGHTS_PATH = 'src/stories/curation/sentiment.weights.json';
const TRAINING_FILES = [
  'sentiment_cryptopanic_votes.csv',
  'sentiment_sentfin.csv',
  'sentiment_twitter_financial.csv',
];

/** The written examples are few, and the only crypto headlines with a neutral class. */
const WRITTEN_EXAMPLE_WEIGHT = 15;
const MIN_FEATURE_FREQUENCY = 4;
const MIN_STORED_WEIGHT = 0.1;
const L2_PENALTY = 0.0002;
const ITERATION_COUNT = 200;

function readWrittenExamples(): TrainingExample[] {
  return SENTIMENT_CLASSES.flatMap((label, classIndex) => {
    const titles = readFileSync(`${EXAMPLES_DIRECTORY}/${label}.txt`, 'utf8').trim().split('\n');
    return titles.map((title) => ({
      features: extractSentimentFeatures(title),
      classIndex,
      weight: WRITTEN_EXAMPLE_WEIGHT,
    }));
  });
}

/**
 * The `file:` feature absorbs the file's class balance (the votes are 89% bullish and never
 * neutral), which the model would otherwise attribute to that file's vocabulary.
 */
function createFileExample({ title, label }: LabelledTitle, fileName: string): TrainingExample {
  return {
    features: new Map([...extractSentimentFeatures(title), [`file:${fileName}`, 1]]),
    classIndex: SENTIMENT_CLASSES.indexOf(label),
  };
}

function removeRareFeatures(examples: TrainingExample[]): TrainingExample[] {
  const frequencies = new Map<string, number>();
  for (const { features, weight = 1 } of examples) {
    for (const name of features.keys()) {
      frequencies.set(name, (frequencies.get(name) ?? 0) + weight);
    }
  }
  const isFrequent = (name: string): boolean =>
    (frequencies.get(name) ?? 0) >= MIN_FEATURE_FREQUENCY;
  return examples.map((example) => ({
    ...example,
    features: new Map([...example.features].filter(([name]) => isFrequent(name))),
  }));
}

function roundWeights(weights: number[]): number[] {
  return weights.map((weight) => Number(weight.toFixed(2)));
}

function serializeModel(model: LinearModel): string {
  const weights = [...model.weights]
    .filter(([name]) => !name.startsWith('file:'))
    .filter(([, row]) => row.some((weight) => Math.abs(weight) >= MIN_STORED_WEIGHT))
    .map(([name, row]) => [name, roundWeights(row)] as const);
  return JSON.stringify({
    biases: roundWeights(model.biases),
    weights: Object.fromEntries(weights),
  });
}

const directory = getDataDirectory();
const fileExamples = TRAINING_FILES.flatMap((fileName) =>
  readLabelledTitles(directory, fileName).map((row) => createFileExample(row, fileName)),
);
const examples = removeRareFeatures([...fileExamples, ...readWrittenExamples()]);
const model = trainLogisticRegression(examples, {
  classCount: SENTIMENT_CLASSES.length,
  l2Penalty: L2_PENALTY,
  iterationCount: ITERATION_COUNT,
});
writeFileSync(WEIGHTS_PATH, `${serializeModel(model)}\n`);
console.log(`Trained on ${examples.length} headlines and wrote ${WEIGHTS_PATH}.`);
