import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconMessage } from '@/components/ui/IconMessage';
import { Row } from '@/components/ui/Row';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { findPhaseStartDate } from '@/domain/indices';
import type { CycleIndex } from '@/services/api/schema';
import { formatUtcDate } from '@/utils/format-date';
import { formatDecimal } from '@/utils/format-number';
import { CycleIndexChart } from './CycleIndexChart';
import { CyclePhaseBar } from './CyclePhaseBar';
import { CYCLE_PHASE_COLORS } from './index-colors';

const RATIO_NAMES = ['ratioTo200DayAverage', 'ratioTo4YearAverage'] as const;

export function CycleIndexSummary({ current, history, bands }: CycleIndex): ReactNode {
  const { t } = useTranslation('intelligence');
  if (current === null) {
    return (
      <IconMessage
        icon={Hourglass}
        title={t('cycle.emptyTitle')}
        message={t('cycle.emptyMessage')}
      />
    );
  }

  const phaseStartDate = findPhaseStartDate(history);
  return (
    <>
      <Row wraps gap="md">
        <View accessible style={styles.reading}>
          <Text size="xxl" font="bold">
            {current.value}
          </Text>
          <Text font="semibold" color={CYCLE_PHASE_COLORS[current.phase]}>
            {t(`cycle.phase.${current.phase}.name`)}
          </Text>
        </View>
        <CycleIndexChart current={current} history={history} />
      </Row>
      <CyclePhaseBar bands={bands} reading={current} />
      <StatRow>
        {RATIO_NAMES.map((name) => (
          <Stat key={name} label={t(`cycle.${name}`)}>
            <Text font="monoBold">
              {t('cycle.ratio', { ratio: formatDecimal(current[name], { min: 2, max: 2 }) })}
            </Text>
          </Stat>
        ))}
        {phaseStartDate !== undefined && (
          <Stat label={t('cycle.phaseStart')}>
            <Text font="semibold">{formatUtcDate(phaseStartDate)}</Text>
          </Stat>
        )}
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({
  reading: { minWidth: 100 },
});
