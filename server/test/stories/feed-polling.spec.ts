import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { buildRss, setUpNewsApp } from '../support/feeds.js';
import { getSourceHealth } from '../support/health.js';
import { listStoryTitles } from '../support/stories.js';

const { app, alpha, beta, pollFeeds } = setUpNewsApp();

function getAlphaHealth() {
  return getSourceHealth(app, 'news:1:127.0.0.1');
}

describe('a working feed', () => {
  it('keeps receiving its validators after a 304', async () => {
    const headers = { etag: '"v1"', 'last-modified': 'Mon, 15 Jun 2026 11:00:00 GMT' };
    alpha.response = { headers, body: buildRss([]) };
    await pollFeeds();
    alpha.response = { status: 304 };
    await pollFeeds();

    await pollFeeds();

    expect(alpha.requestHeaders[2]).toMatchObject({
      'if-none-match': '"v1"',
      'if-modified-since': 'Mon, 15 Jun 2026 11:00:00 GMT',
    });
  });

  it.each([
    ['<ttl>5</ttl>', '2026-06-15T12:04:59Z', 1],
    ['<ttl>5</ttl>', '2026-06-15T12:05:00Z', 2],
    ['<ttl>99999999999</ttl>', '2026-06-15T13:00:00Z', 2],
  ])('with %s has by %s been requested %i times', async (ttlXml, time, requestCount) => {
    alpha.response = { body: buildRss([], 'Alpha', ttlXml) };
    await pollFeeds();

    await pollFeeds(time);

    expect(alpha.requestHeaders).toHaveLength(requestCount);
  });

  it.each([
    ['the Content-Type header', 'text/xml; charset=ISO-8859-1', ''],
    ['the XML declaration', 'text/xml', '<?xml version="1.0" encoding="ISO-8859-1"?>'],
  ])('is decoded with the charset in %s', async (_origin, contentType, declaration) => {
    const body = Buffer.from(declaration + buildRss([{ title: 'Eleição' }]), 'latin1');
    alpha.response = { headers: { 'content-type': contentType }, body };

    await pollFeeds();

    expect(await listStoryTitles(app)).toEqual(['Eleição']);
  });
});

describe('a failing feed', () => {
  it.each([
    ['status code 403', { status: 403 }],
    ['Unrecognized feed format', { body: '<!DOCTYPE html><html><body>Wait</body></html>' }],
    ['truncated', { body: buildRss([{}]).replace('</rss>', '') }],
    ['entities', { body: `<!DOCTYPE rss [<!ENTITY a "aa">]>${buildRss([{ title: '&a;' }])}` }],
    [
      'maxContentLength',
      { headers: { 'content-encoding': 'gzip' }, body: gzipSync(Buffer.alloc(16 * 1024 * 1024)) },
    ],
  ])('shows the cause "%s" in /health', async (cause, response) => {
    alpha.response = response;

    await pollFeeds();

    expect(await getAlphaHealth()).toMatchObject({
      status: 'failing',
      error: expect.stringContaining(cause),
    });
  });

  it('keeps the credential in its URL out of /health', async () => {
    alpha.response = { status: 500 };
    await pollFeeds();

    const response = await app.request().get('/health');

    expect(response.text).not.toContain('secret');
  });

  it('stops no other feed', async () => {
    alpha.response = { status: 500 };
    beta.setItems({ title: 'Fund opens' });

    await pollFeeds();

    expect(await listStoryTitles(app)).toEqual(['Fund opens']);
  });

  it.each([
    ['2026-06-15T12:09:59Z', 1],
    ['2026-06-15T12:10:00Z', 2],
  ])('with Retry-After 600 has by %s been requested %i times', async (time, requestCount) => {
    alpha.response = { status: 429, headers: { 'retry-after': '600' } };
    await pollFeeds();

    await pollFeeds(time);

    expect(alpha.requestHeaders).toHaveLength(requestCount);
  });

  it.each([
    ['2026-06-15T12:02:59Z', 2],
    ['2026-06-15T12:03:00Z', 3],
  ])(
    'with a second failure at 12:01 has by %s been requested %i times',
    async (time, requestCount) => {
      alpha.response = { status: 500 };
      await pollFeeds();
      await pollFeeds('2026-06-15T12:01:00Z');

      await pollFeeds(time);

      expect(alpha.requestHeaders).toHaveLength(requestCount);
    },
  );

  it('is healthy again after a good response', async () => {
    alpha.response = { status: 500 };
    await pollFeeds();
    alpha.setItems();

    await pollFeeds('2026-06-15T12:01:00Z');

    expect(await getAlphaHealth()).toMatchObject({ status: 'ok' });
  });
});
