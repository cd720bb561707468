import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeAlertStatus } from '@/domain/alert-status';
import { useServerNow } from '@/hooks/app/useServerClock';
import { useIsPriceDelayed, useLiveCoin } from '@/hooks/market/useLiveCoin';
import type { Alert, AlertState, Coin } from '@/services/api/schema';
import type { Tone } from '@/styles/tokens';

const STATE_TONES: Record<AlertState, Tone> = {
  active: 'positive',
  triggered: 'accent',
  paused: 'neutral',
  disabled_downgrade: 'warning',
};

export function AlertStatus({ alert, coin }: { alert: Alert; coin: Coin | undefined }): ReactNode {
  const { t } = useTranslation('alerts');
  const now = useServerNow();
  const liveCoin = useLiveCoin(coin);
  const isPriceDelayed = useIsPriceDelayed(liveCoin?.updatedAt);
  const livePriceUsd = liveCoin?.priceUsd ?? null;
  return (
    <Row>
      <Badge label={t(`state.${alert.state}`)} tone={STATE_TONES[alert.state]} />
      <Text size="xs" color="textMuted">
        {describeAlertStatus(alert, { now, livePriceUsd, isPriceDelayed })}
      </Text>
    </Row>
  );
}
