import { writeFileSync } from 'node:fs';
import { getDataDirectory } from './data-directory.js';
import { readImpactSamples } from './impact-samples.js';
import { trainImpactModel } from './impact-training.js';

const WEIGHTS_PATH = 'src/impact/impact.weights.json';
const WEIGHT_DECIMAL_PLACES = 4;

function toJsonValue(_key: string, value: unknown): unknown {
  if (value instanceof Map) {
    return Object.fromEntries(value);
  }
  return typeof value === 'number' ? Number(value.toFixed(WEIGHT_DECIMAL_PLACES)) : value;
}

const samples = readImpactSamples(getDataDirectory(), 'BTC');
writeFileSync(WEIGHTS_PATH, `${JSON.stringify(trainImpactModel(samples), toJsonValue)}\n`);
console.log(`Trained on ${samples.length} headlines and wrote ${WEIGHTS_PATH}.`);
