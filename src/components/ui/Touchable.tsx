import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button of at least 44 points that dims while it is pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.touchable(pressed || disabled === true), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  touchable: (isDimmed: boolean) => ({
    minWidth: theme.sizes.touchTarget,
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    opacity: isDimmed ? 0.6 : 1,
  }),
}));
