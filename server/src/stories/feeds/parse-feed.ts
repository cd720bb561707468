import { type AtomFeed, parseFeed, type RssFeed } from 'feedsmith';

const ENTITY_DECLARATION_PATTERN = /^[^[]*<!DOCTYPE[^[<>]*\[[^\]]*<!ENTITY/i;
const ROOT_END_TAG_PATTERN = /<\/(\w+:)?(rss|feed|rdf)\s*>/i;

/** An item as its publisher wrote it: any field may be missing, and text may hold HTML. */
export interface RawItem {
  guid?: string;
  link?: string;
  title?: string;
  description?: string;
  content?: string;
  date?: string;
  /** The names of its categories and authors. */
  labels: (string | undefined)[];
}

export interface RawFeed {
  title?: string;
  siteUrl?: string;
  ttlMinutes?: number;
  items: RawItem[];
}

/** Reads RSS, RDF or Atom into one shape. Throws an error that names the cause otherwise. */
export function parseFeedXml(xml: string): RawFeed {
  if (ENTITY_DECLARATION_PATTERN.test(xml)) {
    throw new Error('The feed declares XML entities, which are not expanded');
  }
  const { format, feed } = parseFeed(xml);
  if (format === 'json') {
    throw new Error('The response is JSON, not RSS or Atom');
  }
  // The parser accepts an incomplete document, and a validator would reject a whole feed for one
  // unescaped ampersand.
  if (!ROOT_END_TAG_PATTERN.test(xml)) {
    throw new Error('The feed is truncated: its root element is not closed');
  }
  return format === 'atom' ? readAtomFeed(feed) : readRssFeed(feed);
}

function readRssFeed(feed: RssFeed.Feed<string>): RawFeed {
  return {
    title: feed.title,
    siteUrl: feed.link,
    // `sy:updatePeriod` is ignored: WordPress declares "hourly" however often a site publishes.
    ttlMinutes: feed.ttl,
    items: (feed.items ?? []).map(readRssItem),
  };
}

function readRssItem(item: RssFeed.Item<string>): RawItem {
  const { guid, atom, dc, categories = [], authors = [] } = item;
  const isPermalink = guid?.isPermaLink !== false && URL.canParse(guid?.value ?? '');
  const permalink = isPermalink ? guid?.value : undefined;
  return {
    guid: guid?.value,
    link: item.link ?? findPageLink(atom?.links) ?? permalink,
    title: item.title,
    description: item.description,
    content: item.content?.encoded,
    date: item.pubDate ?? dc?.dates?.[0] ?? atom?.published ?? atom?.updated,
    labels: [...categories, ...authors].map(({ name }) => name).concat(dc?.creators),
  };
}

function readAtomFeed(feed: AtomFeed.Feed<string>): RawFeed {
  return {
    title: feed.title?.value,
    siteUrl: findPageLink(feed.links),
    items: (feed.entries ?? []).map(readAtomEntry),
  };
}

function readAtomEntry(entry: AtomFeed.Entry<string>): RawItem {
  const { categories = [], authors = [] } = entry;
  return {
    guid: entry.id,
    link: findPageLink(entry.links),
    title: entry.title?.value,
    description: entry.summary?.value,
    content: entry.content?.value,
    date: entry.published ?? entry.updated,
    labels: [...categories.map(({ term }) => term), ...authors.map(({ name }) => name)],
  };
}

function findPageLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  return links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
}
