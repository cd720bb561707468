import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { type EmptyFeedCause, keepSearchOnly } from '@/domain/news-filter';
import { useNewsFilter } from '@/hooks/news/useNewsFilter';
import { changeNewsFilter } from '@/stores/news-filter-store';

interface EmptyFeedProps {
  cause: EmptyFeedCause;
  onRefresh: () => void;
}

export function EmptyFeed({ cause, onRefresh }: EmptyFeedProps): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const filter = useNewsFilter();
  const variants: Record<EmptyFeedCause, { icon: LucideIcon; onPress: () => void }> = {
    noOwnCoins: { icon: Star, onPress: () => navigation.navigate('Tabs', { screen: 'Markets' }) },
    timeframe: { icon: Clock, onPress: () => changeNewsFilter({ timeframe: '7d' }) },
    filters: { icon: SlidersHorizontal, onPress: () => changeNewsFilter(keepSearchOnly(filter)) },
    search: { icon: SearchX, onPress: () => changeNewsFilter({ searchText: '' }) },
    noStories: { icon: Newspaper, onPress: onRefresh },
  };
  const { icon, onPress } = variants[cause];
  return (
    <EmptyState
      icon={icon}
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.message`)}
      action={{ label: t(`empty.${cause}.action`), onPress }}
    />
  );
}
