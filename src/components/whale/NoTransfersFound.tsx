import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { WIDEST_WHALE_FILTER } from '@/domain/whale-feed';
import type { WhaleFilterProps } from './WhaleFilterBar';

export function NoTransfersFound({ filter, onFilterChange }: WhaleFilterProps): ReactNode {
  const { t } = useTranslation('whales');
  const navigation = useNavigation();
  if (filter.asset === undefined && filter.minUsd === WIDEST_WHALE_FILTER.minUsd) {
    return (
      <EmptyState
        icon={Radar}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          icon: BellPlus,
          onPress: () => navigation.navigate('AlertForm', { type: 'whale' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={Radar}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{
        label: t('noMatch.action'),
        variant: 'secondary',
        onPress: () => onFilterChange(WIDEST_WHALE_FILTER),
      }}
    />
  );
}
