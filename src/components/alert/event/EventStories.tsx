import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { StoryRows } from '@/components/news/StoryRows';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getStoryPeriod } from '@/domain/alert-event';
import { describeTimeOffset } from '@/domain/alert-text';
import { useStories } from '@/hooks/news/useStories';
import type { AlertEvent } from '@/services/api/schema';

const STORY_COUNT = 3;

export function EventStories({ event }: { event: AlertEvent }): ReactNode {
  const { t } = useTranslation('alerts');
  const query = useStories({
    coinIds: event.coinId ?? undefined,
    ...getStoryPeriod(event),
    limit: STORY_COUNT,
  });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={96} />
    </Skeleton>
  );

  return (
    <View>
      <SectionHeader title={t('event.storiesTitle')} />
      {query.data?.length === 0 && <Text color="textMuted">{t('event.noStories')}</Text>}
      <QueryContent isCompact query={query} skeleton={skeleton}>
        {(stories) => (
          <View style={styles.list}>
            <StoryRows
              stories={stories}
              getTimeLabel={(story) => describeTimeOffset(story.publishedAt, event.firedAt)}
            />
          </View>
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Offsets the first row's own top padding.
  list: { marginTop: -theme.spacing.sm },
}));
