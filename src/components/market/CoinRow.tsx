import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowWindow } from '@/hooks/app/useIsNarrowWindow';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import { CoinPrice } from './CoinPrice';
import { QuoteLine } from './QuoteLine';
import { StarButton, type StarButtonProps } from './StarButton';

interface CoinRowProps extends StarButtonProps {
  isListDelayed: boolean;
}

export const CoinRow = memo(function CoinRow({
  isListDelayed,
  ...starProps
}: CoinRowProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const coin = useLiveCoin(starProps.coin);
  const rank = !isNarrow && (
    <Text size="xs" color="textMuted" style={styles.rank}>
      {coin.rank}
    </Text>
  );
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('CoinDetail', { coinId: coin.id })}
        style={styles.link}
      >
        <QuoteLine
          leading={rank}
          coin={coin}
          title={coin.symbol}
          subtitle={coin.name}
          quote={coin}
          price={<CoinPrice coin={coin} />}
          isListDelayed={isListDelayed}
        />
      </Touchable>
      <StarButton {...starProps} />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', paddingRight: theme.spacing.xxs },
  link: { flex: 1, paddingLeft: theme.spacing.gutter },
  rank: { minWidth: 24, flexShrink: 0, marginRight: -theme.spacing.xxs },
}));
