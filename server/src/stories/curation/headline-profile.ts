import { isDictionaryWord } from './dictionary.js';
import { classifyEvent, isRecurringColumn, isSevereReport, isSpeculation } from './event-type.js';
import { FREQUENT_NAME_GROUPS, JARGON_GROUPS, NAME_GROUPS } from './lexicons/entity-terms.js';
import {
  GENERIC_WORDS,
  REWRITE_RULES,
  STOP_WORDS,
  SYNONYM_GROUPS,
  TOPIC_WORDS,
} from './lexicons/merge-terms.js';
import { findPhrases } from './phrases.js';
import { findQuantities, type Quantity, removeQuantities } from './quantities.js';
import { splitWords, stemPhrase, stemWord } from './stems.js';

/** A title reduced to what identifies its event. */
export interface HeadlineProfile {
  /** Stems, with synonyms unified, and how strongly each identifies an event. */
  termWeights: Map<string, number>;
  /** Listed names and terms that the dictionary lacks, in title order. */
  names: string[];
  quantities: Quantity[];
  totalWeight: number;
  isColumn: boolean;
  isPriceCommentary: boolean;
  isSevereReport: boolean;
  isSpeculation: boolean;
}

const GENERIC_TERM_WEIGHT = 0.3;
const TOPIC_TERM_WEIGHT = 0.6;
const ORDINARY_TERM_WEIGHT = 1;
const NAME_WEIGHT = 1.5;
export const QUANTITY_WEIGHT = 1.5;

const LISTED_TERM_WEIGHTS = new Map<string, number>([
  ...GENERIC_WORDS.map((word) => [stemPhrase(word), GENERIC_TERM_WEIGHT] as const),
  ...TOPIC_WORDS.map((word) => [stemPhrase(word), TOPIC_TERM_WEIGHT] as const),
  ...NAME_GROUPS.flat().map((name) => [stemPhrase(name), NAME_WEIGHT] as const),
]);

/** Maps a phrase to the term that it is compared as, or to null when it is a stop word. */
const REPLACEMENTS = new Map<string, string | null>([
  ...STOP_WORDS.map((phrase) => [stemPhrase(phrase), null] as const),
  ...[...SYNONYM_GROUPS, ...JARGON_GROUPS, ...FREQUENT_NAME_GROUPS, ...NAME_GROUPS].flatMap(
    (group) => group.map((phrase) => [stemPhrase(phrase), stemPhrase(group[0] ?? phrase)] as const),
  ),
]);

export function buildHeadlineProfile(title: string): HeadlineProfile {
  const text = rewriteTitle(title);
  const termWeights = weighTerms(splitWords(removeQuantities(text)));
  const quantities = findQuantities(text);
  const totalTermWeight = [...termWeights.values()].reduce((sum, weight) => sum + weight, 0);
  return {
    termWeights,
    names: [...termWeights.keys()].filter((term) => termWeights.get(term) === NAME_WEIGHT),
    quantities,
    totalWeight: totalTermWeight + QUANTITY_WEIGHT * quantities.length,
    isColumn: isRecurringColumn(title),
    isPriceCommentary: classifyEvent(title) === 'price_commentary',
    isSevereReport: isSevereReport(title),
    isSpeculation: isSpeculation(title),
  };
}

function rewriteTitle(title: string): string {
  return REWRITE_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    title,
  );
}

function weighTerms(words: string[]): Map<string, number> {
  const replacements = findPhrases(words.map(stemWord), REPLACEMENTS);
  const termWeights = new Map<string, number>();
  const addTerm = (term: string, weight: number): void => {
    termWeights.set(term, LISTED_TERM_WEIGHTS.get(term) ?? weight);
  };
  for (const [index, word] of words.entries()) {
    const replacement = replacements.find(
      (match) => index >= match.startIndex && index < match.endIndex,
    );
    if (!replacement) {
      addTerm(stemWord(word), isDictionaryWord(word) ? ORDINARY_TERM_WEIGHT : NAME_WEIGHT);
    } else if (replacement.value !== null) {
      addTerm(replacement.value, ORDINARY_TERM_WEIGHT);
    }
  }
  return termWeights;
}
