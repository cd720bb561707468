import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/components/ui/InfoCard';
import { QueryContent } from '@/components/ui/QueryContent';
import type { CycleIndex } from '@/services/api/schema';
import { CycleIndexExplanation } from './CycleIndexExplanation';
import { CycleIndexSummary } from './CycleIndexSummary';
import { IndexSkeleton } from './IndexSkeleton';

export function CycleIndexCard({ query }: { query: UseQueryResult<CycleIndex> }): ReactNode {
  const { t } = useTranslation('intelligence');
  return (
    <InfoCard
      title={t('cycle.title')}
      explanation={<CycleIndexExplanation bands={query.data?.bands} />}
    >
      <QueryContent isCompact query={query} skeleton={<IndexSkeleton />}>
        {(cycleIndex) => <CycleIndexSummary {...cycleIndex} />}
      </QueryContent>
    </InfoCard>
  );
}
