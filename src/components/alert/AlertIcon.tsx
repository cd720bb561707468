import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Percent from 'lucide-react-native/icons/percent';
import Target from 'lucide-react-native/icons/target';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { CoinLogo } from '@/components/market/CoinLogo';
import { IconCircle } from '@/components/ui/IconCircle';
import type { AlertType, Coin } from '@/services/api/schema';

export const ALERT_TYPE_ICONS: Record<AlertType, LucideIcon> = {
  price_level: Target,
  pct_move: Percent,
  coin_sentiment: MessageSquare,
  fear_greed: Gauge,
  whale: Waves,
  breaking_news: Zap,
};

interface AlertIconProps {
  type: AlertType;
  coin: Coin | undefined;
  size?: number;
}

/** The logo of the alert's coin or, without a coin, the icon of its type. */
export function AlertIcon({ type, coin, size }: AlertIconProps): ReactNode {
  return coin ? (
    <CoinLogo coin={coin} size={size} />
  ) : (
    <IconCircle icon={ALERT_TYPE_ICONS[type]} size={size} />
  );
}
