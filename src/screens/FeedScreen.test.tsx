import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Story } from '@/services/api/schema';
import { changeNewsFilter } from '@/stores/news-filter-store';
import { buildPremiumUser, buildUser } from '../../dev/fake-api/fixtures/account';
import { buildCoin, buildWatchItem } from '../../dev/fake-api/fixtures/market';
import { buildStories, buildStory } from '../../dev/fake-api/fixtures/news';
import { buildHolding } from '../../dev/fake-api/fixtures/portfolio';
import { fakeApi } from '../../test/fake-api';
import { serveCoins } from '../../test/markets';
import { emitPriceTick, emitStreamMessage, renderApp } from '../../test/render-app';
import { SESSION_UNKNOWN } from '../../test/session';
import {
  fillField,
  pressButton,
  pressControl,
  pullToRefresh,
  scrollPastRow,
} from '../../test/user-actions';

function setStories(items: Story[]) {
  fakeApi.setResponse('GET /stories', { items, nextCursor: null });
}

async function publishStory(title: string) {
  setStories([buildStory({ id: 'new-story', title }), ...buildStories(2)]);
  await emitStreamMessage({ event: 'changed', data: { topic: 'stories' } });
}

async function renderFeed({ scrollOffset = 0 } = {}) {
  setStories(buildStories(2));
  await renderApp();
  await userEvent.scrollTo(await screen.findByTestId('feed-list'), { y: scrollOffset });
}

function listStoryQueries() {
  return fakeApi.getRequests('GET /stories').map((request) => request.query);
}

async function expectLastQuery(expected: object) {
  await waitFor(() => expect(listStoryQueries().at(-1)).toEqual(expected));
}

describe('Feed', () => {
  it("shows a coin's live move since publication", async () => {
    setStories([buildStory({ coins: [{ coinId: 'bitcoin', priceAtPublicationUsd: '50000' }] })]);
    await renderApp();
    await screen.findByLabelText('Up 20.00%');

    await emitPriceTick({ id: 'bitcoin', priceUsd: '45000' });

    expect(screen.getByLabelText('Down 10.00%')).toBeOnTheScreen();
  });

  it('tags each ticker price that is over two minutes old', async () => {
    const updatedAt = new Date(Date.now() - 180_000).toISOString();
    serveCoins(
      buildCoin(),
      buildCoin({ id: 'solana', symbol: 'SOL', updatedAt }),
      buildCoin({ id: 'cardano', symbol: 'ADA', updatedAt }),
    );

    await renderApp();

    expect(await screen.findAllByText('Delayed')).toHaveLength(2);
  });

  it('loads the next page at the end of the list', async () => {
    fakeApi.setResponder('GET /stories', ({ query }) =>
      query.cursor === 'page-2'
        ? { items: [buildStory({ id: 'older-story', title: 'Older news' })], nextCursor: null }
        : { items: buildStories(2), nextCursor: 'page-2' },
    );
    await renderApp();

    await scrollPastRow('Headline 2');

    expect(await screen.findByText('Older news')).toBeOnTheScreen();
  });

  it('keeps its stories when a pull to refresh fails', async () => {
    await renderFeed();
    fakeApi.isUnreachable = true;

    pullToRefresh();
    await screen.findByText(/You're offline/);

    expect(screen.getByText('Headline 1')).toBeOnTheScreen();
  });

  it('inserts a new story while the list is at its top', async () => {
    await renderFeed();

    await publishStory('Fresh news');

    expect(await screen.findByText('Fresh news')).toBeOnTheScreen();
  });

  it('keeps a new story behind the pill while the list is scrolled', async () => {
    await renderFeed({ scrollOffset: 50 });

    await publishStory('Fresh news');
    await screen.findByRole('button', { name: '1 new story' });

    expect(screen.queryByText('Fresh news')).not.toBeOnTheScreen();
  });

  it('shows the new story when the pill is pressed', async () => {
    await renderFeed({ scrollOffset: 50 });
    await publishStory('Fresh news');

    await pressButton('1 new story');

    expect(await screen.findByText('Fresh news')).toBeOnTheScreen();
  });
});

describe('Feed filters', () => {
  it('searches every stored story', async () => {
    await renderApp();
    await pressButton('Search news');

    await fillField('Search news', 'etf');

    await expectLastQuery({ q: 'etf' });
  });

  it('limits My coins to the watched and held coins', async () => {
    fakeApi.setResponse('GET /watch', { items: [buildWatchItem({ coinId: 'solana' })] });
    fakeApi.setResponse('GET /holdings', { items: [buildHolding({ coinId: 'ethereum' })] });
    await renderApp({ user: buildUser() });

    await pressControl('checkbox', 'My coins');

    await expectLastQuery({ timeframe: '7d', coinIds: 'ethereum,solana' });
  });

  it("applies a guest's My coins after sign-in", async () => {
    await renderApp();
    await pressControl('checkbox', 'My coins');

    await pressButton('Sign in with Google');

    expect(await screen.findByText('You have no coins yet')).toBeOnTheScreen();
  });

  it('counts the stories that match the selection in the sheet', async () => {
    fakeApi.setResponder('GET /stories/count', ({ query }) =>
      query.coinIds === 'solana' ? { count: 42, isCapped: false } : { count: 200, isCapped: true },
    );
    await renderApp();
    await pressButton('Filters');
    await screen.findByText('Show 200+ stories');

    await pressControl('checkbox', 'Solana, SOL');

    expect(await screen.findByText('Show 42 stories')).toBeOnTheScreen();
  });

  it('filters by the source that a premium user selects', async () => {
    await renderApp({ user: buildPremiumUser() });
    await pressButton('Filters');
    await pressButton('Sources: All sources');

    await pressControl('checkbox', 'Chain Daily');
    await pressButton('Done');
    await pressButton('Show 0 stories');

    await expectLastQuery({ timeframe: '7d', sources: 'Chain Daily' });
  });

  it('refuses a 51st source', async () => {
    changeNewsFilter({ sources: Array.from({ length: 50 }, (_, index) => `Source ${index}`) });
    await renderApp({ user: buildPremiumUser() });
    await pressButton('Filters');
    await pressButton(/^Sources: /);

    await pressControl('checkbox', 'Chain Daily, Limit of 50 reached');

    expect(screen.getByRole('checkbox', { name: /^Chain Daily/ })).not.toBeChecked();
  });

  it('removes one value with its chip', async () => {
    changeNewsFilter({ coinIds: ['bitcoin', 'solana'] });
    await renderApp();

    await pressButton('Remove filter: BTC');

    await expectLastQuery({ timeframe: '7d', coinIds: 'solana' });
  });

  it('offers to widen a timeframe that has no stories', async () => {
    changeNewsFilter({ timeframe: '1h' });
    await renderApp();

    await pressButton('Show the last 7 days');

    await expectLastQuery({ timeframe: '7d' });
  });

  it('ignores stored premium filters on the free plan', async () => {
    changeNewsFilter({ coinIds: ['bitcoin'], sentiments: ['bullish'] });

    await renderApp({ user: buildUser() });

    await expectLastQuery({ timeframe: '7d', coinIds: 'bitcoin' });
  });

  it('clears the filters when the session ends', async () => {
    changeNewsFilter({ coinIds: ['bitcoin'], timeframe: '1h' });
    fakeApi.setFailure('GET /watch', SESSION_UNKNOWN);

    await renderApp({ user: buildUser() });

    await expectLastQuery({ timeframe: '7d' });
  });
});
