import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Definition } from '@/components/ui/Definition';
import { ListCard } from '@/components/ui/ListCard';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { FearGreedLabel } from '@/services/api/schema';
import { COMPONENT_NAMES } from './FearGreedScores';
import { FEAR_GREED_COLORS } from './index-colors';

const LABELS: FearGreedLabel[] = ['extreme_fear', 'fear', 'neutral', 'greed', 'extreme_greed'];

export function FearGreedExplanation(): ReactNode {
  const { t } = useTranslation('intelligence');
  return (
    <>
      <Text color="textSecondary">{t('fearGreed.introduction')}</Text>
      <StatRow>
        {LABELS.map((label) => (
          <Stat key={label} label={t(`fearGreed.range.${label}`)}>
            <Text font="semibold" color={FEAR_GREED_COLORS[label]}>
              {t(`fearGreed.label.${label}`)}
            </Text>
          </Stat>
        ))}
      </StatRow>
      <ListCard>
        {COMPONENT_NAMES.map((name) => (
          <Definition
            key={name}
            term={t(`fearGreed.component.${name}.name`)}
            figure={t(`fearGreed.component.${name}.share`)}
            description={t(`fearGreed.component.${name}.description`)}
          />
        ))}
      </ListCard>
      <Text size="xs" color="textMuted">
        {t('fearGreed.footnote')}
      </Text>
    </>
  );
}
