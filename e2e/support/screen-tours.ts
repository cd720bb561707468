import type { AppPage } from '../pages/app.page';

/** Visits screens and sheets in turn, and calls `inspect` with a text that each one shows. */
interface ScreenTour {
  as: 'guest' | 'premium';
  path: string;
  visitScreens: (app: AppPage, inspect: (text: string | RegExp) => Promise<void>) => Promise<void>;
}

export const SCREEN_TOURS: Record<string, ScreenTour> = {
  news: {
    as: 'premium',
    path: '',
    visitScreens: async (app, inspect) => {
      await inspect('Ledger Post');
      await app.getButton('Filters').click();
      await inspect(/^Show \d/);
      await app.getButton(/^Show \d/).click();
      await app
        .getButton(/estimated impact/)
        .first()
        .click();
      await inspect('An estimate, not advice.');
      await app.getButton('Track record').click();
      await inspect('Every estimate counts');
    },
  },
  markets: {
    as: 'premium',
    path: 'coins/ethereum',
    visitScreens: async (app, inspect) => {
      await inspect('Related stories');
      await app.getButton('Back').click();
      await app.openTab('Markets');
      await inspect('Solana');
      await app.page.getByRole('radio', { name: 'Watchlist' }).click();
      await inspect('ETH/BTC');
      await app.getButton('Add a pair').click();
      await inspect('Priced in');
    },
  },
  portfolio: {
    as: 'premium',
    path: 'portfolio',
    visitScreens: async (app, inspect) => {
      await inspect('Allocation');
      await app.getButton(/^Ethereum/).click();
      await inspect('Total cost');
      await app.getButton(/^4 ETH/).click();
      await inspect('Edit holding');
      await app.getButton(/^Coin: /).click();
      await inspect('Choose a coin');
    },
  },
  alerts: {
    as: 'premium',
    path: 'alerts',
    visitScreens: async (app, inspect) => {
      await inspect('Triggered');
      await app.page.getByRole('radio', { name: 'History' }).click();
      await inspect(/^ETH rose above/);
      await app.getButton(/^ETH rose above/).click();
      await inspect('News around that time');
      await app.getButton('Set next alert').click();
      await inspect('Percent move');
    },
  },
  intelligence: {
    as: 'premium',
    path: 'intelligence',
    visitScreens: async (app, inspect) => {
      await inspect('vs 4-year avg');
      await app.getButton('All 20 coins of the leaderboard').click();
      await inspect(/^The top 20 coins/);
      await app.getButton('Back').click();
      await app.getButton('See all whale moves').click();
      await inspect('Into exchanges');
      await app
        .getButton(/, from .* to /)
        .first()
        .click();
      await inspect('Share of 24h volume');
    },
  },
  account: {
    as: 'premium',
    path: 'account',
    visitScreens: async (app, inspect) => {
      await inspect('Your data');
      await app.getButton('Delete my account and data').click();
      await inspect('Alert history');
      await app.getButton('Delete my account and data').click();
      await inspect('Delete everything for good?');
    },
  },
  guest: {
    as: 'guest',
    path: 'intelligence',
    visitScreens: async (app, inspect) => {
      await inspect('See where the cycle stands');
      await app.getButton('Unlock whale moves').click();
      await inspect('Yearly');
      await app.getButton(/^Subscribe/).click();
      await inspect('Sign in with Google');
      await app.getButton('Privacy').click();
      await inspect(/backups/);
    },
  },
};
