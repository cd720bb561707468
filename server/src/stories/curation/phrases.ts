const MAX_PHRASE_WORD_COUNT = 6;

export interface PhraseMatch<Value> {
  value: Value;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Splits a comma-separated list, the format of the files in `lexicons/`. */
export function parseList(text: string): string[] {
  return text
    .split(',')
    .map((entry) => entry.trim().replace(/\s+/g, ' '))
    .filter((entry) => entry !== '');
}

/**
 * Finds the keys of `phrases` (words joined by spaces) in `words`, from left to right.
 * The longest phrase wins and matches do not overlap.
 */
export function findPhrases<Value>(
  words: string[],
  phrases: ReadonlyMap<string, Value>,
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const match = findLongestPhrase(words, startIndex, phrases);
    if (match) {
      matches.push(match);
    }
    startIndex = match?.endIndex ?? startIndex + 1;
  }
  return matches;
}

function findLongestPhrase<Value>(
  words: string[],
  startIndex: number,
  phrases: ReadonlyMap<string, Value>,
): PhraseMatch<Value> | undefined {
  const maxEndIndex = Math.min(words.length, startIndex + MAX_PHRASE_WORD_COUNT);
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
    const value = phrases.get(words.slice(startIndex, endIndex).join(' '));
    if (value !== undefined) {
      return { value, startIndex, endIndex };
    }
  }
  return undefined;
}
