import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { buildUser } from '../../dev/fake-api/fixtures/account';
import { buildCoin, buildWatchItem, ETHEREUM } from '../../dev/fake-api/fixtures/market';
import { fakeApi } from '../../test/fake-api';
import { getRowSymbols, renderWatchlist, serveCoins } from '../../test/markets';
import { renderApp } from '../../test/render-app';
import { fillField, pressButton, pullToRefresh, selectOption } from '../../test/user-actions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const ADD_BITCOIN = 'Add Bitcoin to watchlist';
const REMOVE_BITCOIN = 'Remove Bitcoin from watchlist';

async function removeRow(name: string) {
  const event = { nativeEvent: { actionName: 'remove' } };
  fireEvent(await screen.findByText(name), 'accessibilityAction', event);
}

async function reorderDuringTouch() {
  await renderApp({ path: 'markets' });
  fireEvent(await screen.findByText('Bitcoin'), 'touchStart');
  serveCoins(buildCoin({ marketCapUsd: '1' }), buildCoin(ETHEREUM));
  pullToRefresh();
  await screen.findByPlaceholderText('Search 2 coins');
}

describe('All coins', () => {
  it('shows a skeleton while the coins load', async () => {
    fakeApi.delayResponses('GET /coins');

    await renderApp({ path: 'markets' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the coins on Retry after a failure', async () => {
    fakeApi.isUnreachable = true;
    await renderApp({ path: 'markets' });
    await screen.findByText('No connection');
    fakeApi.isUnreachable = false;

    await pressButton('Retry');

    expect(await screen.findByText('Bitcoin')).toBeOnTheScreen();
  });

  it('narrows the list as the user types', async () => {
    await renderApp({ path: 'markets' });
    await screen.findByText('Bitcoin');

    await fillField('Search coins', 'eth');

    expect(getRowSymbols()).toEqual(['ETH']);
  });

  it('reverses the order when the active sort is pressed', async () => {
    await renderApp({ path: 'markets' });
    await screen.findByText('Bitcoin');
    await pressButton('Sort by Name');

    await pressButton('Sorted by Name, ascending');

    expect(getRowSymbols()).toEqual(['SOL', 'ETH', 'BTC']);
  });

  it('keeps its order during a touch', async () => {
    await reorderDuringTouch();

    expect(getRowSymbols()).toEqual(['BTC', 'ETH', 'SOL']);
  });

  it('applies a new order when the touch ends', async () => {
    await reorderDuringTouch();

    fireEvent(screen.getByText('Bitcoin'), 'touchEnd');

    expect(getRowSymbols()).toEqual(['ETH', 'BTC']);
  });

  it('credits the data source', async () => {
    fakeApi.setResponse('GET /coins', { items: [buildCoin()], attribution: 'Data by Example' });

    await renderApp({ path: 'markets' });

    expect(await screen.findByText('Data by Example')).toBeOnTheScreen();
  });
});

describe('Starring', () => {
  it('confirms a star before the server responds', async () => {
    fakeApi.delayResponses('POST /watch');
    await renderApp({ path: 'markets', user: buildUser() });

    await pressButton(ADD_BITCOIN);

    expect(await screen.findByRole('button', { name: REMOVE_BITCOIN })).toBeOnTheScreen();
  });

  it('plays a haptic', async () => {
    await renderApp({ path: 'markets', user: buildUser() });

    await pressButton(ADD_BITCOIN);

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('rolls a rejected star back with the reason', async () => {
    fakeApi.setFailure('POST /watch', { statusCode: 409, code: 'watch_limit_reached' });
    await renderApp({ path: 'markets', user: buildUser() });

    await pressButton(ADD_BITCOIN);

    expect(await screen.findByText(/A watchlist can have up to 500 items/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: ADD_BITCOIN })).toBeOnTheScreen();
  });

  it('deletes the item when a second tap comes before the first is saved', async () => {
    const releaseResponses = fakeApi.delayResponses('POST /watch');
    await renderApp({ path: 'markets', user: buildUser() });
    await pressButton(ADD_BITCOIN);
    await pressButton(REMOVE_BITCOIN);

    releaseResponses();

    await waitFor(() =>
      expect(fakeApi.getRequests('DELETE /watch/{id}')).toMatchObject([{ path: '/watch/watch-1' }]),
    );
    expect(screen.getByRole('button', { name: ADD_BITCOIN })).toBeOnTheScreen();
  });

  it("keeps an already watched coin when a guest's star resumes after sign-in", async () => {
    fakeApi.setResponse('GET /watch', { items: [buildWatchItem()] });
    await renderApp({ path: 'markets' });
    await pressButton(ADD_BITCOIN);

    await pressButton('Sign in with Google');

    await waitFor(() => expect(fakeApi.getRequests('POST /watch')).toHaveLength(1));
    expect(await screen.findByRole('button', { name: REMOVE_BITCOIN })).toBeOnTheScreen();
  });
});

describe('Watchlist', () => {
  it('says how to fill it while it is empty', async () => {
    await renderWatchlist([]);

    expect(await screen.findByText('Star coins in Markets to see them here.')).toBeOnTheScreen();
  });

  it('offers a guest to sign in', async () => {
    await renderApp({ path: 'markets' });
    await selectOption('Watchlist');

    await pressButton('Sign in');

    expect(await screen.findByText('Sign in to keep a watchlist')).toBeOnTheScreen();
  });

  it.each([
    ['ethereum', 'BTC', '0.050000'],
    ['bitcoin', 'EUR', '€54,000.00'],
  ] as const)('prices %s in %s at %s', async (coinId, quoteCurrency, expectedPrice) => {
    await renderWatchlist([{ coinId, quoteCurrency }]);

    expect(await screen.findByText(expectedPrice)).toBeOnTheScreen();
  });

  it('removes a row through its accessibility action', async () => {
    await renderWatchlist([{ coinId: 'bitcoin' }, { coinId: 'solana' }]);

    await removeRow('Bitcoin');

    await waitFor(() => expect(getRowSymbols()).toEqual(['SOL']));
  });

  it('restores a removed row at its position on Undo', async () => {
    await renderWatchlist([
      { coinId: 'bitcoin' },
      { coinId: 'solana', addedAt: '2026-02-01T10:00:00.000Z' },
    ]);
    await removeRow('Bitcoin');

    await pressButton('Undo');

    await waitFor(() =>
      expect(fakeApi.getRequests('POST /watch')).toMatchObject([
        { body: { addedAt: '2026-01-15T10:00:00.000Z' } },
      ]),
    );
    expect(getRowSymbols()).toEqual(['BTC', 'SOL']);
  });
});
