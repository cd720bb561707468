import { COIN_ALIASES, NON_COIN_PHRASES, OPTIONAL_NAME_SUFFIXES } from './lexicons/coin-terms.js';
import { tokenizeTitle } from './title-tokens.js';

export interface TaggableCoin {
  id: string;
  symbol: string;
  name: string;
  rank: number | null;
}

/** The coins that a lower-case phrase can mean. A phrase of `NON_COIN_PHRASES` has neither. */
export interface CoinIndexEntry {
  coinByName?: TaggableCoin;
  coinBySymbol?: TaggableCoin;
}

const FORMER_NAME_PATTERN = /\((?:prev\.|ex-)\s*([^)]+)\)/i;
/** Such a coin has the name of a company, and headlines mean the company. */
const TOKENIZED_STOCK_PATTERN = /tokenized stock/i;

/** Where coins share a name or a symbol, the best-ranked one gets it. */
export function buildCoinIndex(coins: TaggableCoin[]): Map<string, CoinIndexEntry> {
  const index = new Map<string, CoinIndexEntry>(NON_COIN_PHRASES.map((phrase) => [phrase, {}]));
  const rankedCoins = coins.toSorted((first, second) => getSortRank(first) - getSortRank(second));
  for (const coin of rankedCoins) {
    const symbol = splitName(coin.symbol).join(' ');
    index.set(symbol, { coinBySymbol: coin, ...index.get(symbol) });
    for (const name of listNames(coin)) {
      index.set(name, { coinByName: coin, ...index.get(name) });
    }
  }
  return index;
}

function getSortRank(coin: TaggableCoin): number {
  return coin.rank ?? Number.MAX_SAFE_INTEGER;
}

function listNames(coin: TaggableCoin): string[] {
  if (TOKENIZED_STOCK_PATTERN.test(coin.name)) {
    return [];
  }
  const words = splitName(coin.name.replace(/\(.*\)/, ''));
  const names = [words.join(' '), ...(COIN_ALIASES.get(coin.symbol.toLowerCase()) ?? [])];
  if (OPTIONAL_NAME_SUFFIXES.has(words.at(-1) ?? '')) {
    names.push(words.slice(0, -1).join(' '));
  }
  if (words[0] === 'the') {
    names.push(words.slice(1).join(' '));
  }
  const formerName = FORMER_NAME_PATTERN.exec(coin.name)?.[1];
  if (formerName) {
    names.push(formerName);
  }
  return names.map((name) => splitName(name).join(' '));
}

function splitName(name: string): string[] {
  return tokenizeTitle(name).map((token) => token.lowerCaseText);
}
