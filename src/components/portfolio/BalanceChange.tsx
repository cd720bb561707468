import type { ReactNode } from 'react';
import { PercentChange } from '@/components/ui/PercentChange';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Change } from '@/domain/position';
import { Balance } from './Balance';

export function BalanceChange({ label, change }: { label: string; change: Change }): ReactNode {
  return (
    <Row accessible wraps>
      <Balance isChange value={change.amount} />
      <PercentChange size="sm" percent={change.percent} />
      <Text size="xs" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}
