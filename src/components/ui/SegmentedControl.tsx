import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  // Without the outer view, Yoga stretches the growing segments across a parent row.
  return (
    <View>
      <View style={styles.outline} />
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={styles.segment(isSelected)}>
                <Text
                  font={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'text' : 'textMuted'}
                  align="center"
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { flexDirection: 'row', paddingHorizontal: 3 },
  // The outline is shorter than the touch targets that it surrounds.
  outline: {
    position: 'absolute',
    top: 3,
    right: 0,
    bottom: 3,
    left: 0,
    borderWidth: 1,
    borderRadius: theme.radii.card,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  segment: (isSelected: boolean) => ({
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xxs,
    borderRadius: theme.radii.tag,
    backgroundColor: isSelected ? theme.colors.overlay : 'transparent',
  }),
}));
