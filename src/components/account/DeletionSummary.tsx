import Bell from 'lucide-react-native/icons/bell';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useDataSummary } from '@/hooks/account/useAccountData';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { formatQuantity, MISSING_VALUE } from '@/utils/format-number';
import { SettingsRow } from './SettingsRow';

const COUNTS = [
  { name: 'watchItemCount', icon: Star },
  { name: 'holdingCount', icon: Wallet },
  { name: 'alertCount', icon: Bell },
  { name: 'alertEventCount', icon: RotateCcwClock },
] as const;

interface DeletionSummaryProps {
  isExporting: boolean;
  onExport: () => void;
}

export function DeletionSummary({ isExporting, onExport }: DeletionSummaryProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { data, error, isPending, refetch } = useDataSummary();
  const isOffline = useIsOffline();
  return (
    <>
      <View>
        <SectionHeader title={t('deletion.summary')}>
          {isExporting ? (
            <Spinner />
          ) : (
            <TextButton label={t('deletion.export')} onPress={onExport} />
          )}
        </SectionHeader>
        <ListCard>
          {COUNTS.map(({ name, icon }) => {
            const label = t(`deletion.counts.${name}`);
            const value = data ? formatQuantity(data[name]) : MISSING_VALUE;
            return (
              <View
                key={name}
                accessible
                role="group"
                aria-label={t('common:fieldValue', { label, value })}
              >
                <SettingsRow icon={icon} label={label}>
                  {isPending ? (
                    <SkeletonBlock width={24} />
                  ) : (
                    <Text color="textMuted">{value}</Text>
                  )}
                </SettingsRow>
              </View>
            );
          })}
        </ListCard>
      </View>
      {error && !isOffline && <ErrorState isCompact error={error} onRetry={refetch} />}
    </>
  );
}
