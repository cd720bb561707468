import { getDataDirectory } from './data-directory.js';
import { evaluateImpact } from './evaluate-impact.js';
import { evaluateCycleIndex, evaluateFearGreed } from './evaluate-indices.js';

/** Each evaluator reads its files from `directory` and returns the lines of its report. */
const EVALUATORS: ((directory: string) => string[])[] = [
  evaluateFearGreed,
  evaluateCycleIndex,
  evaluateImpact,
];

const directory = getDataDirectory();
for (const evaluateModel of EVALUATORS) {
  console.log(`${evaluateModel(directory).join('\n')}\n`);
}
