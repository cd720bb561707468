import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { fontFamilies, type FontName, textSizes } from '@/styles/tokens';
import { InputFrame } from './InputFrame';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  font?: FontName;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function Input({
  label,
  font = 'regular',
  isInvalid,
  leading,
  trailing,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { theme, rt } = useUnistyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = (): void => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <InputFrame isInvalid={isInvalid} isFocused={isFocused}>
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={rt.themeName}
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input(font)}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (font: FontName) => ({
    flex: 1,
    minWidth: '40%',
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: theme.spacing.sm,
    fontFamily: fontFamilies[font],
    fontSize: textSizes.md.fontSize,
    color: theme.colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  }),
}));
