import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StoryRows } from '@/components/news/StoryRows';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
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
    <Section
      title={t('detail.relatedStories')}
      action={{
        label: t('detail.seeAll'),
        accessibilityLabel: t('detail.seeAllStories', { name: coin.name }),
        onPress: openFeed,
      }}
    >
      {query.data?.length === 0 && (
        <Text color="textMuted">{t('detail.noStories', { name: coin.name })}</Text>
      )}
      <QueryContent isCompact query={query} skeleton={skeleton}>
        {(stories) => <StoryRows stories={stories} />}
      </QueryContent>
    </Section>
  );
}
