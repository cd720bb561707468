import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MIN_USD_OPTIONS, WHALE_ASSETS, type WhaleFilter } from '@/domain/whale-feed';
import { formatMoney } from '@/utils/format-money';
import { AssetLogo } from './AssetLogo';

export interface WhaleFilterProps {
  filter: WhaleFilter;
  onFilterChange: (filter: WhaleFilter) => void;
}

export function WhaleFilterBar({ filter, onFilterChange }: WhaleFilterProps): ReactNode {
  const { t } = useTranslation('whales');
  const minUsdOptions = MIN_USD_OPTIONS.map((value) => ({
    value,
    label: t('filter.atLeast', { value: formatMoney(value, 'USD', { precision: 'compact' }) }),
  }));
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="radiogroup" aria-label={t('filter.asset')} style={styles.control}>
          <Chip
            role="radio"
            label={t('filter.allAssets')}
            isSelected={filter.asset === undefined}
            onPress={() => onFilterChange({ minUsd: filter.minUsd })}
          />
          {WHALE_ASSETS.map((asset) => (
            <Chip
              key={asset}
              role="radio"
              label={asset}
              leading={<AssetLogo asset={asset} size={16} />}
              isSelected={filter.asset === asset}
              onPress={() => onFilterChange({ ...filter, asset })}
            />
          ))}
        </Row>
      </ScrollView>
      <View style={styles.control}>
        <SegmentedControl
          label={t('filter.minUsd')}
          options={minUsdOptions}
          value={filter.minUsd}
          onChange={(minUsd) => onFilterChange({ ...filter, minUsd })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { paddingBottom: theme.spacing.xxs },
  control: { paddingHorizontal: theme.spacing.gutter },
}));
