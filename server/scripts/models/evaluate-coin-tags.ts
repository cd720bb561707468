import { z } from 'zod';
import { type Decision, formatPrecisionAndRecall, formatSplit } from './metrics.js';
import { readCsv } from './read-csv.js';
import { splitRows } from './split-rows.js';
import { createSymbolTagger, normalizeSymbol } from './symbol-tagger.js';

const FILE_NAME = 'coin_tags_model_labelled.csv';

const symbolListSchema = z
  .string()
  .transform((list) => list.split('|').filter(Boolean).map(normalizeSymbol));

const rowSchema = z.object({
  title: z.string(),
  coin_symbols: symbolListSchema,
  optional_coin_symbols: symbolListSchema,
});

export function evaluateCoinTags(directory: string): string[] {
  const tagCoins = createSymbolTagger(directory);
  const split = splitRows(readCsv(directory, FILE_NAME, rowSchema), (row) => row.title);
  return [
    `Coin tags, ${FILE_NAME} (target: precision 0.97 at recall 0.95)`,
    ...formatSplit(split, (rows) =>
      formatPrecisionAndRecall(rows.flatMap((row) => listDecisions(row, tagCoins(row.title)))),
    ),
  ];
}

/** An optional symbol counts as neither a true nor a false positive. */
function listDecisions(row: z.infer<typeof rowSchema>, predictedSymbols: string[]): Decision[] {
  const countedSymbols = predictedSymbols.filter(
    (symbol) => !row.optional_coin_symbols.includes(symbol),
  );
  return [...new Set([...countedSymbols, ...row.coin_symbols])].map((symbol) => ({
    isPredicted: predictedSymbols.includes(symbol),
    isExpected: row.coin_symbols.includes(symbol),
  }));
}
