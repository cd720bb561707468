import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Position } from '@/domain/position';
import { useLiveValuation } from '@/hooks/portfolio/usePositions';
import { useUnsentWriteCount } from '@/hooks/portfolio/useUnsentWriteCount';
import { Allocation } from './Allocation';
import { PortfolioChart } from './PortfolioChart';
import { ValuationSummary } from './ValuationSummary';

/** Everything above the rows of the Portfolio list. */
export function PortfolioOverview({ positions }: { positions: Position[] }): ReactNode {
  const { t } = useTranslation('portfolio');
  const valuation = useLiveValuation(positions);
  const unsentWriteCount = useUnsentWriteCount();
  return (
    <>
      <ValuationSummary title={t('summary.totalValue')} valuation={valuation} />
      <PortfolioChart />
      <Allocation pricedPositions={valuation.pricedPositions} />
      <SectionHeader title={t('holdings')}>
        {unsentWriteCount > 0 && (
          <Text size="xs" color="textMuted">
            {t('unsentWrites', { count: unsentWriteCount })}
          </Text>
        )}
      </SectionHeader>
    </>
  );
}
