import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Story } from '@/services/api/schema';

interface StoryBylineProps {
  story: Story;
  timeLabel: string;
  /** Badges that precede the publisher's name. */
  children?: ReactNode;
}

export function StoryByline({ story, timeLabel, children }: StoryBylineProps): ReactNode {
  const { t } = useTranslation('news');
  return (
    <Row wraps style={styles.byline}>
      {story.breaking && <Badge tone="warning" icon={Zap} label={t('breaking')} />}
      {children}
      <Text size="xs" color="textMuted">
        <Text size="xs" font="semibold" color="textSecondary">
          {story.sourceName}
        </Text>
        {t('byline', { time: timeLabel, count: story.sourceCount - 1 })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  byline: { columnGap: 6, rowGap: theme.spacing.xxs },
}));
