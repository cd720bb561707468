import type { ReactNode } from 'react';
import { Text, type TextAppearance } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps extends TextAppearance {
  label: string;
  /** Replaces a label that is unclear out of context, such as "See all". */
  accessibilityLabel?: string;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  ...appearance
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      <Text font="semibold" color="accent" align="center" {...appearance}>
        {label}
      </Text>
    </Touchable>
  );
}
