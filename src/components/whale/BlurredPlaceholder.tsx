import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { FeGaussianBlur, Filter, Text } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { fontFamilies, textSizes } from '@/styles/tokens';

const { fontSize, lineHeight } = textSizes.sm;
const CHARACTER_WIDTH = 0.6 * fontSize;
const BLUR_DEVIATION = 4;
const BLUR_MARGIN = 2 * BLUR_DEVIATION;
const HEIGHT = lineHeight + 2 * BLUR_MARGIN;

/**
 * Blurred dummy digits in place of a withheld number. It uses an SVG filter because React Native's
 * `filter` style does not blur on iOS, nor on Android before version 12.
 */
export function BlurredPlaceholder({ text }: { text: string }): ReactNode {
  const { colors } = useUnistyles().theme;
  const width = text.length * CHARACTER_WIDTH + 2 * BLUR_MARGIN;
  return (
    <View aria-hidden style={styles.placeholder}>
      <Svg width={width} height={HEIGHT}>
        <Filter id="blur" x="-25%" y="-100%" width="150%" height="300%">
          <FeGaussianBlur stdDeviation={BLUR_DEVIATION} />
        </Filter>
        <Text
          x={BLUR_MARGIN}
          y={BLUR_MARGIN + fontSize}
          fill={colors.text}
          fontFamily={fontFamilies.monoBold}
          fontSize={fontSize}
          filter="url(#blur)"
        >
          {text}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { margin: -BLUR_MARGIN },
});
