/**
 * Removes inflection only, so that "surges", "surged" and "surging" are equal. A Porter stemmer
 * also removes derivation, which conflates "liquidity" with "liquidated".
 */
export function stemWord(word: string): string {
  return word
    .replace(/(?<=..)ie[sd]$/, 'y')
    .replace(/(?<=..[^su])s$/, '')
    .replace(/(?<=...)(?<=[aeiouy].*)(?:(?<!e)ed|ing)$/, '')
    .replace(/(?<=..)([bdglmnprt])\1$/, '$1')
    .replace(/(?<=...)e$/, '');
}

/** Returns lower-case words, without possessives and with "n't" expanded to "not". */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/\b\w+n['’]t\b/g, 'not')
    .replace(/['’]s\b/g, '')
    .replace(/\bu\.([sk])\b/g, 'u$1');
  return normalizedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function splitStems(text: string): string[] {
  return splitWords(text).map(stemWord);
}

export function stemPhrase(phrase: string): string {
  return splitStems(phrase).join(' ');
}
