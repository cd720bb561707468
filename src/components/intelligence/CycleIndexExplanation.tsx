import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Definition } from '@/components/ui/Definition';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import type { CycleBand } from '@/services/api/schema';
import { CYCLE_PHASE_COLORS } from './index-colors';

/** `bands` is undefined until the index has loaded. */
export function CycleIndexExplanation({ bands }: { bands: CycleBand[] | undefined }): ReactNode {
  const { t } = useTranslation('intelligence');
  return (
    <>
      <Text color="textSecondary">{t('cycle.introduction')}</Text>
      {bands && (
        <ListCard>
          {bands.map(({ phase, minValue, maxValue }) => (
            <Definition
              key={phase}
              term={t(`cycle.phase.${phase}.name`)}
              color={CYCLE_PHASE_COLORS[phase]}
              figure={t('cycle.range', { minValue, maxValue })}
              description={t(`cycle.phase.${phase}.description`)}
            />
          ))}
        </ListCard>
      )}
      <Text color="textSecondary">{t('cycle.method')}</Text>
      <Text size="xs" color="textMuted">
        {t('cycle.footnote')}
      </Text>
    </>
  );
}
