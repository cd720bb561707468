import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { FeedItem } from '@/domain/feed';
import { useRuntime } from '@/hooks/app/useRuntime';
import { StoryRow } from '../StoryRow';

export const FeedRow = memo(function FeedRow({ item }: { item: FeedItem }): ReactNode {
  const { AdSlot } = useRuntime();
  const navigation = useNavigation();
  return (
    <View testID="feed-row" style={styles.row(item.type === 'ad')}>
      {item.type === 'ad' ? (
        <AdSlot onRemoveAds={() => navigation.navigate('Paywall', { reason: 'ads' })} />
      ) : (
        <StoryRow story={item.story} />
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: (isAd: boolean) => ({
    paddingHorizontal: theme.spacing.gutter,
    paddingVertical: isAd ? 14 : 0,
  }),
}));
