import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CoinLogo } from '@/components/market/CoinLogo';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { type NewsFilter, toggleValue } from '@/domain/news-filter';
import { useCoinsByIds } from '@/hooks/market/useCoins';
import type { FilterControlProps } from './filter-control-props';

interface ActiveFilter {
  key: string;
  label: string;
  leading?: ReactNode;
  /** The change that removes this value from the filter. */
  removal: Partial<NewsFilter>;
}

export function ActiveFilterChips({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation('news');
  const { coinIds, sentiments, sources, minImpact } = filter;
  const coins = useCoinsByIds(coinIds);

  const activeFilters: ActiveFilter[] = [
    ...coinIds.map((coinId) => {
      const coin = coins.find(({ id }) => id === coinId);
      return {
        key: `coin-${coinId}`,
        label: coin?.symbol ?? coinId,
        leading: <CoinLogo coin={coin} size={16} />,
        removal: { coinIds: toggleValue(coinIds, coinId) },
      };
    }),
    ...sentiments.map((side) => ({
      key: side,
      label: t(`sentiment.${side}`),
      removal: { sentiments: toggleValue(sentiments, side) },
    })),
    ...sources.map((source) => ({
      key: `source-${source}`,
      label: source,
      removal: { sources: toggleValue(sources, source) },
    })),
  ];
  if (minImpact !== null) {
    const label = t(`filter.impactChip.${minImpact}`);
    activeFilters.push({ key: 'impact', label, removal: { minImpact: null } });
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
    >
      <Row style={styles.chips}>
        {activeFilters.map(({ key, label, leading, removal }) => (
          <Chip
            key={key}
            isSelected
            label={label}
            accessibilityLabel={t('filter.remove', { label })}
            leading={leading}
            trailingIcon={X}
            onPress={() => onChange(removal)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { paddingHorizontal: theme.spacing.gutter },
}));
