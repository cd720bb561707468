import { generateAtomFeed, generateRssFeed } from 'feedsmith';
import type { Publisher } from './publishers.js';
import type { Article } from './sample-stories.js';

export function renderFeed(publisher: Publisher, articles: Article[], origin: string): string {
  // The server tells publishers apart by the host of their site.
  const siteUrl = `https://${publisher.slug}.example/`;
  const articlesUrl = `${origin}/news/${publisher.slug}/articles`;
  if (publisher.format === 'atom') {
    return generateAtomFeed({
      id: siteUrl,
      title: { value: publisher.name },
      updated: articles[0]?.publishedAt ?? new Date(0),
      links: [{ href: siteUrl }],
      entries: articles.map(({ storyId, title, summary, publishedAt }) => ({
        id: siteUrl + storyId,
        title: { value: title },
        summary: { value: summary },
        links: [{ href: `${articlesUrl}/${storyId}` }],
        updated: publishedAt,
      })),
    });
  }
  return generateRssFeed({
    title: publisher.name,
    link: siteUrl,
    description: 'Sample news',
    items: articles.map(({ storyId, title, summary, publishedAt }) => ({
      guid: { value: storyId, isPermaLink: false },
      title,
      description: summary,
      link: `${articlesUrl}/${storyId}?utm_source=rss`,
      pubDate: publishedAt,
    })),
  });
}

export function renderArticlePage({ publisher, title, summary, publishedAt }: Article): string {
  return [
    `${publisher.name}, ${publishedAt.toUTCString()}`,
    title,
    summary,
    'This is a sample story. The publisher and the event are fictional.',
  ].join('\n\n');
}
