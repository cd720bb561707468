import { type SQL, sql } from 'drizzle-orm';
import { extractSearchTerms } from './search-terms.js';
import { getEpochWeek } from './story-week.js';

// A GIN index reads every match of a prefix before it applies any other condition. Each lexeme
// therefore starts with its story's week, which limits that read to one week of stories.

/** More than the weeks that a story is kept for, and short enough to repeat in every lexeme. */
const WEEK_CYCLE_LENGTH = 100;
/** A prefix this short matches too many words even in one week, so it is a lexeme of its own. */
const STORED_PREFIX_LENGTHS = [1, 2];
const WEEK_PLACEHOLDER = '#';

/** Returns the `tsvector` literal under which a story with these `texts` is found. */
export function buildSearchVector(texts: string[], publishedAt: Date): string {
  const week = getEpochWeek(publishedAt) % WEEK_CYCLE_LENGTH;
  const lexemes = texts
    .flatMap(extractSearchTerms)
    .flatMap((term) => [
      `${week}_${term}`,
      ...STORED_PREFIX_LENGTHS.map((length) => `${week}~${term.slice(0, length)}`),
    ]);
  return [...new Set(lexemes)].join(' ');
}

/** Builds a `tsquery` for the stories of `week` that needs every term, the last as a prefix. */
export function buildSearchQuery(text: string, week: SQL): SQL {
  const operands = extractSearchTerms(text).map((term, index, terms) => {
    if (index < terms.length - 1) {
      return `_${term}`;
    }
    return STORED_PREFIX_LENGTHS.includes(term.length) ? `~${term}` : `_${term}:*`;
  });
  const template = operands.map((operand) => WEEK_PLACEHOLDER + operand).join(' & ');
  return sql`replace(${template}, ${WEEK_PLACEHOLDER}, (${week} % ${WEEK_CYCLE_LENGTH})::text)::tsquery`;
}
