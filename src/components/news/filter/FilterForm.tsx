import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetTitle } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { keepSearchOnly, type NewsFilter, removePremiumFilters } from '@/domain/news-filter';
import { useIsPremium } from '@/hooks/account/useSession';
import { ApplyFilterButton } from './ApplyFilterButton';
import { CoinsControl } from './CoinsControl';
import { FilterSection } from './FilterSection';
import { MinImpactControl } from './MinImpactControl';
import { SentimentControl } from './SentimentControl';
import { SourcesControl } from './SourcesControl';
import { TimeframeControl } from './TimeframeControl';

interface FilterFormProps {
  initialFilter: NewsFilter;
  onApply: (filter: NewsFilter) => void;
}

/** The content of the filter sheet. It edits a draft, which only its button applies. */
export function FilterForm({ initialFilter, onApply }: FilterFormProps): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const isLocked = !useIsPremium();
  const [draft, setDraft] = useState(initialFilter);
  const filter = isLocked ? removePremiumFilters(draft) : draft;

  const changeFilter = (changes: Partial<NewsFilter>): void => setDraft({ ...filter, ...changes });
  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'filters' });

  /** A locked choice stays in the draft, so that it is selected after a purchase. */
  const changePremiumFilter = (changes: Partial<NewsFilter>): void => {
    changeFilter(changes);
    if (isLocked) {
      openPaywall();
    }
  };

  return (
    <>
      <SheetTitle title={t('filter.title')}>
        <TextButton label={t('filter.reset')} onPress={() => setDraft(keepSearchOnly(filter))} />
      </SheetTitle>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <FilterSection title={t('filter.coins')}>
          <CoinsControl filter={filter} onChange={changeFilter} />
        </FilterSection>
        <FilterSection title={t('filter.timeframe')}>
          <TimeframeControl filter={filter} onChange={changeFilter} />
        </FilterSection>
        <FilterSection title={t('filter.sentiment')} isLocked={isLocked}>
          <SentimentControl filter={filter} onChange={changePremiumFilter} />
        </FilterSection>
        <FilterSection title={t('filter.minImpact')} isLocked={isLocked}>
          <MinImpactControl filter={filter} onChange={changePremiumFilter} />
        </FilterSection>
        <FilterSection title={t('filter.sources')} isLocked={isLocked}>
          <SourcesControl
            filter={filter}
            onChange={changeFilter}
            onLockedPress={isLocked ? openPaywall : undefined}
          />
        </FilterSection>
      </BottomSheetScrollView>
      <ApplyFilterButton filter={filter} onPress={() => onApply(filter)} />
    </>
  );
}
