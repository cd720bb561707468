import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Tone, tones } from '@/styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { foreground } = tones[tone];
  return (
    <View style={styles.badge(tone)}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text size="xs" font="medium" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xxs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: theme.radii.tag,
    backgroundColor: theme.colors[tones[tone].background],
  }),
}));
