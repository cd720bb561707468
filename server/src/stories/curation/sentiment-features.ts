import { SENTIMENT_TERMS } from './lexicons/sentiment-terms.js';
import type { Features } from './linear-model.js';
import { findPhrases, type PhraseMatch } from './phrases.js';
import { splitStems, stemPhrase } from './stems.js';

/** A modifier applies to a term with at most this many words between them. */
const MAX_MODIFIER_DISTANCE = 3;
/** Smaller than a lexicon feature's 1, so that the L2 penalty restrains single words more. */
const NGRAM_VALUE = 0.3;

const MODIFIER_CATEGORIES = new Set(['negation', 'cancellation', 'concession', 'remedy']);
const TREND_CATEGORIES = new Set(['rise', 'fall', 'cancellation']);
const ADVERSE_CATEGORIES = new Set(['crash', 'harm', 'enforcement', 'pessimism', 'burden']);

/** Matches "despite the ban", "after the crash" and whatever precedes "but". */
const BACKGROUND_CLAUSE_PATTERN =
  /\b(?:after|although|amid|despite|even as|following|in spite of)\b.*?(?:[,:;] |$)|^.*\bbut\b/gi;

const CATEGORY_BY_TERM = new Map(
  Object.entries(SENTIMENT_TERMS).flatMap(([category, terms]) =>
    terms.map((term) => [stemPhrase(term), category] as const),
  ),
);

/** Changing the features or the lexicon requires `npm run train:sentiment`. */
export function extractSentimentFeatures(title: string): Features {
  const features = new Map(listNgrams(splitStems(title)).map((ngram) => [ngram, NGRAM_VALUE]));
  for (const name of [...listMainClauseFeatures(title), ...listBackgroundFeatures(title)]) {
    features.set(name, (features.get(name) ?? 0) + 1);
  }
  if (title.includes('?')) {
    features.set('form:question', 1);
  }
  return features;
}

function listNgrams(stems: string[]): string[] {
  const unigrams = stems.map((stem) => (/^\d/.test(stem) ? '#' : stem));
  const bigrams = unigrams.slice(1).map((unigram, index) => `${unigrams[index]} ${unigram}`);
  return [...unigrams, ...bigrams];
}

/** A pair of categories lets the model learn that "outflows surge" is not a rise. */
function listMainClauseFeatures(title: string): string[] {
  const terms = findTerms(title.replace(BACKGROUND_CLAUSE_PATTERN, ' '));
  const standaloneTerms = new Set(terms);
  const pairNames: string[] = [];
  for (const [index, term] of terms.entries()) {
    const previousTerm = terms[index - 1];
    if (!previousTerm || !areClose(previousTerm, term)) {
      continue;
    }
    pairNames.push(`pair:${previousTerm.value}+${term.value}`);
    if (isCompound(previousTerm.value, term.value)) {
      standaloneTerms.delete(previousTerm);
      standaloneTerms.delete(term);
    }
  }
  const categories = [...standaloneTerms].map((term) => term.value);
  const termNames = categories.map((category) => `term:${category}`);
  return [...pairNames, ...termNames, `first:${categories[0] ?? 'none'}`];
}

function listBackgroundFeatures(title: string): string[] {
  const clauses = title.match(BACKGROUND_CLAUSE_PATTERN) ?? [];
  return clauses.flatMap(findTerms).map((term) => `background:${term.value}`);
}

function findTerms(text: string): PhraseMatch<string>[] {
  return findPhrases(splitStems(text), CATEGORY_BY_TERM);
}

/** True when neither category keeps its own polarity: "not approved", "losses fall". */
function isCompound(firstCategory: string, secondCategory: string): boolean {
  return (
    MODIFIER_CATEGORIES.has(firstCategory) ||
    (ADVERSE_CATEGORIES.has(firstCategory) && TREND_CATEGORIES.has(secondCategory)) ||
    (firstCategory === 'fall' && secondCategory === 'enforcement')
  );
}

function areClose(first: PhraseMatch<string>, second: PhraseMatch<string>): boolean {
  return second.startIndex - first.endIndex <= MAX_MODIFIER_DISTANCE;
}
