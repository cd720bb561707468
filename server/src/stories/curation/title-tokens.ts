import { isDictionaryWord } from './dictionary.js';

/** A word, or a punctuation mark that separates clauses or list items. */
export interface TitleToken {
  text: string;
  lowerCaseText: string;
  /** The other characters between the previous token and this one. */
  separator: string;
}

export type LetterCase = 'sentence' | 'title' | 'upper';

const TOKEN_PATTERN = /(.*?)([\p{L}\p{N}]+|[,:;?!|–—&/])/gsuy;

/** Title Case leaves shorter words, such as "from" and "with", in lower case. */
const MIN_CASED_WORD_LENGTH = 5;

export function tokenizeTitle(title: string): TitleToken[] {
  return Array.from(title.matchAll(TOKEN_PATTERN), ([, separator = '', text = '']) => ({
    text,
    lowerCaseText: text.toLowerCase(),
    separator,
  }));
}

export function isCapitalized(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}

export function isUpperCase(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

/** Only dictionary words count, because names and symbols have capitals in any style. */
export function detectLetterCase(tokens: TitleToken[]): LetterCase {
  const words = tokens.map((token) => token.text).filter(isDictionaryWord);
  const longWords = words.filter((word) => word.length >= MIN_CASED_WORD_LENGTH);
  if (words.length > 1 && words.every((word) => word.length === 1 || isUpperCase(word))) {
    return 'upper';
  }
  const lowerCaseCount = longWords.filter((word) => !isCapitalized(word)).length;
  return lowerCaseCount > longWords.length / 3 ? 'sentence' : 'title';
}
