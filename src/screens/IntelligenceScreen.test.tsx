import { screen, within } from '@testing-library/react-native';
import { buildPremiumUser } from '../../dev/fake-api/fixtures/account';
import {
  buildCycleIndex,
  buildFearGreed,
  buildTrackRecord,
} from '../../dev/fake-api/fixtures/intelligence';
import { buildWhaleTransfer, REDACTED_FIELDS } from '../../dev/fake-api/fixtures/whales';
import { fakeApi } from '../../test/fake-api';
import { emitStreamMessage, renderApp } from '../../test/render-app';
import { pressButton } from '../../test/user-actions';

const AS_GUEST = { path: 'intelligence' };
const AS_PREMIUM_USER = { path: 'intelligence', user: buildPremiumUser() };
const GAUGE_LABEL = 'Fear & Greed is 68 out of 100: Greed';
const REDACTED_PAGE = { items: [buildWhaleTransfer(REDACTED_FIELDS)], nextCursor: null };

describe('Fear & Greed', () => {
  it("compares today's reading with earlier days", async () => {
    await renderApp(AS_GUEST);

    expect(await screen.findByText('30 days ago: 41')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday: 64')).toBeOnTheScreen();
  });

  it('scales its label no further than its ring', async () => {
    await renderApp(AS_GUEST);

    expect(await screen.findByText('Greed')).toHaveProp('maxFontSizeMultiplier', 1.8);
  });

  it('shows the first reading of a new server without a refresh', async () => {
    fakeApi.setResponse('GET /fear-greed', { current: null, history: [] });
    await renderApp(AS_GUEST);
    await screen.findByText('No reading yet');

    fakeApi.setResponse('GET /fear-greed', buildFearGreed());

    expect(await screen.findByLabelText(GAUGE_LABEL)).toBeOnTheScreen();
  });

  it('is shown when another section fails', async () => {
    fakeApi.setFailure('GET /leaderboard');

    await renderApp(AS_GUEST);
    await screen.findByRole('button', { name: 'Retry' });

    expect(await screen.findByLabelText(GAUGE_LABEL)).toBeOnTheScreen();
  });
});

describe('Cycle Index', () => {
  it('shows the phase with both ratios', async () => {
    await renderApp(AS_PREMIUM_USER);

    expect(await screen.findByText('Late bull')).toBeOnTheScreen();
    expect(screen.getByText('1.21×')).toBeOnTheScreen();
    expect(screen.getByText('2.10×')).toBeOnTheScreen();
  });

  it('says when there are under four years of prices', async () => {
    fakeApi.setResponse(
      'GET /cycle-index',
      buildCycleIndex({ status: 'insufficient_history', current: null, history: [] }),
    );

    await renderApp(AS_PREMIUM_USER);

    expect(await screen.findByText(/needs four years of Bitcoin prices/)).toBeOnTheScreen();
  });

  it('is not requested for a guest', async () => {
    await renderApp(AS_GUEST);
    await screen.findByLabelText(GAUGE_LABEL);

    expect(fakeApi.getRequests('GET /cycle-index')).toEqual([]);
  });
});

describe('whale section', () => {
  it("labels a guest's row without an amount", async () => {
    fakeApi.setResponse('GET /whales', REDACTED_PAGE);

    await renderApp(AS_GUEST);

    const name = /^BTC, amount shown with Premium, from Unknown wallet to Coinbase/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows the first transfer when it arrives', async () => {
    await renderApp(AS_GUEST);
    await screen.findByText('No whale moves yet');
    fakeApi.setResponse('GET /whales', REDACTED_PAGE);

    await emitStreamMessage({ event: 'changed', data: { topic: 'whales' } });

    expect(await screen.findByText('Coinbase')).toBeOnTheScreen();
  });
});

describe('leaderboard', () => {
  it('keeps a low-data coin in order without a number', async () => {
    await renderApp(AS_GUEST);

    const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /, sentiment / });

    expect(firstRow).toHaveAccessibleName('Ethereum, sentiment +0.62, low data, 2 stories');
    expect(secondRow).toHaveAccessibleName('Number 1, Bitcoin, sentiment −0.44, 54 stories');
  });

  it('collapses the coins without stories', async () => {
    await renderApp(AS_GUEST);

    await pressButton('All 20 coins of the leaderboard');

    await screen.findByText('1 coin without stories');
    expect(screen.queryByLabelText('Solana, no stories')).not.toBeOnTheScreen();
  });

  it('lists the coins without stories once they are expanded', async () => {
    await renderApp(AS_GUEST);
    await pressButton('All 20 coins of the leaderboard');

    await pressButton('1 coin without stories');

    expect(screen.getByLabelText('Solana, no stories')).toBeOnTheScreen();
  });
});

describe('track record', () => {
  it('shows a hit rate beside its baseline', async () => {
    await renderApp(AS_PREMIUM_USER);

    await pressButton(/Track record/);

    expect(
      await screen.findByLabelText('Size of the move: right 64% of the time'),
    ).toBeOnTheScreen();
    expect(screen.getByText('58%')).toBeOnTheScreen();
  });

  it.each(['64%', 'Hit rate'])('scales "%s" no further than its gauge', async (text) => {
    await renderApp(AS_PREMIUM_USER);

    await pressButton(/Track record/);

    const gauge = await screen.findByLabelText('Size of the move: right 64% of the time');
    expect(within(gauge).getByText(text)).toHaveProp('maxFontSizeMultiplier', 1.8);
  });

  it('shows no rate under 30 samples', async () => {
    fakeApi.setResponse(
      'GET /impact/track-record',
      buildTrackRecord({ sampleCount: 29, direction: null, magnitude: null }),
    );
    await renderApp(AS_PREMIUM_USER);

    await pressButton(/Track record/);
    await screen.findByText(/Hit rates appear once 30 estimates have been checked/);

    expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
  });

  it('is locked for a guest', async () => {
    await renderApp(AS_GUEST);

    await pressButton(/Track record/);

    expect(await screen.findByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  });
});
