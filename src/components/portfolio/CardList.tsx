import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Divider } from '@/components/ui/Divider';
import { List } from '@/components/ui/List';
import { spacing } from '@/styles/tokens';

const CONTENT_STYLE = { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl };

interface CardListProps<Item> {
  header: ReactElement;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** A virtualized `ListCard`: each row draws its own part of the card's outline. */
export function CardList<Item>({
  header,
  items,
  getKey,
  renderRow,
  onRefresh,
}: CardListProps<Item>): ReactNode {
  return (
    <List
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={styles.row(index === 0, index === items.length - 1)}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      onRefresh={onRefresh}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isFirst: boolean, isLast: boolean) => ({
    paddingHorizontal: theme.spacing.sm,
    borderColor: theme.colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: isFirst ? 1 : 0,
    borderTopLeftRadius: isFirst ? theme.radii.card : 0,
    borderTopRightRadius: isFirst ? theme.radii.card : 0,
    borderBottomWidth: isLast ? 1 : 0,
    borderBottomLeftRadius: isLast ? theme.radii.card : 0,
    borderBottomRightRadius: isLast ? theme.radii.card : 0,
  }),
}));
