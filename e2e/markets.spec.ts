import { MarketsPage } from './pages/markets.page';
import { expect, test } from './support/fixtures';

test('a coin that a guest stars is watched after sign-in', async ({ app }) => {
  const markets = new MarketsPage(app);
  await app.launch({ path: 'markets' });

  await markets.starCoin('Solana');
  await app.getButton('Sign in with Google').click();

  await expect(markets.getFilledStar('Solana')).toBeVisible();
});
