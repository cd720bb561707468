import { toPlainText, truncateText } from './plain-text.js';

const MAX_NAME_LENGTH = 60;
/** Includes the comma, which separates the values of the `sources` filter. */
const SEPARATOR_PATTERN = /: | [-–—»•·] |[|｜,]/;
const GENERIC_TITLE_PATTERN = /^((all|latest|top|news|stories|rss|feed) ?)*$/i;

/** Picks the publisher's name out of a feed title that may also hold a slogan or a section. */
export function extractPublisherName(feedTitle: string | undefined, siteHost: string): string {
  const segments = toPlainText(feedTitle)
    .split(SEPARATOR_PATTERN)
    .map((segment) => segment.trim().replace(/\.com News$/, ''))
    .filter((segment) => !GENERIC_TITLE_PATTERN.test(segment));
  const hostLabels = siteHost.replaceAll('-', '').split('.');
  const siteName = segments.find((segment) =>
    hostLabels.includes(segment.toLowerCase().replaceAll(' ', '')),
  );
  return truncateText(siteName ?? segments[0] ?? siteHost, MAX_NAME_LENGTH);
}
