import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from '@/components/ui/Divider';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { MAX_SOURCE_COUNT, toggleValue } from '@/domain/news-filter';
import { useSourceNames } from '@/hooks/news/useSourceNames';
import type { FilterControlProps } from './filter-control-props';

export function SourceOptions({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation('news');
  const sourceNames = useSourceNames();
  const skeleton = (
    <Skeleton repeatCount={5}>
      <View style={styles.skeletonRow}>
        <SkeletonBlock width="45%" />
      </View>
    </Skeleton>
  );
  return (
    <View>
      <OptionRow
        role="checkbox"
        label={t('filter.allSources')}
        isSelected={filter.sources.length === 0}
        onPress={() => onChange({ sources: [] })}
      />
      <Divider />
      <QueryContent isCompact query={sourceNames} skeleton={skeleton}>
        {(names) =>
          names.map((name) => (
            <SourceOption key={name} name={name} filter={filter} onChange={onChange} />
          ))
        }
      </QueryContent>
    </View>
  );
}

function SourceOption({
  name,
  filter,
  onChange,
}: FilterControlProps & { name: string }): ReactNode {
  const { t } = useTranslation('news');
  const isSelected = filter.sources.includes(name);
  const exceedsLimit = !isSelected && filter.sources.length >= MAX_SOURCE_COUNT;
  const toggleSource = (): void => {
    if (!exceedsLimit) {
      onChange({ sources: toggleValue(filter.sources, name) });
    }
  };
  return (
    <OptionRow
      role="checkbox"
      label={name}
      detail={exceedsLimit ? t('filter.sourceLimit', { max: MAX_SOURCE_COUNT }) : undefined}
      isSelected={isSelected}
      onPress={toggleSource}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  skeletonRow: { height: theme.sizes.control, justifyContent: 'center' },
}));
