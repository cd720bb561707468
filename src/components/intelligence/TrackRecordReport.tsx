import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Definition } from '@/components/ui/Definition';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import type { TrackRecord } from '@/services/api/schema';
import { HitRateCard } from './HitRateCard';
import { SampleSizeCard } from './SampleSizeCard';

const NOTE_NAMES = ['scoring', 'baseline', 'limits'] as const;

export function TrackRecordReport({ trackRecord }: { trackRecord: TrackRecord }): ReactNode {
  const { t } = useTranslation('intelligence');
  const { direction, magnitude, sampleCount } = trackRecord;
  return (
    <>
      <SampleSizeCard trackRecord={trackRecord} />
      <HitRateCard measure="direction" rates={direction} sampleCount={sampleCount} />
      <HitRateCard measure="magnitude" rates={magnitude} sampleCount={sampleCount} />
      <ListCard>
        {NOTE_NAMES.map((name) => (
          <Definition
            key={name}
            term={t(`trackRecord.note.${name}.title`)}
            description={t(`trackRecord.note.${name}.text`)}
          />
        ))}
      </ListCard>
      <Text size="xs" color="textMuted" align="center">
        {t('trackRecord.disclaimer')}
      </Text>
    </>
  );
}
