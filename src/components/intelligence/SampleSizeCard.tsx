import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { TrackRecord } from '@/services/api/schema';
import { formatQuantity } from '@/utils/format-number';
import { MeterBar } from './MeterBar';

export function SampleSizeCard({ trackRecord }: { trackRecord: TrackRecord }): ReactNode {
  const { t } = useTranslation('intelligence');
  const { sampleCount, minSampleCount, windowDays } = trackRecord;
  return (
    <Card>
      <View accessible>
        <Text size="xxl" font="monoBold">
          {formatQuantity(sampleCount)}
        </Text>
        <Text color="textSecondary">
          {t('trackRecord.sampleSize', { count: sampleCount, windowDays })}
        </Text>
      </View>
      {sampleCount < minSampleCount && (
        <>
          <MeterBar endFraction={sampleCount / minSampleCount} color="accent" />
          <Text size="xs" color="textMuted">
            {t('trackRecord.withheld', { minSampleCount })}
          </Text>
        </>
      )}
    </Card>
  );
}
