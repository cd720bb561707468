import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { showSnackbar } from '@/stores/snackbar-store';

const SUBSCRIPTION_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const store = Platform.OS === 'ios' ? 'apple' : 'google';

/** Returns the store's name as it reads after "in". */
export function getStoreName(): string {
  return t(`store.${store}`, { ns: 'premium' });
}

/** Opens the store's page where the user changes or cancels the subscription. */
export function openSubscriptionSettings(): void {
  Linking.openURL(SUBSCRIPTION_URLS[store]).catch(() =>
    showSnackbar({ message: t('store.openFailed', { ns: 'premium', store: getStoreName() }) }),
  );
}
