import { buildCoinIndex, type CoinIndexEntry, type TaggableCoin } from './coin-index.js';
import { isDictionaryWord } from './dictionary.js';
import {
  AMBIGUOUS_NAMES,
  CLAUSE_OPENERS,
  COIN_CONTEXT_NOUNS,
  COIN_CONTEXT_VERBS,
  COMMON_ABBREVIATIONS,
  EMPHASIS_WORDS,
  ESTABLISHED_NAMES,
  LIST_CONNECTORS,
  MARKET_WORDS,
} from './lexicons/coin-terms.js';
import { findPhrases, type PhraseMatch } from './phrases.js';
import {
  detectLetterCase,
  isCapitalized,
  isUpperCase,
  type LetterCase,
  type TitleToken,
  tokenizeTitle,
} from './title-tokens.js';

/** Returns the ids of the coins that `title` names, in order of first mention. */
export type CoinTagger = (title: string) => string[];

/** A phrase of the title that equals a coin's name or symbol. */
interface Mention extends CoinIndexEntry, TitleToken {
  startIndex: number;
  endIndex: number;
  previousWord: string;
  nextWord: string;
}

export function createCoinTagger(coins: TaggableCoin[]): CoinTagger {
  const index = buildCoinIndex(coins);
  return (title) => {
    const tokens = tokenizeTitle(title);
    const letterCase = detectLetterCase(tokens);
    const words = tokens.map((token) => token.lowerCaseText);
    const mentions = findPhrases(words, index).map((match) => createMention(match, tokens));
    const certainMentions = mentions.filter((mention) => resolveCoin(mention, letterCase));
    const coinIds = mentions.flatMap((mention) => {
      const coin =
        resolveCoin(mention, letterCase) ?? resolveListItem(mention, certainMentions, words);
      return coin ? [coin.id] : [];
    });
    return [...new Set(coinIds)];
  };
}

function createMention(match: PhraseMatch<CoinIndexEntry>, tokens: TitleToken[]): Mention {
  const { value, startIndex, endIndex } = match;
  const text = tokens
    .slice(startIndex, endIndex)
    .map((token) => token.text)
    .join(' ');
  return {
    ...value,
    text,
    lowerCaseText: text.toLowerCase(),
    separator: tokens[startIndex]?.separator ?? '',
    startIndex,
    endIndex,
    previousWord: tokens[startIndex - 1]?.text ?? '',
    nextWord: tokens[endIndex]?.text ?? '',
  };
}

function resolveCoin(mention: Mention, letterCase: LetterCase): TaggableCoin | undefined {
  if (mention.coinBySymbol && isUsedAsSymbol(mention, letterCase)) {
    return mention.coinBySymbol;
  }
  if (mention.coinByName && isUsedAsName(mention, letterCase)) {
    return mention.coinByName;
  }
  return undefined;
}

function isUsedAsSymbol(mention: Mention, letterCase: LetterCase): boolean {
  const { text, lowerCaseText, separator } = mention;
  const isCashtag = separator.endsWith('$') && /^\p{L}/u.test(text);
  if (isCashtag) {
    return true;
  }
  if (!isWrittenAsSymbol(mention)) {
    return false;
  }
  if (!isDictionaryWord(text)) {
    return true;
  }
  if (separator.endsWith('(') || hasContextNoun(mention)) {
    return true;
  }
  return letterCase !== 'upper' && !EMPHASIS_WORDS.has(lowerCaseText);
}

/** Symbols are written in capitals ("SOL") or with inner capitals ("stETH", "USDe"). */
function isWrittenAsSymbol({ text, lowerCaseText }: Mention): boolean {
  return /\S\p{Lu}/u.test(text) && !COMMON_ABBREVIATIONS.has(lowerCaseText);
}

function isUsedAsName(mention: Mention, letterCase: LetterCase): boolean {
  const { text, lowerCaseText } = mention;
  const isAmbiguous = isDictionaryWord(text) || AMBIGUOUS_NAMES.has(lowerCaseText);
  if (!isAmbiguous) {
    const isOrdinaryPhrase = text.split(' ').every(isDictionaryWord);
    return !isOrdinaryPhrase || text !== lowerCaseText;
  }
  if (ESTABLISHED_NAMES.has(lowerCaseText)) {
    return true;
  }
  if (!isCapitalized(text)) {
    return false;
  }
  if (mention.nextWord.toLowerCase() === mention.coinByName?.symbol.toLowerCase()) {
    return true;
  }
  if (MARKET_WORDS.has(lowerCaseText)) {
    return isClauseStart(mention) && hasContextNoun(mention);
  }
  return hasContextNoun(mention) || isClauseSubject(mention) || isProperNoun(mention, letterCase);
}

function hasContextNoun(mention: Mention): boolean {
  return COIN_CONTEXT_NOUNS.has(mention.nextWord.toLowerCase());
}

function isClauseStart(mention: Mention): boolean {
  return mention.startIndex === 0 || CLAUSE_OPENERS.has(mention.previousWord.toLowerCase());
}

function isClauseSubject(mention: Mention): boolean {
  const nextWord = mention.nextWord.toLowerCase();
  const isPossessive = nextWord === 's';
  return isClauseStart(mention) && (isPossessive || COIN_CONTEXT_VERBS.has(nextWord));
}

/** True when the title's style does not explain the capitals and the name is a single word. */
function isProperNoun(mention: Mention, letterCase: LetterCase): boolean {
  if (isUpperCase(mention.text)) {
    return letterCase !== 'upper' && isWrittenAsSymbol(mention);
  }
  const isPartOfLongerName = isCapitalized(mention.previousWord) || isCapitalized(mention.nextWord);
  return letterCase === 'sentence' && !isClauseStart(mention) && !isPartOfLongerName;
}

/** An ambiguous word is a coin when it is listed with one: "Sei, Stacks and Solana". */
function resolveListItem(
  mention: Mention,
  certainMentions: Mention[],
  words: string[],
): TaggableCoin | undefined {
  const isListed = certainMentions.some(
    (other) => areListNeighbors(other, mention, words) || areListNeighbors(mention, other, words),
  );
  if (!isListed || !isCapitalized(mention.text)) {
    return undefined;
  }
  if (mention.coinBySymbol && isWrittenAsSymbol(mention)) {
    return mention.coinBySymbol;
  }
  return MARKET_WORDS.has(mention.lowerCaseText) ? undefined : mention.coinByName;
}

function areListNeighbors(first: Mention, second: Mention, words: string[]): boolean {
  const wordsBetween = words.slice(first.endIndex, second.startIndex);
  return wordsBetween.length > 0 && wordsBetween.every((word) => LIST_CONNECTORS.has(word));
}
