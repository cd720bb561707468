import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BrandMark } from '@/components/ui/BrandMark';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SearchInput } from '@/components/ui/SearchInput';
import { TabHeader } from '@/components/ui/TabHeader';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_SEARCH_TEXT_LENGTH } from '@/domain/news-filter';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { changeNewsFilter, useNewsFilterStore } from '@/stores/news-filter-store';

/** The app's title, which a search field replaces during a search. */
export function FeedHeader(): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const searchText = useNewsFilterStore((filter) => filter.searchText);
  const searchField = useDisclosure();

  const changeSearchText = (text: string): void => {
    // Keeps the field of a restored search open when its text is deleted.
    searchField.open();
    changeNewsFilter({ searchText: text });
  };

  const cancelSearch = (): void => {
    searchField.close();
    changeNewsFilter({ searchText: '' });
  };

  if (!searchField.isOpen && searchText === '') {
    return (
      <TabHeader title={t('common:appName')} leading={<BrandMark size={26} />}>
        <IconButton isRaised icon={Search} label={t('search.label')} onPress={searchField.open} />
      </TabHeader>
    );
  }
  return (
    <Row gap="sm" style={styles.searchBar}>
      <View style={styles.field}>
        <SearchInput
          autoFocus={searchField.isOpen}
          label={t('search.label')}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={searchText}
          onChangeText={changeSearchText}
        />
      </View>
      <TextButton label={t('common:cancel')} onPress={cancelSearch} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  searchBar: { minHeight: theme.sizes.header, paddingHorizontal: theme.spacing.gutter },
  field: { flex: 1 },
}));
