import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { StoryRow } from '@/components/news/StoryRow';
import { Divider } from '@/components/ui/Divider';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useStories } from '@/hooks/news/useStories';
import type { Coin } from '@/services/api/schema';
import { showCoinStories } from '@/stores/news-filter-store';

const MAX_STORY_COUNT = 5;

export function CoinStories({ coin }: { coin: Coin }): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const query = useStories({ coinIds: coin.id, limit: MAX_STORY_COUNT });

  const openFeed = (): void => {
    showCoinStories(coin.id);
    navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true });
  };

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={88} />
    </Skeleton>
  );
  return (
    <View style={styles.section}>
      <SectionHeader title={t('detail.relatedStories')}>
        <TextButton
          size="xs"
          label={t('detail.seeAll')}
          accessibilityLabel={t('detail.seeAllStories', { name: coin.name })}
          onPress={openFeed}
        />
      </SectionHeader>
      {query.data?.length === 0 && (
        <Text color="textMuted">{t('detail.noStories', { name: coin.name })}</Text>
      )}
      <QueryContent isCompact query={query} skeleton={skeleton}>
        {(stories) =>
          stories.map((story) => (
            <Fragment key={story.id}>
              <StoryRow story={story} />
              <Divider />
            </Fragment>
          ))
        }
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The header's touch target already separates the section from the content above.
  section: { marginTop: -theme.spacing.xs },
}));
