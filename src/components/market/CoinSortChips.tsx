import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { COIN_SORT_KEYS, type CoinSort, selectSortKey } from '@/domain/coin-sort';

const DIRECTION_ICONS = { ascending: ArrowUp, descending: ArrowDown };

export interface CoinSortProps {
  sort: CoinSort;
  onSortChange: (sort: CoinSort) => void;
}

export function CoinSortChips({ sort, onSortChange }: CoinSortProps): ReactNode {
  const { t } = useTranslation('market');
  return (
    <View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row style={styles.chips}>
          {COIN_SORT_KEYS.map((key) => {
            const isSelected = key === sort.key;
            const label = t(`sort.keys.${key}`);
            return (
              <Chip
                key={key}
                label={label}
                accessibilityLabel={t(isSelected ? `sort.${sort.direction}` : 'sort.select', {
                  label,
                })}
                isSelected={isSelected}
                icon={isSelected ? DIRECTION_ICONS[sort.direction] : undefined}
                onPress={() => onSortChange(selectSortKey(sort, key))}
              />
            );
          })}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { paddingHorizontal: theme.spacing.gutter, paddingVertical: theme.spacing.xxs },
}));
