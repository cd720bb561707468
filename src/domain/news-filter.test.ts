import {
  DEFAULT_NEWS_FILTER,
  findEmptyFeedCause,
  type NewsFilter,
  removePremiumFilters,
  toStoryFilterParams,
} from './news-filter';

const MY_COIN_IDS = ['ethereum', 'solana'];

function buildFilter(overrides: Partial<NewsFilter>) {
  return { ...DEFAULT_NEWS_FILTER, ...overrides };
}

describe('toStoryFilterParams', () => {
  it.each<[string, Partial<NewsFilter>, object]>([
    ['opens on seven days', {}, { timeframe: '7d' }],
    [
      'sorts several coins',
      { coinIds: ['solana', 'bitcoin'], timeframe: '1h' },
      { coinIds: 'bitcoin,solana', timeframe: '1h' },
    ],
    ['searches without a timeframe', { searchText: ' etf ', timeframe: '1h' }, { q: 'etf' }],
    ['ignores a blank search', { searchText: '  ' }, { timeframe: '7d' }],
    [
      'lists the coins of My coins',
      { isMyCoinsOnly: true },
      { coinIds: 'ethereum,solana', timeframe: '7d' },
    ],
    [
      'intersects My coins with the selected coins',
      { isMyCoinsOnly: true, coinIds: ['bitcoin', 'solana'] },
      { coinIds: 'solana', timeframe: '7d' },
    ],
    [
      'includes the premium filters',
      { sentiments: ['bullish', 'bearish'], sources: ['Ledger Post'], minImpact: 'high' },
      { sentiment: 'bearish,bullish', sources: 'Ledger Post', minImpact: 'high', timeframe: '7d' },
    ],
  ])('%s', (_title, overrides, expected) => {
    expect(toStoryFilterParams(buildFilter(overrides), MY_COIN_IDS)).toEqual(expected);
  });

  it('returns null for My coins when the user has none', () => {
    expect(toStoryFilterParams(buildFilter({ isMyCoinsOnly: true }), [])).toBeNull();
  });

  it('returns null when no selected coin is among My coins', () => {
    const filter = buildFilter({ isMyCoinsOnly: true, coinIds: ['bitcoin'] });

    expect(toStoryFilterParams(filter, MY_COIN_IDS)).toBeNull();
  });

  it('sends at most 500 coins', () => {
    const myCoinIds = Array.from({ length: 501 }, (_, index) => `coin-${index}`);

    const params = toStoryFilterParams(buildFilter({ isMyCoinsOnly: true }), myCoinIds);

    expect(params?.coinIds?.split(',')).toHaveLength(500);
  });
});

describe('removePremiumFilters', () => {
  it('keeps only the free filters', () => {
    const filter = buildFilter({
      coinIds: ['bitcoin'],
      sentiments: ['bullish'],
      sources: ['Ledger Post'],
      minImpact: 'high',
    });

    expect(removePremiumFilters(filter)).toEqual(buildFilter({ coinIds: ['bitcoin'] }));
  });
});

describe('findEmptyFeedCause', () => {
  it.each<[Partial<NewsFilter>, string]>([
    [{}, 'noStories'],
    [{ timeframe: '24h', coinIds: ['bitcoin'] }, 'timeframe'],
    [{ minImpact: 'high' }, 'filters'],
    [{ isMyCoinsOnly: true }, 'filters'],
    [{ isMyCoinsOnly: true, coinIds: ['bitcoin'], timeframe: '1h' }, 'filters'],
    [{ searchText: 'etf', sentiments: ['bearish'] }, 'filters'],
    [{ searchText: 'etf', timeframe: '1h' }, 'search'],
  ])('for %j is %s', (overrides, expected) => {
    expect(findEmptyFeedCause(buildFilter(overrides), MY_COIN_IDS)).toBe(expected);
  });

  it('is noOwnCoins for My coins when the user has none', () => {
    expect(findEmptyFeedCause(buildFilter({ isMyCoinsOnly: true }), [])).toBe('noOwnCoins');
  });
});
