import { z } from 'zod';
import { findSameEvent, type TaggedHeadline } from '../../src/stories/curation/same-event.js';
import { type Decision, formatPrecisionAndRecall, formatSplit } from './metrics.js';
import { readCsv } from './read-csv.js';
import { splitRows } from './split-rows.js';
import { createSymbolTagger } from './symbol-tagger.js';

const FILE_NAME = 'duplicate_pairs_model_labelled.csv';

const rowSchema = z.object({
  title_a: z.string(),
  title_b: z.string(),
  is_same_event: z.enum(['0', '1']),
});

export function evaluateSameEvent(directory: string): string[] {
  const tagCoins = createSymbolTagger(directory);
  const tagHeadline = (title: string): TaggedHeadline => ({ title, coinIds: tagCoins(title) });
  const decidePair = (row: z.infer<typeof rowSchema>): Decision => ({
    isPredicted: findSameEvent(tagHeadline(row.title_b), [tagHeadline(row.title_a)]) !== undefined,
    isExpected: row.is_same_event === '1',
  });
  const pairs = readCsv(directory, FILE_NAME, rowSchema);
  const split = splitRows(pairs, (row) => `${row.title_a}\n${row.title_b}`);
  return [
    `Same-event merging, ${FILE_NAME} (target: precision 0.95 at recall 0.75)`,
    ...formatSplit(split, (rows) => formatPrecisionAndRecall(rows.map(decidePair))),
  ];
}
