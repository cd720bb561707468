const EPOCH_SECONDS_PATTERN = /^\d{10}$/;
const EPOCH_MS_PATTERN = /^\d{13}$/;
const WEEKDAY_PATTERN = /^\p{L}+\.?,\s*/u;
const YEAR_FIRST_PATTERN = /^\d{4}[-/]\d\d[-/]\d\d/;
const MONTH_NAME_PATTERN =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\b.{1,6}\d\d(?![:\d])/i;
const ZONELESS_PATTERN = /^[^:]*$|[T\s]\d\d?:[\d:.]+(\s*[AP]M)?$/i;
const MAX_DATE_LENGTH = 100;

/**
 * Reads ISO 8601, a date with an English month name, or an epoch time. A time without a zone is
 * UTC. Returns null for anything else, such as the ambiguous `01/02/2026`.
 */
export function parseFeedDate(text = ''): Date | null {
  const epochMs = parseEpochMs(text.slice(0, MAX_DATE_LENGTH).replace(WEEKDAY_PATTERN, ''));
  // Publishing systems print an unset date as 1970 or earlier.
  return epochMs > 0 ? new Date(epochMs) : null;
}

function parseEpochMs(text: string): number {
  if (EPOCH_SECONDS_PATTERN.test(text)) {
    return Number(text) * 1000;
  }
  if (EPOCH_MS_PATTERN.test(text)) {
    return Number(text);
  }
  // `Date.parse` finds a date in almost any text that holds a number.
  if (!YEAR_FIRST_PATTERN.test(text) && !MONTH_NAME_PATTERN.test(text)) {
    return Number.NaN;
  }
  if (ZONELESS_PATTERN.test(text)) {
    return Date.parse(`${text.replace(/(?<=\d)T/, ' ')} UTC`);
  }
  return Date.parse(text);
}
