import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoCoinsFound({ onClearSearch }: { onClearSearch: () => void }): ReactNode {
  const { t } = useTranslation('market');
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
      action={{ variant: 'secondary', label: t('search.showAll'), onPress: onClearSearch }}
    />
  );
}
