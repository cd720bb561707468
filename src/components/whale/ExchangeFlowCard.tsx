import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UsdAmount } from '@/components/market/UsdAmount';
import { Definition } from '@/components/ui/Definition';
import { InfoCard } from '@/components/ui/InfoCard';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import type { ExchangeFlow, ExchangeFlows, WhaleAsset } from '@/services/api/schema';
import { AssetFlows } from './AssetFlows';
import { FLOW_COLORS, FlowBar } from './FlowBar';
import { NetFlow } from './NetFlow';

interface ExchangeFlowCardProps {
  query: UseQueryResult<ExchangeFlows>;
  /** Undefined shows the total, with a breakdown by asset. */
  asset: WhaleAsset | undefined;
}

export function ExchangeFlowCard({ query, asset }: ExchangeFlowCardProps): ReactNode {
  const { t } = useTranslation('whales');
  const title = asset === undefined ? t('flow.title') : t('flow.assetTitle', { asset });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={asset === undefined ? 92 : 59} />
    </Skeleton>
  );
  return (
    <InfoCard title={title} explanation={<FlowExplanation />}>
      <QueryContent isCompact query={query} skeleton={skeleton}>
        {({ total, assets }) => (
          <>
            <FlowSummary flow={assets.find((flow) => flow.asset === asset) ?? total} />
            {asset === undefined && <AssetFlows flows={assets} />}
          </>
        )}
      </QueryContent>
    </InfoCard>
  );
}

function FlowSummary({ flow }: { flow: ExchangeFlow }): ReactNode {
  const { t } = useTranslation('whales');
  return (
    <>
      <StatRow>
        <Stat label={t('flow.inflow')}>
          <UsdAmount value={flow.inflowUsd} precision="compact" font="monoBold" />
        </Stat>
        <Stat label={t('flow.outflow')}>
          <UsdAmount value={flow.outflowUsd} precision="compact" font="monoBold" />
        </Stat>
        <Stat label={t('flow.net')}>
          <NetFlow netUsd={flow.netUsd} />
        </Stat>
      </StatRow>
      <FlowBar flow={flow} height={8} />
    </>
  );
}

function FlowExplanation(): ReactNode {
  const { t } = useTranslation('whales');
  return (
    <>
      <Text color="textSecondary">{t('flow.introduction')}</Text>
      <ListCard>
        {(['inflow', 'outflow'] as const).map((direction) => (
          <Definition
            key={direction}
            term={t(`direction.${direction}`)}
            color={FLOW_COLORS[direction]}
            description={t(`flow.meaning.${direction}`)}
          />
        ))}
      </ListCard>
      <Text size="xs" color="textMuted">
        {t('flow.footnote')}
      </Text>
    </>
  );
}
