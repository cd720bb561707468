import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Tone, tones } from '@/styles/tokens';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ icon, size = 32, tone = 'accent' }: IconCircleProps): ReactNode {
  return (
    <View style={styles.circle(size, tone)}>
      <Icon
        icon={icon}
        size={Math.max(16, Math.round(size * 0.42))}
        color={tones[tone].foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number, tone: Tone) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[tones[tone].background],
  }),
}));
