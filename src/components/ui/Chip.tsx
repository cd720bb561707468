import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  /** Use `checkbox` or `radio` for a chip whose `isSelected` a screen reader should announce. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shown before the label, such as a coin's logo. */
  leading?: ReactNode;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  leading,
}: ChipProps): ReactNode {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.chip(isSelected)}>
        {leading}
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text font="medium" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { maxWidth: '100%' },
  chip: (isSelected: boolean) => ({
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.sm,
    borderWidth: 1,
    borderRadius: theme.radii.pill,
    borderColor: isSelected ? theme.colors.accent : theme.colors.raised,
    backgroundColor: isSelected ? theme.colors.accentTint : theme.colors.raised,
  }),
}));
