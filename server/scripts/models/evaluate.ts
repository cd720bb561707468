import { getDataDirectory } from './data-directory.js';

/** Each evaluator reads its files from `directory` and returns the lines of its report. */
const EVALUATORS: ((directory: string) => string[])[] = [];

const directory = getDataDirectory();
for (const evaluateModel of EVALUATORS) {
  console.log(`${evaluateModel(directory).join('\n')}\n`);
}
