import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Flame from 'lucide-react-native/icons/flame';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { getTransferDirection, type TransferDirection } from '@/domain/whale';
import type { Tone } from '@/styles/tokens';

const APPEARANCES: Record<TransferDirection, { tone: Tone; icon: LucideIcon }> = {
  inflow: { tone: 'warning', icon: LogIn },
  outflow: { tone: 'info', icon: LogOut },
  mint: { tone: 'accent', icon: CirclePlus },
  burn: { tone: 'accent', icon: Flame },
  betweenExchanges: { tone: 'neutral', icon: ArrowRightLeft },
  withinExchange: { tone: 'neutral', icon: Repeat },
  betweenWallets: { tone: 'neutral', icon: Wallet },
};

interface DirectionBadgeProps {
  fromLabel: string;
  toLabel: string;
}

export function DirectionBadge({ fromLabel, toLabel }: DirectionBadgeProps): ReactNode {
  const { t } = useTranslation('whales');
  const direction = getTransferDirection(fromLabel, toLabel);
  return <Badge label={t(`direction.${direction}`)} {...APPEARANCES[direction]} />;
}
