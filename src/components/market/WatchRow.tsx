import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import type { RemoveWatchItem } from '@/hooks/market/useRemoveWatchItem';
import { RemovableRow } from './RemovableRow';
import { WatchItemLine, type WatchItemLineProps } from './WatchItemLine';

interface WatchRowProps extends WatchItemLineProps {
  onRemove: RemoveWatchItem;
}

export const WatchRow = memo(function WatchRow({
  onRemove,
  ...lineProps
}: WatchRowProps): ReactNode {
  const navigation = useNavigation();
  const { item, coin } = lineProps;
  return (
    <RemovableRow
      onPress={() => navigation.navigate('CoinDetail', { coinId: item.coinId })}
      onRemove={() => onRemove(item, coin)}
    >
      <WatchItemLine {...lineProps} />
    </RemovableRow>
  );
});
