import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useServerClock } from '@/hooks/app/useServerClock';
import type { Story, StoryDetail } from '@/services/api/schema';
import { formatDayAndTime } from '@/utils/format-date';
import { ImpactSection } from '../impact/ImpactSection';
import { SentimentBadge } from '../SentimentBadge';
import { StoryByline } from '../StoryByline';
import { StoryCoinCard } from './StoryCoinCard';
import { StorySources } from './StorySources';

interface StoryContentProps {
  story: Story;
  detail: UseQueryResult<StoryDetail>;
}

export function StoryContent({ story, detail }: StoryContentProps): ReactNode {
  const { t } = useTranslation('news');
  const timeLabel = useServerClock((now) => formatDayAndTime(story.publishedAt, now));
  const sources = detail.data?.sources ?? [];
  return (
    <ScrollContent gap="xs" onRefresh={detail.refetch}>
      <View style={styles.stack}>
        <StoryByline story={story} timeLabel={timeLabel}>
          <SentimentBadge label={story.sentimentLabel} />
        </StoryByline>
        <Text selectable role="heading" size="xl" font="bold">
          {story.title}
        </Text>
        {story.summary !== '' && (
          <Text selectable size="md" color="textSecondary">
            {story.summary}
          </Text>
        )}
      </View>
      {story.coins.length > 0 && (
        <View>
          <SectionHeader title={t('story.prices')} />
          <View style={styles.stack}>
            {story.coins.map((prices) => (
              <StoryCoinCard
                key={prices.coinId}
                prices={prices}
                publishedAt={story.publishedAt}
                detailStatus={detail.status}
              />
            ))}
          </View>
        </View>
      )}
      <ImpactSection story={story} />
      {sources.length > 1 && <StorySources sources={sources} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create((theme) => ({
  stack: { gap: theme.spacing.xs },
}));
