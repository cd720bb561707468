import type { PublisherRow, StorySourceRow } from '../stories.tables.js';
import { getSiteHost, parseWebUrl, toCanonicalUrl } from './article-url.js';
import { parseFeedDate } from './feed-date.js';
import type { RawFeed, RawItem } from './parse-feed.js';
import { removeUnprintable, toPlainText, truncateText } from './plain-text.js';
import { isPromotion } from './promotion.js';
import { extractPublisherName } from './publisher-name.js';

const MAX_ITEM_COUNT = 1000;
const MAX_TEXT_LENGTH = 300;
const WORDPRESS_FOOTER_PATTERN =
  / ?(The|This) post .{1,300} (appeared first|first appeared) on .*$/;

export type ItemContent = Pick<
  StorySourceRow,
  'guid' | 'url' | 'canonicalUrl' | 'title' | 'summary'
>;

export interface FeedItem {
  content: ItemContent;
  /** Null when the date is missing or unreadable. */
  declaredAt: Date | null;
}

export interface Feed {
  publisher: PublisherRow;
  items: FeedItem[];
}

/** Leaves out promotions, and items without a title or a web link. */
export function cleanFeed(feed: RawFeed, feedUrl: string): Feed {
  // The rest of `feedUrl` may hold a credential, which a relative link would inherit.
  const { origin } = new URL(feedUrl);
  const siteUrl = parseWebUrl(feed.siteUrl, origin) ?? new URL(origin);
  const siteHost = getSiteHost(siteUrl);
  const publisher = { id: siteHost, name: extractPublisherName(feed.title, siteHost) };
  return {
    publisher,
    items: feed.items
      .slice(0, MAX_ITEM_COUNT)
      .map((item) => cleanItem(item, siteUrl, publisher.name))
      .filter((item) => item !== null),
  };
}

function cleanItem(item: RawItem, siteUrl: URL, publisherName: string): FeedItem | null {
  const url = parseWebUrl(item.link, siteUrl.href);
  const title = toPlainText(item.title);
  const summary = toPlainText(item.description) || toPlainText(item.content);
  if (url === null || title === '' || isPromotion({ title, summary, labels: item.labels, url })) {
    return null;
  }
  return {
    content: {
      guid: removeUnprintable(item.guid ?? '') || null,
      url: url.href,
      canonicalUrl: toCanonicalUrl(url),
      title: truncateText(title, MAX_TEXT_LENGTH),
      summary: truncateText(
        removeBoilerplate(summary, `${publisherName} ${title}`),
        MAX_TEXT_LENGTH,
      ),
    },
    declaredAt: parseFeedDate(item.date),
  };
}

/** WordPress plugins wrap a summary in a `header` and a footer that repeat the site and title. */
function removeBoilerplate(summary: string, header: string): string {
  const body = summary.startsWith(header) ? summary.slice(header.length) : summary;
  return body.replace(WORDPRESS_FOOTER_PATTERN, '').trim();
}
