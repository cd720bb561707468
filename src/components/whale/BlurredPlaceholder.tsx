import { type ReactNode, useId } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { FeGaussianBlur, Filter, Text } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { fontFamilies, textSizes } from '@/styles/tokens';

const { fontSize, lineHeight } = textSizes.sm;
const CHARACTER_WIDTH = 0.6 * fontSize;
const BLUR_DEVIATION = 4;
const BLUR_MARGIN = 2 * BLUR_DEVIATION;
const HEIGHT = lineHeight + 2 * BLUR_MARGIN;

/** On Android, react-native-svg reads `stdDeviation` in physical pixels instead of points. */
const DEVIATION_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;

/**
 * Blurred dummy digits in place of a withheld number. It uses an SVG filter because React Native's
 * `filter` style does not blur on iOS, nor on Android before version 12.
 */
export function BlurredPlaceholder({ text }: { text: string }): ReactNode {
  const { colors } = useUnistyles().theme;
  const filterId = useId();
  const width = Math.ceil(text.length * CHARACTER_WIDTH) + 2 * BLUR_MARGIN;
  return (
    <View aria-hidden style={styles.placeholder}>
      <Svg width={width} height={HEIGHT}>
        <Filter
          id={filterId}
          filterUnits="userSpaceOnUse"
          x={0}
          y={0}
          width={width}
          height={HEIGHT}
        >
          <FeGaussianBlur stdDeviation={BLUR_DEVIATION * DEVIATION_SCALE} />
        </Filter>
        <Text
          x={BLUR_MARGIN}
          y={BLUR_MARGIN + fontSize}
          fill={colors.text}
          fontFamily={fontFamilies.monoBold}
          fontSize={fontSize}
          filter={`url(#${filterId})`}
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
