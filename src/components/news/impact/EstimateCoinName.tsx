import type { ReactNode } from 'react';
import { CoinLogo } from '@/components/market/CoinLogo';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCoin } from '@/hooks/market/useCoins';

export function EstimateCoinName({ coinId }: { coinId: string }): ReactNode {
  const coin = useCoin(coinId);
  return (
    <Row>
      <CoinLogo coin={coin} size={20} />
      <Text font="semibold">{coin?.name ?? coinId}</Text>
    </Row>
  );
}
