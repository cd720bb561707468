import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServerClock } from '@/hooks/app/useServerClock';
import type { Story } from '@/services/api/schema';
import { formatAge } from '@/utils/format-date';
import { CoinMoveTag } from './CoinMoveTag';
import { SentimentBadge } from './SentimentBadge';
import { StoryByline } from './StoryByline';

const MAX_COIN_TAG_COUNT = 2;

interface StoryRowProps {
  story: Story;
  /** Replaces the story's age. */
  timeLabel?: string;
}

/** Opens the story. It has no horizontal padding, so the caller supplies the gutter. */
export const StoryRow = memo(function StoryRow({ story, timeLabel }: StoryRowProps): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const age = useServerClock((now) => formatAge(story.publishedAt, now));
  const hiddenCoinCount = story.coins.length - MAX_COIN_TAG_COUNT;
  const magnitude = story.impactMagnitude && t(`magnitude.${story.impactMagnitude}`);

  return (
    <Touchable
      onPress={() => navigation.navigate('Story', { storyId: story.id })}
      style={styles.row}
    >
      <StoryByline story={story} timeLabel={timeLabel ?? age} />
      <Text size="md" font="semibold" numberOfLines={4}>
        {story.title}
      </Text>
      <Row wraps style={styles.tags}>
        {story.coins.slice(0, MAX_COIN_TAG_COUNT).map((storyCoin) => (
          <CoinMoveTag key={storyCoin.coinId} storyCoin={storyCoin} />
        ))}
        {hiddenCoinCount > 0 && <Badge label={t('moreCoins', { count: hiddenCoinCount })} />}
        <Row wraps justify="flex-end" style={[styles.tags, styles.badges]}>
          {magnitude !== null && (
            <View role="img" aria-label={t('impactBadge', { magnitude })}>
              <Badge tone="accent" icon={Sparkles} label={magnitude} />
            </View>
          )}
          <SentimentBadge label={story.sentimentLabel} />
        </Row>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.spacing.xs, paddingVertical: 14 },
  tags: { columnGap: 6, rowGap: 6 },
  badges: { flexGrow: 1 },
}));
