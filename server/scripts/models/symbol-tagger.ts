import { z } from 'zod';
import { type CoinTagger, createCoinTagger } from '../../src/stories/curation/coin-tagger.js';
import { readCsv } from './read-csv.js';

/** Symbols that the labelled files treat as one coin. */
const EQUIVALENT_SYMBOLS = new Map(Object.entries({ MATIC: 'POL', RNDR: 'RENDER', LUNA: 'LUNC' }));

export function normalizeSymbol(symbol: string): string {
  return EQUIVALENT_SYMBOLS.get(symbol) ?? symbol;
}

/** Returns a tagger for `coins.csv` whose coin ids are normalized symbols, ranked in file order. */
export function createSymbolTagger(directory: string): CoinTagger {
  const rows = readCsv(directory, 'coins.csv', z.object({ symbol: z.string(), name: z.string() }));
  return createCoinTagger(
    rows.map((row, index) => ({ ...row, id: normalizeSymbol(row.symbol), rank: index + 1 })),
  );
}
