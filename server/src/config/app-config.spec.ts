import { describe, expect, it } from 'vitest';
import { parseConfig } from './app-config.js';

const DATABASE_URL = 'postgres://localhost/candlewire';

describe('parseConfig', () => {
  it('lists every invalid variable', () => {
    expect(() => parseConfig({ PORT: 'abc', FIAT_RATES_URL: 'ftp://rates.test' })).toThrow(
      /DATABASE_URL.*PORT.*FIAT_RATES_URL/s,
    );
  });

  it('rejects an exchange stream without its REST API', () => {
    expect(() => parseConfig({ DATABASE_URL, EXCHANGE_STREAM_URL: 'wss://exchange.test' })).toThrow(
      'EXCHANGE_REST_URL: must be set with EXCHANGE_STREAM_URL',
    );
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ DATABASE_URL, COIN_CATALOG_URL: ' ' }).COIN_CATALOG_URL).toBeUndefined();
  });

  it('ignores whitespace and empty items in a list', () => {
    const config = parseConfig({ DATABASE_URL, NEWS_FEED_URLS: 'https://a.test, https://b.test,' });

    expect(config.NEWS_FEED_URLS).toEqual(['https://a.test', 'https://b.test']);
  });
});
