import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { AlertsScreen } from '@/screens/AlertsScreen';
import { FeedScreen } from '@/screens/FeedScreen';
import { IntelligenceScreen } from '@/screens/IntelligenceScreen';
import { MarketsScreen } from '@/screens/MarketsScreen';
import { PortfolioScreen } from '@/screens/PortfolioScreen';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Feed: Newspaper,
  Markets: ChartLine,
  Portfolio: Wallet,
  Alerts: Bell,
  Intelligence: Gauge,
};

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon icon={TAB_ICONS[route.name]} size={22} color={focused ? 'accent' : 'textMuted'} />
        ),
        tabBarLabel: ({ focused }) => (
          <TabLabel label={t(`tabs.${route.name}`)} isFocused={focused} />
        ),
      })}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Markets" component={MarketsScreen} />
      <Tab.Screen name="Portfolio" component={PortfolioScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Intelligence" component={IntelligenceScreen} />
    </Tab.Navigator>
  );
}

function TabLabel({ label, isFocused }: { label: string; isFocused: boolean }): ReactNode {
  return (
    <View style={styles.labelFrame}>
      <Text
        size="xs"
        font="medium"
        color={isFocused ? 'accent' : 'textMuted'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

// The longest label fits at 320 points only at this size, and only over the tab's own padding.
const styles = StyleSheet.create({
  labelFrame: { alignSelf: 'stretch', marginHorizontal: -5 },
  label: { fontSize: 11 },
});
