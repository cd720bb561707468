import { isDictionaryWord } from './dictionary.js';
import { classifyEvent, isRecurringColumn, isSevereEvent, isSpeculation } from './event-type.js';
import {
  FIXED_PHRASES,
  GENERIC_WORDS,
  STOP_WORDS,
  SYNONYM_GROUPS,
  TOPIC_WORDS,
} from './lexicons/merge-terms.js';
import { findPhrases } from './phrases.js';
import { splitWords, stemPhrase, stemWord } from './stems.js';

/** A title reduced to what identifies its event. */
export interface HeadlineProfile {
  /** Stems, with synonyms unified, and how strongly each identifies an event. */
  termWeights: Map<string, number>;
  /** The terms that the dictionary lacks, in order. Most are proper names. */
  names: string[];
  quantities: Quantity[];
  totalWeight: number;
  isColumn: boolean;
  isPriceCommentary: boolean;
  isSevereEvent: boolean;
  isSpeculation: boolean;
}

export interface Quantity {
  value: number;
  unit: 'money' | 'percent' | 'count';
}

const GENERIC_TERM_WEIGHT = 0.3;
const TOPIC_TERM_WEIGHT = 0.6;
const ORDINARY_TERM_WEIGHT = 1;
const NAME_WEIGHT = 1.5;
export const QUANTITY_WEIGHT = 1.5;

const QUANTITY_PATTERN =
  /(?<![\w.])([$€£])?(\d[\d,]*(?:\.\d+)?)(?:\s?(%|percent)|\s?(k|mn?|bn?|t|million|billion|trillion)\b|\b)/gi;
const MULTIPLIER_BY_INITIAL = new Map(Object.entries({ k: 1e3, m: 1e6, b: 1e9, t: 1e12 }));

const LISTED_TERM_WEIGHTS = new Map<string, number>([
  ...GENERIC_WORDS.map((word) => [stemPhrase(word), GENERIC_TERM_WEIGHT] as const),
  ...TOPIC_WORDS.map((word) => [stemPhrase(word), TOPIC_TERM_WEIGHT] as const),
  ...FIXED_PHRASES.map((phrase) => [stemPhrase(phrase), NAME_WEIGHT] as const),
]);

/** Maps a phrase to the term that it is compared as, or to null when it is a stop word. */
const REPLACEMENTS = new Map<string, string | null>([
  ...STOP_WORDS.map((phrase) => [stemPhrase(phrase), null] as const),
  ...FIXED_PHRASES.map((phrase) => [stemPhrase(phrase), stemPhrase(phrase)] as const),
  ...SYNONYM_GROUPS.flatMap((group) =>
    group.map((phrase) => [stemPhrase(phrase), stemPhrase(group[0] ?? phrase)] as const),
  ),
]);

export function buildHeadlineProfile(title: string): HeadlineProfile {
  const termWeights = weighTerms(splitWords(title.replace(QUANTITY_PATTERN, ' ')));
  const quantities = Array.from(title.matchAll(QUANTITY_PATTERN), parseQuantity);
  const totalTermWeight = [...termWeights.values()].reduce((sum, weight) => sum + weight, 0);
  return {
    termWeights,
    names: [...termWeights.keys()].filter((term) => termWeights.get(term) === NAME_WEIGHT),
    quantities,
    totalWeight: totalTermWeight + QUANTITY_WEIGHT * quantities.length,
    isColumn: isRecurringColumn(title),
    isPriceCommentary: classifyEvent(title) === 'price_commentary',
    isSevereEvent: isSevereEvent(title),
    isSpeculation: isSpeculation(title),
  };
}

function weighTerms(words: string[]): Map<string, number> {
  const replacements = findPhrases(words.map(stemWord), REPLACEMENTS);
  const remainingWords = words.filter(
    (_, index) =>
      !replacements.some((match) => index >= match.startIndex && index < match.endIndex),
  );
  const termWeights = new Map<string, number>();
  const addTerm = (term: string, weight: number): void => {
    termWeights.set(term, LISTED_TERM_WEIGHTS.get(term) ?? weight);
  };
  for (const word of remainingWords) {
    addTerm(stemWord(word), isDictionaryWord(word) ? ORDINARY_TERM_WEIGHT : NAME_WEIGHT);
  }
  for (const { value: term } of replacements) {
    if (term !== null) {
      addTerm(term, ORDINARY_TERM_WEIGHT);
    }
  }
  return termWeights;
}

function parseQuantity(match: RegExpMatchArray): Quantity {
  const [, currencySign, digits = '', percentSign, scale = ''] = match;
  const multiplier = MULTIPLIER_BY_INITIAL.get(scale.charAt(0).toLowerCase()) ?? 1;
  const value = Number(digits.replaceAll(',', '')) * multiplier;
  if (percentSign) {
    return { value, unit: 'percent' };
  }
  return { value, unit: currencySign ? 'money' : 'count' };
}
