import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { StoryImpact } from '@/services/api/schema';
import { directionColors } from '@/styles/tokens';
import { formatPercent } from '@/utils/format-number';

interface CoinEstimateProps {
  coinId: string;
  impact: StoryImpact;
}

export function CoinEstimate({ coinId, impact }: CoinEstimateProps): ReactNode {
  const { t } = useTranslation(['news', 'errors']);
  const prediction = impact.items.find((item) => item.coinId === coinId);
  const isPending = impact.status === 'pending' && !impact.unavailableCoinIds.includes(coinId);

  if (prediction === undefined) {
    return (
      <Row>
        {isPending && <Spinner />}
        <Text color="textSecondary">
          {t(isPending ? 'impact.pending' : 'errors:impact_unavailable')}
        </Text>
      </Row>
    );
  }
  const { direction, magnitude, confidence, rationale } = prediction;
  const { minPct, maxPct } = impact.magnitudeBands[magnitude];
  return (
    <>
      <StatRow>
        <Stat label={t('impact.directionLabel')}>
          <Text font="semibold" color={direction === 'flat' ? 'text' : directionColors[direction]}>
            {t(`impact.direction.${direction}`)}
          </Text>
        </Stat>
        <Stat label={t('impact.sizeLabel')}>
          <Text font="semibold">{t(`impact.size.${magnitude}`, { minPct, maxPct })}</Text>
        </Stat>
        <Stat label={t('impact.confidenceLabel')}>
          <Text font="semibold">
            {formatPercent(Big(confidence).times(100), { decimalPlaces: 0 })}
          </Text>
        </Stat>
      </StatRow>
      <Text color="textSecondary">{rationale}</Text>
    </>
  );
}
