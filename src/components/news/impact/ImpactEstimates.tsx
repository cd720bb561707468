import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useStoryImpact } from '@/hooks/news/useStoryImpact';
import type { Story } from '@/services/api/schema';
import { CoinEstimate } from './CoinEstimate';
import { EstimateCoinName } from './EstimateCoinName';
import { ImpactSkeleton } from './ImpactSkeleton';

export function ImpactEstimates({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation(['news', 'common', 'errors']);
  const navigation = useNavigation();
  const { data: impact, isError, refetch } = useStoryImpact(story.id);

  // A finished estimate is never revised, so a cached one stays valid after a failed refetch.
  if (isError && impact?.status !== 'ready') {
    return (
      <Row justify="space-between" style={styles.actionRow}>
        <Text role="alert" color="textSecondary">
          {t('errors:impact_unavailable')}
        </Text>
        <TextButton label={t('common:retry')} onPress={() => void refetch()} />
      </Row>
    );
  }
  if (impact === undefined) {
    return <ImpactSkeleton />;
  }
  if (story.coinIds.length === 0) {
    return <Text color="textSecondary">{t('impact.noCoins')}</Text>;
  }
  return (
    <>
      {story.coinIds.map((coinId, index) => (
        <Fragment key={coinId}>
          {index > 0 && <Divider />}
          {story.coinIds.length > 1 && <EstimateCoinName coinId={coinId} />}
          <CoinEstimate coinId={coinId} impact={impact} />
        </Fragment>
      ))}
      <Row wraps justify="space-between" style={styles.actionRow}>
        <Text size="xs" color="textMuted">
          {t('impact.disclaimer')}
        </Text>
        <TextButton
          size="xs"
          label={t('impact.trackRecord')}
          onPress={() => navigation.navigate('TrackRecord')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The button's touch target extends into the card's padding.
  actionRow: { marginVertical: -theme.spacing.sm },
}));
