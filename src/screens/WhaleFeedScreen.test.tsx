import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as WebBrowser from 'expo-web-browser';
import type { WhaleTransfer } from '@/services/api/schema';
import { buildPremiumUser } from '../../dev/fake-api/fixtures/account';
import { buildWhaleTransfer, buildWhaleTransferDetail } from '../../dev/fake-api/fixtures/whales';
import { fakeApi } from '../../test/fake-api';
import { emitStreamMessage, renderApp } from '../../test/render-app';
import {
  leaveAndResumeApp,
  pressButton,
  scrollPastRow,
  selectOption,
} from '../../test/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const DEPOSIT = buildWhaleTransfer();
const MINT = buildWhaleTransfer({
  id: 'transfer-2',
  chain: 'ethereum',
  asset: 'USDT',
  amount: '45000000',
  fromLabel: 'mint',
});

function setTransfers(items: WhaleTransfer[]) {
  fakeApi.setResponse('GET /whales', { items, nextCursor: null });
}

async function openFeed() {
  setTransfers([DEPOSIT]);
  const services = await renderApp({ path: 'whales', user: buildPremiumUser() });
  await screen.findByText('1,250 BTC');
  return services;
}

async function launchFromPush(user = buildPremiumUser()) {
  await renderApp({ path: 'whales/transfer-1', user });
}

async function emitMint() {
  setTransfers([MINT, DEPOSIT]);
  await emitStreamMessage({ event: 'changed', data: { topic: 'whales' } });
}

async function scrollDown() {
  await userEvent.scrollTo(screen.getByTestId('whale-list'), { y: 50 });
}

function getLastQuery() {
  return fakeApi.getRequests('GET /whales').at(-1)?.query;
}

describe('whale feed', () => {
  it('opens at a minimum of $1M', async () => {
    await openFeed();

    expect(getLastQuery()).toEqual({ minUsd: '1000000' });
  });

  it.each([
    ["a transfer's value", '€67.5M'],
    ['the net exchange flow', '€218.7M'],
  ])('shows %s in the display currency', async (_description, expectedText) => {
    setTransfers([DEPOSIT]);

    await renderApp({ path: 'whales', user: buildPremiumUser({ displayCurrency: 'EUR' }) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('combines the selected filters', async () => {
    await openFeed();

    await selectOption('WETH');
    await selectOption('$10M+');

    await waitFor(() => expect(getLastQuery()).toEqual({ asset: 'WETH', minUsd: '10000000' }));
  });

  it('widens the filters from the empty state', async () => {
    await renderApp({ path: 'whales', user: buildPremiumUser() });

    await pressButton('Show all moves');

    await waitFor(() => expect(getLastQuery()).toEqual({ minUsd: '500000' }));
  });

  it('loads the next page at the end of the list', async () => {
    fakeApi.setResponder('GET /whales', ({ query }) =>
      query.cursor ? { items: [MINT], nextCursor: null } : { items: [DEPOSIT], nextCursor: 'next' },
    );
    await renderApp({ path: 'whales', user: buildPremiumUser() });

    await scrollPastRow('1,250 BTC');

    expect(await screen.findByText('45,000,000 USDT')).toBeOnTheScreen();
  });

  it('shows the exchange flow of the selected asset', async () => {
    await openFeed();

    await selectOption('ETH');

    expect(await screen.findByText('$443M')).toBeOnTheScreen();
  });

  it('removes its transfers from the stored cache when Premium ends', async () => {
    const readCache = () => AsyncStorage.getItem('query-cache');
    await openFeed();
    await waitFor(async () => expect(await readCache()).toContain(DEPOSIT.txHash));
    setTransfers([]);
    fakeApi.setResponse('GET /me', buildPremiumUser({ isPremium: false }));

    await leaveAndResumeApp();

    await waitFor(async () => expect(await readCache()).not.toContain(DEPOSIT.txHash));
  });
});

describe('live arrivals', () => {
  it('inserts a transfer while the list is at its top', async () => {
    await openFeed();

    await emitMint();

    expect(await screen.findByText('Mint')).toBeOnTheScreen();
  });

  it('keeps the rows of a scrolled list unchanged', async () => {
    await openFeed();
    await scrollDown();

    await emitMint();
    await screen.findByRole('button', { name: '1 new move' });

    expect(screen.queryByText('Mint')).not.toBeOnTheScreen();
  });

  it('inserts the counted transfers when the pill is pressed', async () => {
    await openFeed();
    await scrollDown();
    await emitMint();

    await pressButton('1 new move');

    expect(await screen.findByText('Mint')).toBeOnTheScreen();
  });
});

describe('transfer sheet', () => {
  it('shows the exact amount of the transfer whose push launched the app', async () => {
    fakeApi.setResponse('GET /whales/{id}', buildWhaleTransferDetail({ amount: '1250.00000001' }));

    await launchFromPush();

    expect(await screen.findByText('1,250.00000001 BTC')).toBeOnTheScreen();
  });

  it('opens from a push while the feed is shown', async () => {
    const { push } = await openFeed();

    act(() => push.openMessage({ title: '', message: '', path: 'whales/transfer-9' }));

    expect(await screen.findByText('0.25%')).toBeOnTheScreen();
  });

  it('says when the transfer is gone', async () => {
    fakeApi.setFailure('GET /whales/{id}', { statusCode: 404, code: 'not_found' });

    await launchFromPush();

    expect(await screen.findByText('This transfer is gone')).toBeOnTheScreen();
  });

  it('says when Premium has ended since the push', async () => {
    await launchFromPush(buildPremiumUser({ isPremium: false }));

    expect(await screen.findByText('Your Premium has ended')).toBeOnTheScreen();
  });

  it('shows a listed transfer offline', async () => {
    await openFeed();
    fakeApi.isUnreachable = true;

    await pressButton(/^1,250 BTC/);
    await screen.findByText('No connection');

    expect(screen.getByText('Into an exchange')).toBeOnTheScreen();
  });

  it('copies the whole hash', async () => {
    await launchFromPush();

    await pressButton('Copy transaction hash');
    await screen.findByText('Hash copied');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(DEPOSIT.txHash);
  });

  it('opens the block explorer', async () => {
    const explorerUrl = 'https://explorer.example/tx/7f3a';
    fakeApi.setResponse('GET /whales/{id}', buildWhaleTransferDetail({ explorerUrl }));
    await launchFromPush();

    await pressButton('Open in block explorer');

    await waitFor(() => expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(explorerUrl));
  });

  it('has no explorer button where none is configured', async () => {
    await launchFromPush();
    await screen.findByText('0.25%');

    expect(screen.queryByText('Open in block explorer')).not.toBeOnTheScreen();
  });
});
