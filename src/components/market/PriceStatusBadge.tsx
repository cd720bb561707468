import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

export function PriceStatusBadge({ isDelayed }: { isDelayed: boolean }): ReactNode {
  const { t } = useTranslation('market');
  if (isDelayed) {
    return <Badge tone="warning" icon={Clock} label={t('delayed')} />;
  }
  return <Badge tone="positive" icon={Radio} label={t('live')} />;
}
