import { daysInWeek, millisecondsInDay, secondsInDay } from 'date-fns/constants';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { stories, type StoryRow } from '../stories.tables.js';
import { extractSearchTerms } from './search-terms.js';

// An inverted index cannot return stories in time order, and reads every story of a common word.
// Each lexeme therefore starts with its story's week, so that a query reads one week at a time.

/** More than the weeks that a story is kept for, and short enough to repeat in every lexeme. */
const WEEK_CYCLE_LENGTH = 100;
/** A prefix this short matches too many words even in one week, so it is a lexeme of its own. */
export const MAX_STORED_PREFIX_LENGTH = 2;
const WEEK_PLACEHOLDER = '#';

/** A lexeme is the week, one of these markers and a value, such as `75cbitcoin`. */
const MARKERS = { word: 'w', prefix: 'p', coin: 'c', source: 's', label: 'l', day: 'd' };

type LexemeKind = keyof typeof MARKERS;
type IndexedColumns = Pick<StoryRow, 'publishedAt' | 'coinIds' | 'sourceNames' | 'sentimentLabel'>;

/** Returns the `tsvector` literal that indexes `story` by its columns and the words of `texts`. */
export function buildSearchVector(story: IndexedColumns, texts: string[]): string {
  const terms = texts.flatMap(extractSearchTerms);
  const prefixes = terms.flatMap((term) => [
    term.slice(0, 1),
    term.slice(0, MAX_STORED_PREFIX_LENGTH),
  ]);
  const day = Math.floor(story.publishedAt.getTime() / millisecondsInDay);
  const keys = new Set([
    ...terms.map((term) => formatKey('word', term)),
    ...prefixes.map((prefix) => formatKey('prefix', prefix)),
    ...story.coinIds.map((coinId) => formatKey('coin', coinId)),
    ...story.sourceNames.map((name) => formatKey('source', name)),
    formatKey('label', story.sentimentLabel),
    formatKey('day', String(day % daysInWeek)),
  ]);
  const week = Math.floor(day / daysInWeek) % WEEK_CYCLE_LENGTH;
  return [...keys].map((key) => `${week}${key}`).join(' ');
}

/** Builds the number of whole days from the Unix epoch to `time`. */
export function selectEpochDay(time: SQLWrapper): SQL<number> {
  return sql`floor(date_part('epoch', ${time}) / ${secondsInDay})::integer`;
}

export function selectWeek(epochDay: SQL): SQL<number> {
  return sql`(${epochDay} / ${daysInWeek})`;
}

/** Matches the stories of `epochDay`. */
export function matchDay(epochDay: SQL): SQL {
  const week = sql`${selectWeek(epochDay)} % ${WEEK_CYCLE_LENGTH}`;
  const lexeme = sql`concat(${week}, ${MARKERS.day}::text, ${epochDay} % ${daysInWeek})`;
  return sql`${stories.searchVector} @@ ${lexeme}::tsquery`;
}

/** Matches the stories of `week` that hold every word of `text`, the last as a prefix. */
export function matchWords(text: string, week: SQL): SQL {
  const keys = extractSearchTerms(text).map((term, index, terms) => {
    if (index < terms.length - 1) {
      return formatKey('word', term);
    }
    const isStoredPrefix = term.length <= MAX_STORED_PREFIX_LENGTH;
    return isStoredPrefix ? formatKey('prefix', term) : `${formatKey('word', term)}:*`;
  });
  return matchKeys(keys, '&', week);
}

/** Matches the stories of `week` with any of `values`, ignoring differences in punctuation. */
export function matchAnyLexeme(kind: LexemeKind, values: string[], week: SQL): SQL {
  const keys = values.map((value) => formatKey(kind, value));
  return matchKeys(keys, '|', week);
}

function matchKeys(keys: string[], operator: '&' | '|', week: SQL): SQL {
  const template = keys.map((key) => WEEK_PLACEHOLDER + key).join(operator);
  const weekText = sql`(${week} % ${WEEK_CYCLE_LENGTH})::text`;
  return sql`${stories.searchVector} @@ replace(${template}, ${WEEK_PLACEHOLDER}, ${weekText})::tsquery`;
}

/** Keeps only letters and digits, so `value` cannot add `tsquery` syntax. */
function formatKey(kind: LexemeKind, value: string): string {
  return MARKERS[kind] + value.replace(/[^\p{L}\p{N}]/gu, '');
}
