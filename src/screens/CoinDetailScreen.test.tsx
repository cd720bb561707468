import { screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildUser } from '../../dev/fake-api/fixtures/account';
import { buildCoin } from '../../dev/fake-api/fixtures/market';
import { buildStory } from '../../dev/fake-api/fixtures/news';
import { buildHolding } from '../../dev/fake-api/fixtures/portfolio';
import { fakeApi } from '../../test/fake-api';
import { serveUnrankedCoins } from '../../test/markets';
import { emitPriceTick, renderApp } from '../../test/render-app';
import { pressButton, pullToRefresh, selectOption } from '../../test/user-actions';

describe('Coin detail', () => {
  it("shows the coin's statistics", async () => {
    await renderApp({ path: 'coins/bitcoin' });

    for (const statistic of ['$61,000.00', '$58,000.00', '$30B', '$1.2T', '+0.62 Bullish']) {
      expect(await screen.findByText(statistic)).toBeOnTheScreen();
    }
  });

  it('ends the chart at the live price', async () => {
    await renderApp({ path: 'coins/bitcoin' });
    await screen.findByLabelText(/^Bitcoin price, 1D/);

    await emitPriceTick({ id: 'bitcoin', priceUsd: '60500' });

    expect(screen.getByLabelText(/From \$58,500\.00 to \$60,500\.00/)).toBeOnTheScreen();
  });

  it('loads the history of the selected range', async () => {
    await renderApp({ path: 'coins/bitcoin' });

    await selectOption('30D');

    await waitFor(() =>
      expect(fakeApi.getRequests('GET /coins/{id}/history').at(-1)?.query).toEqual({
        range: '30D',
      }),
    );
  });

  it('lists the stories about the coin', async () => {
    fakeApi.setResponder('GET /stories', ({ query }) => ({
      items: query.coinIds === 'bitcoin' ? [buildStory({ title: 'Miners add capacity' })] : [],
      nextCursor: null,
    }));

    await renderApp({ path: 'coins/bitcoin' });

    expect(await screen.findByRole('button', { name: 'Miners add capacity' })).toBeOnTheScreen();
  });

  it('values the position in a held coin that left the ranks', async () => {
    serveUnrankedCoins(buildCoin({ id: 'terra', rank: null, priceUsd: '30' }));
    fakeApi.setResponse('GET /holdings', { items: [buildHolding({ coinId: 'terra' })] });

    await renderApp({ path: 'coins/terra', user: buildUser() });

    expect(await screen.findByRole('button', { name: 'You hold' })).toHaveTextContent(/\$15\.00/);
  });

  it.each(['Add holding', 'Create alert'])('prefills the coin for %s', async (action) => {
    await renderApp({ path: 'coins/solana', user: buildUser() });

    await pressButton(action);

    expect(await screen.findByRole('button', { name: 'Coin: Solana' })).toBeOnTheScreen();
  });

  it('ends a pull to refresh offline for a signed-in user', async () => {
    await renderApp({ path: 'coins/bitcoin', user: buildUser() });
    await screen.findByText('24h high');
    await waitFor(() => expect(fakeApi.getRequests('PUT /me/push-token')).toHaveLength(1));
    fakeApi.isUnreachable = true;

    pullToRefresh();

    await screen.findByText(/You're offline/);
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false),
    );
  });

  it('leads from an unknown coin id to Markets', async () => {
    serveUnrankedCoins();
    await renderApp({ path: 'coins/unknown' });
    await screen.findByText('Coin not found');

    await pressButton('Open Markets');

    expect(await screen.findByLabelText('Search coins')).toBeOnTheScreen();
  });
});
