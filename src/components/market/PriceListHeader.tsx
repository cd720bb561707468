import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PriceStatusBadge } from './PriceStatusBadge';

interface PriceListHeaderProps {
  title: string;
  isDelayed: boolean;
}

export function PriceListHeader({ title, isDelayed }: PriceListHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <SectionHeader title={title}>
        <PriceStatusBadge isDelayed={isDelayed} />
      </SectionHeader>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingHorizontal: theme.spacing.gutter },
}));
