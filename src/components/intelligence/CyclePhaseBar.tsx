import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { countBandValues, getFractionOfBand } from '@/domain/indices';
import type { CycleBand, CycleIndexReading, CyclePhase } from '@/services/api/schema';
import { CYCLE_PHASE_COLORS } from './index-colors';

const MARKER_SIZE = 16;

interface CyclePhaseBarProps {
  bands: CycleBand[];
  reading: CycleIndexReading;
}

/** Decorative: the value and the phase beside it carry the reading. */
export function CyclePhaseBar({ bands, reading }: CyclePhaseBarProps): ReactNode {
  const { t } = useTranslation('intelligence');
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.bands}>
        {bands.map((band) => {
          const isCurrent = band.phase === reading.phase;
          const markerPercent = 100 * getFractionOfBand(reading.value, band);
          return (
            <View key={band.phase} style={styles.band(countBandValues(band), isCurrent)}>
              <View style={styles.fill(band.phase, isCurrent)} />
              {isCurrent && <View style={[styles.marker, { left: `${markerPercent}%` }]} />}
            </View>
          );
        })}
      </View>
      <Row justify="space-between">
        <Text size="xs" color="textMuted">
          {t('cycle.phase.accumulation.name')}
        </Text>
        <Text size="xs" color="textMuted">
          {t('cycle.phase.bear.name')}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { gap: 2 },
  bands: { flexDirection: 'row', gap: 3 },
  band: (valueCount: number, isCurrent: boolean) => ({
    flex: valueCount,
    height: MARKER_SIZE,
    justifyContent: 'center',
    zIndex: isCurrent ? 1 : 0,
  }),
  fill: (phase: CyclePhase, isCurrent: boolean) => ({
    height: 8,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[CYCLE_PHASE_COLORS[phase]],
    opacity: isCurrent ? 1 : 0.35,
  }),
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: theme.radii.pill,
    borderColor: theme.colors.canvas,
    backgroundColor: theme.colors.text,
  },
}));
