import { randomUUID } from 'expo-crypto';
import type { PushPermission } from '@/services/push/push';
import type { Runtime } from '@/services/runtime';
import type { SubscriptionChange } from '../controls';
import { controls, fakePush } from '../dev-services';
import { type PurchaseOutcome, useDevSettings } from '../dev-settings';
import { addSampleData } from './sample-account';

export type MenuAction = (runtime: Runtime) => unknown;

const MOVABLE_COIN_IDS = ['bitcoin', 'ethereum'];

export const MENU_SECTIONS: Record<string, Record<string, MenuAction>> = {
  'Sign in as': {
    'Subscriber with sample data': async (runtime) => {
      await controls.purchaseProduct('subscriber', 'premium_yearly');
      await switchUser(runtime, 'subscriber');
      await addSampleData(runtime);
    },
    'Free user with sample data': async (runtime) => {
      await switchUser(runtime, 'free-user');
      await addSampleData(runtime);
    },
    'New user': (runtime) => switchUser(runtime, randomUUID()),
  },
  Prices: {
    'BTC +5%': (runtime) => movePrice(runtime, 'bitcoin', 1.05),
    'BTC −5%': (runtime) => movePrice(runtime, 'bitcoin', 0.95),
    'ETH +5%': (runtime) => movePrice(runtime, 'ethereum', 1.05),
    'ETH −5%': (runtime) => movePrice(runtime, 'ethereum', 0.95),
    'Let prices move again': () =>
      Promise.all(MOVABLE_COIN_IDS.map((coinId) => controls.unpinPrice(coinId))),
  },
  'News and whales': {
    'Publish a breaking story': () => controls.publishStory(),
    'Emit a whale transfer': () => controls.emitWhaleTransfer(),
    'Fail the impact predictor': () => controls.setPredictorFailing(true),
    'Restore the predictor': () => controls.setPredictorFailing(false),
  },
  Subscription: {
    Cancel: (runtime) => changeSubscription(runtime, 'cancel'),
    Expire: (runtime) => changeSubscription(runtime, 'expire'),
    Renew: (runtime) => changeSubscription(runtime, 'renew'),
  },
  'Outcome of purchases': {
    Success: () => setPurchaseOutcome('purchased'),
    Pending: () => setPurchaseOutcome('pending'),
    Cancelled: () => setPurchaseOutcome('cancelled'),
    Failure: () => setPurchaseOutcome('failed'),
    'Store unavailable': () => setPurchaseOutcome('unavailable'),
  },
  Notifications: {
    Deny: (runtime) => setPushPermission(runtime, 'denied'),
    Allow: (runtime) => setPushPermission(runtime, 'granted'),
    'Tap the latest': openLatestPush,
  },
};

async function switchUser({ api, sessionManager }: Runtime, testUser: string): Promise<void> {
  await sessionManager.endSession('revoked');
  useDevSettings.setState({ testUser });
  const credential = await controls.issueCredential('google', testUser);
  await sessionManager.startSession(await api.request('POST /auth/google', { body: credential }));
}

/** The price stays at its new level until it is unpinned. */
async function movePrice({ api }: Runtime, coinId: string, factor: number): Promise<void> {
  const { items } = await api.request('GET /coins', { query: { ids: coinId } });
  await controls.pinPrice(coinId, Math.round(Number(items[0]?.priceUsd) * factor));
}

async function changeSubscription(
  { queryClient }: Runtime,
  change: SubscriptionChange,
): Promise<void> {
  await controls.changeSubscription(useDevSettings.getState().testUser, change);
  await queryClient.invalidateQueries();
}

function setPurchaseOutcome(purchaseOutcome: PurchaseOutcome): void {
  useDevSettings.setState({ purchaseOutcome });
}

async function setPushPermission(
  { queryClient }: Runtime,
  permission: PushPermission,
): Promise<void> {
  fakePush.setPermission(permission);
  await queryClient.invalidateQueries();
}

function openLatestPush(): void {
  const message = fakePush.deliveredMessages.at(-1);
  if (message === undefined) {
    throw new Error('No push has arrived yet');
  }
  fakePush.openMessage(message);
}
