import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { AlertsScreen } from '@/screens/AlertsScreen';
import { FeedScreen } from '@/screens/FeedScreen';
import { IntelligenceScreen } from '@/screens/IntelligenceScreen';
import { MarketsScreen } from '@/screens/MarketsScreen';
import { PortfolioScreen } from '@/screens/PortfolioScreen';
import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 58;
/** At 320 points, an equal share of the width is too narrow for these labels. */
const MIN_TAB_WIDTHS: Partial<Record<keyof TabParams, number>> = {
  Markets: 60,
  Portfolio: 64,
  Intelligence: 84,
};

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
        tabBarItemStyle: { minWidth: MIN_TAB_WIDTHS[route.name] },
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon icon={TAB_ICONS[route.name]} size={22} color={focused ? 'accent' : 'textMuted'} />
        ),
        tabBarLabel: ({ focused }) => (
          <Text
            size="xs"
            font="medium"
            color={focused ? 'accent' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {t(`tabs.${route.name}`)}
          </Text>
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
