import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

const LOOP_DURATION_MS = 60_000;

/** Moves its children sideways in a loop. Under reduced motion the user scrolls them instead. */
export function Marquee({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const [contentWidth, setContentWidth] = useState(0);
  const loopProgress = useSharedValue(0);
  const isLooping = !isMotionReduced && contentWidth > 0;

  useEffect(() => {
    if (!isLooping || !isFocused) {
      return;
    }
    const timing = { duration: LOOP_DURATION_MS, easing: Easing.linear };
    loopProgress.set(withRepeat(withTiming(loopProgress.get() + 1, timing), -1));
    return () => cancelAnimation(loopProgress);
  }, [isLooping, isFocused, loopProgress]);

  const trackPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: -(loopProgress.get() % 1) * contentWidth }],
  }));

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      scrollEnabled={isMotionReduced}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
    >
      <Animated.View style={[{ flexDirection: 'row' }, trackPosition]}>
        <View
          onLayout={(event) => setContentWidth(event.nativeEvent.layout.width)}
          style={styles.content}
        >
          {children}
        </View>
        {isLooping && (
          <View aria-hidden style={styles.content}>
            {children}
          </View>
        )}
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flexDirection: 'row', paddingVertical: theme.spacing.xs },
}));
