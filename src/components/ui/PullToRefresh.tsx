import { type ReactNode, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. On Android the list passes itself in through the remaining props. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
