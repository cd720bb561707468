import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '@/components/ui/Touchable';
import { getWatchKey } from '@/domain/watchlist';
import type { RemoveWatchItem } from '@/hooks/market/useRemoveWatchItem';
import { SwipeToRemove } from './SwipeToRemove';
import { WatchItemLine, type WatchItemLineProps } from './WatchItemLine';

interface WatchRowProps extends WatchItemLineProps {
  onRemove: RemoveWatchItem;
}

export const WatchRow = memo(function WatchRow({
  onRemove,
  ...lineProps
}: WatchRowProps): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const { item, coin } = lineProps;
  return (
    // The key keeps a recycled row from inheriting the swipe offset of the previous item.
    <SwipeToRemove key={getWatchKey(item)} onRemove={() => onRemove(item, coin)}>
      <Touchable
        onPress={() => navigation.navigate('CoinDetail', { coinId: item.coinId })}
        accessibilityActions={[{ name: 'remove', label: t('watchlist.remove') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'remove') {
            onRemove(item, coin);
          }
        }}
        style={styles.row}
      >
        <WatchItemLine {...lineProps} />
      </Touchable>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.spacing.gutter },
}));
