import { compile } from 'html-to-text';

const MAX_HTML_LENGTH = 20_000;
const MAX_HTML_DEPTH = 50;
const LITERAL_LESS_THAN_PATTERN = /<(?![^<>]*>)/g;
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Surrogate}\u00ad\u200b]/gu;
const SKIPPED_ELEMENTS = ['img', 'figure', 'hr', 'script', 'style', 'iframe'];
const UNDECORATED_ELEMENTS = 'h1 h2 h3 h4 h5 h6 blockquote ul ol li td th'.split(' ');

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    { selector: 'a', format: 'inline' },
    ...SKIPPED_ELEMENTS.map((selector) => ({ selector, format: 'skip' })),
    ...UNDECORATED_ELEMENTS.map((selector) => ({ selector, format: 'block' })),
  ],
});

/** Returns the text of `html` on one line, with entities decoded. */
export function toPlainText(html = ''): string {
  const escapedHtml = html.replace(LITERAL_LESS_THAN_PATTERN, '&lt;');
  const text = convertHtml(escapedHtml.slice(0, MAX_HTML_LENGTH));
  return removeUnprintable(text.replace(/\s+/g, ' ')).normalize().trim();
}

/** Removes what cannot be displayed, which includes what PostgreSQL cannot store. */
export function removeUnprintable(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, '');
}

/** Shortens `text` to at most `maxLength` characters, at a word boundary where one is near. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return text.slice(0, maxLength).replace(/[,.;:]? \S{0,30}$|.$/u, '…');
}
