import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fakeApi } from '../../test/fake-api';
import { emitPriceTick, pressButton, renderApp } from '../../test/render-app';

describe('Markets', () => {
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

  it('shows the price of a tick', async () => {
    await renderApp({ path: 'markets' });
    await screen.findByText('$60,000.00');

    await emitPriceTick({ id: 'bitcoin', priceUsd: '61000.5' });

    expect(screen.getByText('$61,000.50')).toBeOnTheScreen();
  });

  it('narrows the list as the user types', async () => {
    await renderApp({ path: 'markets' });
    await screen.findByText('Bitcoin');

    await userEvent.type(screen.getByLabelText('Search coins'), 'eth');

    expect(screen.queryByText('Bitcoin')).not.toBeOnTheScreen();
  });

  it("adds a guest's starred coin after sign-in", async () => {
    await renderApp({ path: 'markets' });
    await pressButton('Add Solana to watchlist');

    await pressButton('Sign in with Google');

    await waitFor(() =>
      expect(fakeApi.getRequests('POST /watch')).toMatchObject([{ body: { coinId: 'solana' } }]),
    );
  });
});
