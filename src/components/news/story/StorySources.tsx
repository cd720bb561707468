import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServerNow } from '@/hooks/app/useServerClock';
import type { StorySource } from '@/services/api/schema';
import { formatDayAndTime } from '@/utils/format-date';
import { openArticle } from './story-actions';

export function StorySources({ sources }: { sources: StorySource[] }): ReactNode {
  const { t } = useTranslation('news');
  const now = useServerNow();
  return (
    <View>
      <SectionHeader title={t('story.sources', { count: sources.length })} />
      <ListCard>
        {sources.map((source) => (
          <Touchable key={source.url} role="link" onPress={() => openArticle(source.url)}>
            <Row gap="sm">
              <View style={styles.texts}>
                <Row wraps>
                  <Text font="semibold">{source.name}</Text>
                  <Text size="xs" color="textMuted">
                    {formatDayAndTime(source.publishedAt, now)}
                  </Text>
                </Row>
                <Text color="textSecondary" numberOfLines={2}>
                  {source.title}
                </Text>
              </View>
              <Icon icon={ExternalLink} size={16} color="textMuted" />
            </Row>
          </Touchable>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  texts: { flex: 1, gap: 2, paddingVertical: theme.spacing.sm },
}));
