import { screen } from '@testing-library/react-native';
import type { Coin, WatchItem } from '@/services/api/schema';
import { buildUser } from '../dev/fake-api/fixtures/account';
import { buildCoin, buildWatchItem } from '../dev/fake-api/fixtures/market';
import { fakeApi } from './fake-api';
import { renderApp } from './render-app';
import { selectOption } from './user-actions';

export function serveCoins(...items: Coin[]) {
  fakeApi.setResponse('GET /coins', { items, attribution: null });
}

/** Bitcoin is the only ranked coin. `coins` are served only by id. */
export function serveUnrankedCoins(...coins: Coin[]) {
  fakeApi.setResponder('GET /coins', ({ query }) => {
    const ids = query.ids?.split(',');
    const items = ids ? coins.filter((coin) => ids.includes(coin.id)) : [buildCoin()];
    return { items, attribution: null };
  });
}

export async function renderWatchlist(items: Partial<WatchItem>[]) {
  fakeApi.setResponse('GET /watch', {
    items: items.map((item, index) => buildWatchItem({ id: `watch-${index}`, ...item })),
  });
  await renderApp({ path: 'markets', user: buildUser() });
  await selectOption('Watchlist');
}

export function getRowSymbols() {
  return screen.getAllByText(/^(BTC|ETH|SOL)$/).map((element) => element.props.children);
}
