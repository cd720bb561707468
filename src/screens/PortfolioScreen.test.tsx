import { screen } from '@testing-library/react-native';
import { buildUser } from '../../dev/fake-api/fixtures/account';
import { buildCoin, SOLANA } from '../../dev/fake-api/fixtures/market';
import { buildHolding } from '../../dev/fake-api/fixtures/portfolio';
import { fakeApi } from '../../test/fake-api';
import { serveCoins } from '../../test/markets';
import { buildHoldings, getTotal, openPortfolio } from '../../test/portfolio';
import { emitPriceTick, renderApp } from '../../test/render-app';
import { pressButton, selectOption } from '../../test/user-actions';

describe('Portfolio', () => {
  it('opens the form for a guest after sign-in', async () => {
    await renderApp({ path: 'portfolio' });
    await pressButton('Add your first holding');

    await pressButton('Sign in with Google');

    expect(await screen.findByRole('button', { name: 'Save holding' })).toBeOnTheScreen();
  });

  it('loads the holdings on Retry after a failure', async () => {
    fakeApi.setFailure('GET /holdings');
    await renderApp({ path: 'portfolio', user: buildUser() });
    await screen.findByText("Couldn't load this");
    fakeApi.setResponse('GET /holdings', { items: [buildHolding()] });

    await pressButton('Retry');

    expect(await screen.findByText('0.5 BTC')).toBeOnTheScreen();
  });

  it('updates the total P&L on a tick', async () => {
    await openPortfolio();

    await emitPriceTick({ id: 'bitcoin', priceUsd: '62000' });

    expect(getTotal().getByText('+$11,000.00')).toBeOnTheScreen();
  });

  it('shows the total in the chosen display currency', async () => {
    await openPortfolio();
    fakeApi.setResponse('PATCH /me', buildUser({ displayCurrency: 'EUR' }));

    await pressButton('Display currency: USD');
    await selectOption(/EUR/);

    expect(await getTotal().findByText('€27,000.00')).toBeOnTheScreen();
  });

  it('keeps the row of an unpriced coin under a partial total', async () => {
    serveCoins(buildCoin(), buildCoin({ ...SOLANA, priceUsd: null }));

    await openPortfolio([buildHolding(), buildHolding({ id: 'holding-2', coinId: 'solana' })]);

    expect(await screen.findByRole('button', { name: /^Solana/ })).toHaveTextContent(/No price/);
    expect(getTotal().getByText('Partial')).toBeOnTheScreen();
  });

  it('tags a total whose price is over two minutes old', async () => {
    const updatedAt = new Date(Date.now() - 121_000).toISOString();
    serveCoins(buildCoin({ updatedAt }));

    await openPortfolio();

    expect(await getTotal().findByText('Delayed')).toBeOnTheScreen();
  });

  it('leaves no hidden balance in any text or accessibility label', async () => {
    await openPortfolio();
    await screen.findByLabelText(/^Portfolio value. From \$29,250.00/);

    await pressButton('Hide balances');

    expect(screen.queryAllByText(/\$|0\.5/)).toHaveLength(0);
    expect(screen.queryAllByLabelText(/\$|0\.5/)).toHaveLength(0);
  });

  it('renders only the visible rows of 2,000 purchases', async () => {
    await openPortfolio(buildHoldings(2000));

    await pressButton(/^Bitcoin/);

    expect((await screen.findAllByText('0.5 BTC')).length).toBeLessThan(30);
  });
});
