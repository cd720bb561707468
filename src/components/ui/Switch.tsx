import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View style={styles.track(isOn)}>
        <Animated.View style={thumbPosition}>
          <View style={styles.thumb} />
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isOn: boolean) => ({
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    alignItems: 'flex-start',
    padding: TRACK_PADDING,
    borderRadius: theme.radii.pill,
    backgroundColor: isOn ? theme.colors.accent : theme.colors.borderStrong,
  }),
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.switchThumb,
  },
}));
