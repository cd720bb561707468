import { describe, expect, it } from 'vitest';
import { cleanFeed } from '../../src/stories/feeds/clean-feed.js';
import { parseFeedXml } from '../../src/stories/feeds/parse-feed.js';
import { buildRss, type ItemElements } from '../support/feeds.js';

function readItems(xml: string) {
  return cleanFeed(parseFeedXml(xml), 'https://alpha.example/feed').items;
}

function readContents(...items: ItemElements[]) {
  return readItems(buildRss(items)).map(({ content }) => content);
}

describe('feed formats', () => {
  it.each([
    [
      'RSS with a permalink and an empty description',
      `<rss version="2.0"><channel><item>
        <title>Fund opens</title><guid>https://alpha.example/a</guid><description/>
        <content:encoded>Details</content:encoded><pubDate>Mon, 15 Jun 2026 12:00:00 GMT</pubDate>
      </item></channel></rss>`,
    ],
    [
      'Atom with an enclosure',
      `<feed xmlns="http://www.w3.org/2005/Atom"><entry>
        <title>Fund opens</title><summary>Details</summary>
        <link rel="enclosure" href="https://alpha.example/a.png"/><link href="/a"/>
        <published>2026-06-15T12:00:00Z</published><updated>2026-06-15T13:00:00Z</updated>
      </entry></feed>`,
    ],
    [
      'RDF',
      `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/">
        <channel><title>Alpha</title></channel>
        <item>
          <title>Fund opens</title><link>https://alpha.example/a</link>
          <description>Details</description><dc:date>2026-06-15T12:00:00Z</dc:date>
        </item>
      </rdf:RDF>`,
    ],
  ])('reads %s', (_format, xml) => {
    expect(readItems(xml)).toMatchObject([
      {
        content: { title: 'Fund opens', summary: 'Details', url: 'https://alpha.example/a' },
        declaredAt: new Date('2026-06-15T12:00:00Z'),
      },
    ]);
  });
});

describe('item text', () => {
  it.each([
    ['SEC&#8217;s plan', 'SEC’s plan'],
    ['SEC&amp;#8217;s plan', 'SEC’s plan'],
    ['<![CDATA[SEC&#8217;s <b>plan</b>]]>', 'SEC’s plan'],
    ['S&P 500', 'S&P 500'],
    ['Why BTC&lt;ETH now', 'Why BTC<ETH now'],
    [' Fund\n\t&nbsp;op\0ens ', 'Fund opens'],
  ])('cleans the title %j', (title, expected) => {
    expect(readContents({ title })).toMatchObject([{ title: expected }]);
  });

  it.each([
    ['<img src="a.png" alt="Chart"><h2>One</h2><p>See <a href="/b">two</a>.</p>', 'One See two.'],
    ['<script>track()</script><ul><li>One</li><li>two</li></ul>', 'One two'],
    ['<p>Details.</p><p>The post Fund opens appeared first on Alpha.</p>', 'Details.'],
    ['<p>Alpha</p><p>Fund opens</p><p>Details.</p>', 'Details.'],
  ])('cleans the summary %j', (html, expected) => {
    const item = { title: 'Fund opens', description: `<![CDATA[${html}]]>` };

    expect(readContents(item)).toMatchObject([{ summary: expected }]);
  });

  it('shortens a long summary at a word boundary', () => {
    const [content] = readContents({ description: 'holders '.repeat(100) });

    expect(content?.summary).toMatch(/^(holders ){36}holders…$/);
  });

  it('removes only tracking parameters from a link', () => {
    const contents = readContents({ link: 'https://alpha.example/?p=7&amp;utm_medium=rss' });

    expect(contents).toMatchObject([{ url: 'https://alpha.example/?p=7' }]);
  });
});

describe('item selection', () => {
  it.each([
    { title: '' },
    { link: undefined },
    { link: 'javascript:alert(1)' },
    { link: 'https://' },
    { category: 'Sponsored' },
    { category: 'Press Releases' },
    { 'dc:creator': 'Chainwire' },
    { link: 'https://alpha.example/press-releases/token-sale' },
    { title: '[Sponsored] Token sale opens' },
    { title: 'Press release: Token sale opens' },
    { description: 'Sponsored by Tillpoint. The sale opens today.' },
  ])('drops only the item with %j', (item) => {
    expect(readContents(item, { title: 'Fund opens' })).toMatchObject([{ title: 'Fund opens' }]);
  });

  it.each(['State-sponsored hackers target wallets', 'Fake press release lifts Litecoin'])(
    'keeps %j',
    (title) => {
      expect(readContents({ title })).toHaveLength(1);
    },
  );
});
