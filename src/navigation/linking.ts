import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { Push } from '@/services/push/push';
import type { StackParams } from './routes';

const URL_PREFIX = 'candlewire://';

/** Opens `candlewire://` links, and the path that a tapped notification carries. */
export function createLinkingOptions(push: Push): LinkingOptions<StackParams> {
  return {
    prefixes: [URL_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Feed: '',
            Markets: 'markets',
            Portfolio: 'portfolio',
            Alerts: 'alerts',
            Intelligence: 'intelligence',
          },
        },
        Story: 'stories/:storyId',
        CoinDetail: 'coins/:coinId',
        AlertEvent: 'alert-events/:eventId',
        WhaleFeed: 'whales/:transferId?',
        Account: 'account',
      },
    },
    getInitialURL: () => {
      const path = push.takeLaunchMessage()?.path;
      return path ? `${URL_PREFIX}${path}` : Linking.getInitialURL();
    },
    subscribe: (openUrl) => {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
      const unsubscribeFromPush = push.onOpen(
        ({ path }) => path && openUrl(`${URL_PREFIX}${path}`),
      );
      return () => {
        linkSubscription.remove();
        unsubscribeFromPush();
      };
    },
  };
}
