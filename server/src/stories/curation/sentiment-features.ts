import { SENTIMENT_TERMS } from './lexicons/sentiment-terms.js';
import type { Features } from './linear-model.js';
import { findPhrases, type PhraseMatch } from './phrases.js';
import { splitStems, stemPhrase } from './stems.js';

/** A modifier applies to a term with at most this many words between them. */
const MAX_MODIFIER_DISTANCE = 3;
/** Smaller than a lexicon feature's 1, so that the L2 penalty restrains single words more. */
const NGRAM_VALUE = 0.3;

const MODIFIER_CATEGORIES = new Set(['negation', 'cancellation', 'concession']);

const CATEGORY_BY_TERM = new Map(
  Object.entries(SENTIMENT_TERMS).flatMap(([category, terms]) =>
    terms.map((term) => [stemPhrase(term), category] as const),
  ),
);

/** Changing the features or the lexicon requires `npm run train:sentiment`. */
export function extractSentimentFeatures(title: string): Features {
  const stems = splitStems(title);
  const features = new Map(listNgrams(stems).map((ngram) => [ngram, NGRAM_VALUE]));
  for (const name of listLexiconFeatures(stems)) {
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
function listLexiconFeatures(stems: string[]): string[] {
  const terms = findPhrases(stems, CATEGORY_BY_TERM);
  const names = terms.flatMap((term, index) => {
    const previousTerm = terms[index - 1];
    if (!previousTerm || !areClose(previousTerm, term)) {
      return [`term:${term.value}`];
    }
    const pairName = `pair:${previousTerm.value}+${term.value}`;
    return MODIFIER_CATEGORIES.has(previousTerm.value)
      ? [pairName]
      : [pairName, `term:${term.value}`];
  });
  return [...names, `first:${terms[0]?.value ?? 'none'}`];
}

function areClose(first: PhraseMatch<string>, second: PhraseMatch<string>): boolean {
  return second.startIndex - first.endIndex <= MAX_MODIFIER_DISTANCE;
}
