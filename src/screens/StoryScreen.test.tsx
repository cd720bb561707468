import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { toggleBalancesHidden } from '@/stores/preferences-store';
import { buildPremiumUser, buildUser } from '../../dev/fake-api/fixtures/account';
import {
  buildStory,
  buildStoryCoinDetail,
  buildStoryDetail,
  buildStoryImpact,
} from '../../dev/fake-api/fixtures/news';
import { buildHolding } from '../../dev/fake-api/fixtures/portfolio';
import { fakeApi } from '../../test/fake-api';
import { renderApp } from '../../test/render-app';
import { pressButton, pressControl } from '../../test/user-actions';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const path = 'stories/story-1';

describe('Story', () => {
  it("opens offline from the list's data", async () => {
    const story = buildStory({ title: 'Listed headline', summary: 'Listed summary' });
    fakeApi.setResponse('GET /stories', { items: [story], nextCursor: null });
    await renderApp();
    await screen.findByText('Listed headline');
    fakeApi.isUnreachable = true;

    await pressButton(/Listed headline/);

    expect(await screen.findByText('Listed summary')).toBeOnTheScreen();
  });

  it('says when a linked story does not exist', async () => {
    fakeApi.setFailure('GET /stories/{id}', { statusCode: 404, code: 'not_found' });

    await renderApp({ path });

    expect(await screen.findByText('Story not found')).toBeOnTheScreen();
  });

  it('shows the change of a period that has ended', async () => {
    await renderApp({ path });

    expect(await screen.findByLabelText('Up 2.00%')).toBeOnTheScreen();
  });

  it('shows the time remaining of a period that has not ended', async () => {
    await renderApp({ path });

    expect(await screen.findByText('in 21h')).toBeOnTheScreen();
  });

  it('shows a dash for a period without price history', async () => {
    const coins = [buildStoryCoinDetail({ priceAfter1hUsd: null, change1hPct: null })];
    fakeApi.setResponse('GET /stories/{id}', buildStoryDetail({ coins }));

    await renderApp({ path });

    expect(await screen.findByText('—')).toBeOnTheScreen();
  });

  it("shows the change in value of the user's holding", async () => {
    fakeApi.setResponse('GET /holdings', { items: [buildHolding({ quantity: '0.5' })] });

    await renderApp({ path, user: buildUser() });

    expect(await screen.findByText('+$500.00')).toBeOnTheScreen();
  });

  it('omits the held quantity while balances are hidden', async () => {
    fakeApi.setResponse('GET /holdings', { items: [buildHolding({ quantity: '0.5' })] });
    toggleBalancesHidden();

    await renderApp({ path, user: buildUser() });

    expect(await screen.findByText('Your BTC, 1h')).toBeOnTheScreen();
  });

  it.each([
    ['button', 'Read at Ledger Post', 'https://ledger-post.example/inflows'],
    ['link', /Chain Daily/, 'https://chain-daily.example/funds'],
  ])('opens the article of the %s %s', async (role, name, expectedUrl) => {
    await renderApp({ path });

    await pressControl(role, name);

    expect(openBrowserAsync).toHaveBeenCalledWith(expectedUrl);
  });

  it('shares the headline with its link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp({ path });

    await pressButton('Share story');

    expect(share.mock.lastCall?.[0].message).toBe(
      'Bitcoin funds log a fifth day of inflows\nhttps://ledger-post.example/inflows',
    );
  });
});

describe('Impact estimate', () => {
  it('opens the Paywall for a free user', async () => {
    await renderApp({ path, user: buildUser() });

    await pressButton('Unlock');

    expect(await screen.findByText('Candlewire Premium')).toBeOnTheScreen();
  });

  it('appears once it is no longer pending', async () => {
    const pendingImpact = buildStoryImpact({ status: 'pending', items: [] });
    fakeApi.setResponse('GET /stories/{id}/impact', pendingImpact);
    await renderApp({ path, user: buildPremiumUser() });
    await screen.findByText('Working out the estimate…');

    fakeApi.setResponse('GET /stories/{id}/impact', buildStoryImpact());

    expect(await screen.findByText('High, 5%+')).toBeOnTheScreen();
  });

  it('is labelled as not being advice', async () => {
    await renderApp({ path, user: buildPremiumUser() });

    expect(await screen.findByText('An estimate, not advice.')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    fakeApi.setFailure('GET /stories/{id}/impact');
    await renderApp({ path, user: buildPremiumUser() });
    await screen.findByText('Impact estimate unavailable');
    fakeApi.setResponse('GET /stories/{id}/impact', buildStoryImpact());

    await pressButton('Retry');

    expect(await screen.findByText('54%')).toBeOnTheScreen();
  });
});
