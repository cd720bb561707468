import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/tokens';
import { Row } from './Row';

interface InputFrameProps {
  isInvalid?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outlined box of a text input or a select. */
export function InputFrame({
  isInvalid = false,
  isFocused = false,
  children,
}: InputFrameProps): ReactNode {
  const validBorderColor = isFocused ? 'accent' : 'borderStrong';
  return <Row style={styles.frame(isInvalid ? 'negative' : validBorderColor)}>{children}</Row>;
}

const styles = StyleSheet.create((theme) => ({
  frame: (borderColor: ColorName) => ({
    minHeight: theme.sizes.control,
    paddingHorizontal: theme.spacing.sm,
    borderWidth: 1,
    borderRadius: theme.radii.card,
    borderColor: theme.colors[borderColor],
    backgroundColor: theme.colors.surface,
  }),
}));
