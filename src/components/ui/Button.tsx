import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent', border: 'accent' },
  secondary: { foreground: 'text', background: 'raised', border: 'borderStrong' },
  danger: { foreground: 'onAccent', background: 'negative', border: 'negative' },
  apple: { foreground: 'onAppleButton', background: 'appleButton', border: 'appleButton' },
  google: {
    foreground: 'onGoogleButton',
    background: 'googleButton',
    border: 'googleButtonBorder',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shown in place of an icon, such as a logo. */
  leading?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.button(variant)}
    >
      {isLoading ? <Spinner color={foreground} /> : leading}
      {icon && !isLoading && <Icon icon={icon} size={18} color={foreground} />}
      <Text size="md" font="bold" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (variant: ButtonVariant) => ({
    minHeight: theme.sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.xxs,
    borderWidth: 1,
    borderRadius: theme.radii.card,
    borderColor: theme.colors[VARIANT_COLORS[variant].border],
    backgroundColor: theme.colors[VARIANT_COLORS[variant].background],
  }),
}));
