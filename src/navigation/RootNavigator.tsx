import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { OverlayHost } from '@/components/app/OverlayHost';
import { useRuntime } from '@/hooks/app/useRuntime';
import { AccountScreen } from '@/screens/AccountScreen';
import { AlertEventScreen } from '@/screens/AlertEventScreen';
import { AlertFormScreen } from '@/screens/AlertFormScreen';
import { CoinDetailScreen } from '@/screens/CoinDetailScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { HoldingFormScreen } from '@/screens/HoldingFormScreen';
import { LeaderboardScreen } from '@/screens/LeaderboardScreen';
import { LegalScreen } from '@/screens/LegalScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PositionScreen } from '@/screens/PositionScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { StoryScreen } from '@/screens/StoryScreen';
import { TrackRecordScreen } from '@/screens/TrackRecordScreen';
import { WhaleFeedScreen } from '@/screens/WhaleFeedScreen';
import { usePreferencesStore } from '@/stores/preferences-store';
import { createNavigationTheme } from '@/styles/library-themes';
import { createLinkingOptions } from './linking';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  const { push } = useRuntime();
  const themeName = usePreferencesStore((state) => state.theme);
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  const linking = useMemo(() => createLinkingOptions(push), [push]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // From iOS 26, a swipe anywhere goes back by default, which would take drags from charts.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Story" component={StoryScreen} />
        <Stack.Screen name="TrackRecord" component={TrackRecordScreen} />
        <Stack.Screen name="CoinDetail" component={CoinDetailScreen} />
        <Stack.Screen name="Position" component={PositionScreen} />
        <Stack.Screen name="AlertEvent" component={AlertEventScreen} />
        <Stack.Screen name="WhaleFeed" component={WhaleFeedScreen} />
        <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Group
          screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
        >
          <Stack.Screen name="HoldingForm" component={HoldingFormScreen} />
          <Stack.Screen name="AlertForm" component={AlertFormScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
