import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/ui/Text';
import { useCoinList } from '@/hooks/market/useCoins';

/** The credit line that the price source requires, if it requires one. */
export function DataAttribution(): ReactNode {
  const attribution = useCoinList().data?.attribution;
  if (!attribution) {
    return null;
  }
  return (
    <Text size="xs" color="textMuted" align="center" style={styles.attribution}>
      {attribution}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  attribution: { padding: theme.spacing.gutter },
}));
