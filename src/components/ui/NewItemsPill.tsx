import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NewItemsPillProps {
  label: string;
  onPress: () => void;
}

/** Overlays the top of a scrolled list that has new items to show. */
export function NewItemsPill({ label, onPress }: NewItemsPillProps): ReactNode {
  return (
    <Touchable aria-label={label} aria-live="polite" onPress={onPress} style={styles.target}>
      <Row gap="xxs" style={styles.pill}>
        <Icon icon={ArrowUp} size={16} color="onAccent" />
        <Text font="bold" color="onAccent">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { position: 'absolute', top: theme.spacing.xs, alignSelf: 'center' },
  pill: {
    paddingLeft: theme.spacing.sm,
    paddingRight: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: `0 4px 12px ${theme.colors.backdrop}`,
  },
}));
