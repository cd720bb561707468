import { getDataDirectory } from './data-directory.js';
import { evaluateCoinTags } from './evaluate-coin-tags.js';
import { evaluateImpact } from './evaluate-impact.js';
import { evaluateCycleIndex, evaluateFearGreed } from './evaluate-indices.js';
import { evaluateSameEvent } from './evaluate-same-event.js';
import { evaluateSentiment } from './evaluate-sentiment.js';

/** Each evaluator reads its files from `directory` and returns the lines of its report. */
const EVALUATORS: ((directory: string) => string[])[] = [
  evaluateCoinTags,
  evaluateSentiment,
  evaluateSameEvent,
  evaluateFearGreed,
  evaluateCycleIndex,
  evaluateImpact,
];

const directory = getDataDirectory();
for (const evaluateModel of EVALUATORS) {
  console.log(`${evaluateModel(directory).join('\n')}\n`);
}
