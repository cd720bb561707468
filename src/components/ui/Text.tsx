import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import {
  type ColorName,
  fontFamilies,
  type FontName,
  type TextSize,
  textSizes,
} from '@/styles/tokens';

/** Large text stops growing at this size, as headings do in the platforms' own type scales. */
const MAX_SCALED_FONT_SIZE = 36;
const MAX_FONT_SCALE = 2;

export interface TextAppearance {
  size?: TextSize;
  font?: FontName;
  color?: ColorName;
}

export interface TextProps extends NativeTextProps, TextAppearance {
  align?: 'auto' | 'center' | 'right';
}

export function Text({
  size = 'sm',
  font = 'regular',
  color = 'text',
  align = 'auto',
  style,
  ...props
}: TextProps): ReactNode {
  // With a fixed line height, iOS can shrink fitted text to 4 points (react-native#52642).
  const hasLineHeight = props.adjustsFontSizeToFit !== true;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / textSizes[size].fontSize,
      )}
      style={[
        styles.text(size, font, color, align),
        hasLineHeight && styles.lineHeight(size),
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (size: TextSize, font: FontName, color: ColorName, align: TextProps['align']) => ({
    fontSize: textSizes[size].fontSize,
    fontFamily: fontFamilies[font],
    color: theme.colors[color],
    textAlign: align,
    flexShrink: 1,
  }),
  lineHeight: (size: TextSize) => ({ lineHeight: textSizes[size].lineHeight }),
}));
