const COMBINING_MARK_PATTERN = /\p{M}/gu;
const POSSESSIVE_OR_APOSTROPHE_PATTERN = /(?<=[\p{L}\p{N}.])['’]s\b|['’]/gu;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d),(?=\d)/g;
const ABBREVIATION_DOT_PATTERN = /(?<=\b[a-z])\.(?=[a-z]\b)/g;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const TERM_PATTERN = /[\p{L}\p{N}]{1,40}/gu;

/**
 * Splits `text` into lower-case terms of letters and digits, without accents.
 * Each character of a script that is written without spaces is one term.
 */
export function extractSearchTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(POSSESSIVE_OR_APOSTROPHE_PATTERN, '')
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
    .replace(ABBREVIATION_DOT_PATTERN, '')
    .replace(UNSPACED_SCRIPT_PATTERN, ' $& ');
  return normalizedText.match(TERM_PATTERN) ?? [];
}
