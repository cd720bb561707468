import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  PersistQueryClientProvider,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildCoin, ETHEREUM, SOLANA } from '../../dev/fake-api/fixtures/market';
import { fakeApi } from '../../test/fake-api';
import { renderWatchlist, serveCoins, serveUnrankedCoins } from '../../test/markets';
import { emitPriceTick, renderApp, restartApp } from '../../test/render-app';
import { pullToRefresh } from '../../test/user-actions';

const OFFLINE_MESSAGE = /^You're offline\. Last updated .*\d\d:\d\d\.$/;

afterEach(() => {
  jest.spyOn(Date, 'now').mockRestore();
});

/** Resolves with the query client once no call is in flight. */
async function renderMarkets() {
  await renderApp({ path: 'markets' });
  await screen.findByText('$60,000.00');
  const queryClient = screen.UNSAFE_getByType(PersistQueryClientProvider).props.client;
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return queryClient;
}

/** The fake server reads the time with `new Date()`, so its clock stays correct. */
function advanceDeviceClock(offsetMs: number) {
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

async function waitForPersistedCoins() {
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain('Bitcoin'));
}

async function expectCachedPrices() {
  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Delayed')).toBeOnTheScreen();
  expect(screen.getByText('$60,000.00')).toBeOnTheScreen();
}

describe('A price tick', () => {
  it("re-renders only its coin's row", async () => {
    // Each render of a row renders its logo once, which makes the logos a render counter.
    const renderLogo = jest.spyOn(Image.prototype, 'render');
    const coins = [buildCoin(), buildCoin(ETHEREUM), buildCoin(SOLANA)];
    serveCoins(...coins.map((coin) => ({ ...coin, logoPath: `/${coin.id}` })));
    await renderMarkets();
    renderLogo.mockClear();

    await emitPriceTick({ id: 'ethereum', priceUsd: '3010.2' });

    expect(screen.getByText('$3,010.20')).toBeOnTheScreen();
    expect(renderLogo.mock.contexts.map((logo) => logo.props.recyclingKey)).toEqual(['/ethereum']);
  });

  it('does not rewrite the persisted cache', async () => {
    const queryClient = await renderMarkets();
    const persister = {
      persistClient: jest.fn(),
      restoreClient: jest.fn(),
      removeClient: jest.fn(),
    };
    persistQueryClientSubscribe({ queryClient, persister });

    await emitPriceTick({ id: 'bitcoin', priceUsd: '61000' });

    expect(persister.persistClient).not.toHaveBeenCalled();
  });
});

describe('The Delayed tag', () => {
  it('appears once on an untouched list whose prices reach 121 s', async () => {
    await renderMarkets();

    advanceDeviceClock(121_000);

    expect(await screen.findAllByText('Delayed')).toHaveLength(1);
  });

  it('marks the row of a single stale coin', async () => {
    const updatedAt = new Date(Date.now() - 121_000).toISOString();
    serveCoins(buildCoin(), buildCoin({ ...SOLANA, updatedAt }));

    await renderMarkets();

    const delayedRow = screen.getByRole('button', { name: 'Delayed' });
    expect(within(delayedRow).getByText('Solana')).toBeOnTheScreen();
  });

  it("is absent when only the device's clock is an hour ahead", async () => {
    advanceDeviceClock(3_600_000);

    await renderMarkets();

    expect(screen.queryByText('Delayed')).not.toBeOnTheScreen();
  });
});

describe('Cached prices', () => {
  it('are shown after a cold start with no network', async () => {
    await renderMarkets();
    await waitForPersistedCoins();
    fakeApi.isUnreachable = true;

    await restartApp({ path: 'markets' });

    await expectCachedPrices();
  });

  it('are shown when a call takes more than 10 s', async () => {
    await renderMarkets();
    fakeApi.delayResponses('GET /coins');
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'performance'] });
    pullToRefresh();
    await waitFor(() => expect(fakeApi.getRequests('GET /coins')).toHaveLength(2), { interval: 1 });

    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();

    await expectCachedPrices();
  });

  it('replace a corrupt cache', async () => {
    await AsyncStorage.setItem('query-cache', '{"clientState":');
    // The persister logs the parse error in development.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await renderMarkets();

    await waitForPersistedCoins();
    expect(jest.mocked(AsyncStorage.removeItem).mock.calls).toEqual([['query-cache']]);
  });
});

describe('Watched coins that left the ranks', () => {
  const coins = Array.from({ length: 150 }, (_, index) =>
    buildCoin({ id: `coin-${index}`, rank: null, priceUsd: `${100 + index}` }),
  );

  it('stay priced', async () => {
    serveUnrankedCoins(...coins);

    await renderWatchlist([{ coinId: 'coin-7' }]);

    expect(await screen.findByText('$107.00')).toBeOnTheScreen();
  });

  it('are requested at most 100 at a time', async () => {
    serveUnrankedCoins(...coins);
    const getBatchSizes = () =>
      fakeApi.getRequests('GET /coins').flatMap(({ query }) => query.ids?.split(',').length ?? []);

    await renderWatchlist(coins.map((coin) => ({ coinId: coin.id })));

    await waitFor(() => expect(new Set(getBatchSizes())).toEqual(new Set([100, 50])));
  });
});
