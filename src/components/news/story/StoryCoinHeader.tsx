import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { CoinLogo } from '@/components/market/CoinLogo';
import { CoinPrice } from '@/components/market/CoinPrice';
import { PriceStatusBadge } from '@/components/market/PriceStatusBadge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCoin } from '@/hooks/market/useCoins';
import { useIsPriceDelayed, useLiveCoin } from '@/hooks/market/useLiveCoin';

/** A coin's name and live price, which open Coin detail. */
export function StoryCoinHeader({ coinId }: { coinId: string }): ReactNode {
  const navigation = useNavigation();
  const coin = useLiveCoin(useCoin(coinId));
  const isDelayed = useIsPriceDelayed(coin?.updatedAt);
  return (
    <Touchable onPress={() => navigation.navigate('CoinDetail', { coinId })}>
      <Row>
        <CoinLogo coin={coin} size={24} />
        <Row wraps style={styles.name}>
          <Text font="semibold" numberOfLines={1}>
            {coin?.name ?? coinId}
          </Text>
          {coin && isDelayed && <PriceStatusBadge isDelayed />}
        </Row>
        {coin && <CoinPrice coin={coin} />}
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
