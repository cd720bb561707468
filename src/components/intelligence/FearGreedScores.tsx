import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { MAX_INDEX_VALUE } from '@/domain/indices';
import type { FearGreedComponents } from '@/services/api/schema';
import { MISSING_VALUE } from '@/utils/format-number';
import { MeterBar } from './MeterBar';

export const COMPONENT_NAMES = ['momentum', 'volatility', 'sentiment'] as const;

export function FearGreedScores({ components }: { components: FearGreedComponents }): ReactNode {
  const { t } = useTranslation('intelligence');
  return (
    <View style={styles.scores}>
      {COMPONENT_NAMES.map((name) => (
        <View key={name} accessible style={styles.score}>
          <Row gap="xxs" justify="space-between">
            <Text size="xs" color="textMuted">
              {t(`fearGreed.component.${name}.name`)}
            </Text>
            <Text size="xs" font="monoBold">
              {components[name] ?? MISSING_VALUE}
            </Text>
          </Row>
          <MeterBar endFraction={(components[name] ?? 0) / MAX_INDEX_VALUE} color="accent" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  scores: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  score: { flexGrow: 1, gap: theme.spacing.xxs },
}));
