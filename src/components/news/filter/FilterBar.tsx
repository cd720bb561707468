import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { hasSheetSelections, type NewsFilter } from '@/domain/news-filter';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { useNewsFilter } from '@/hooks/news/useNewsFilter';
import { changeNewsFilter } from '@/stores/news-filter-store';
import { ActiveFilterChips } from './ActiveFilterChips';
import { FilterForm } from './FilterForm';
import { FiltersButton } from './FiltersButton';
import { TimeframeControl } from './TimeframeControl';

export function FilterBar(): ReactNode {
  const { t } = useTranslation('news');
  const filter = useNewsFilter();
  const sheet = useDisclosure();
  const hasSelections = hasSheetSelections(filter);
  const toggleMyCoins = useSignedInAction(
    () => changeNewsFilter({ isMyCoinsOnly: !filter.isMyCoinsOnly }),
    () => ({ reason: 'myCoins' }),
  );

  const applyFilter = (draft: NewsFilter): void => {
    changeNewsFilter(draft);
    sheet.close();
  };

  return (
    <View style={styles.bar}>
      <Row wraps gap="xxs" style={styles.controls}>
        <Row style={styles.chips}>
          <FiltersButton isActive={hasSelections} onPress={sheet.open} />
          <Chip
            role="checkbox"
            label={t('filter.myCoins')}
            isSelected={filter.isMyCoinsOnly}
            onPress={toggleMyCoins}
          />
        </Row>
        <TimeframeControl filter={filter} onChange={changeNewsFilter} />
      </Row>
      {hasSelections && <ActiveFilterChips filter={filter} onChange={changeNewsFilter} />}
      <Sheet isTall isOpen={sheet.isOpen} onClose={sheet.close}>
        <FilterForm initialFilter={filter} onApply={applyFilter} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    paddingVertical: theme.spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  controls: { paddingHorizontal: theme.spacing.gutter },
  chips: { flexGrow: 1 },
}));
