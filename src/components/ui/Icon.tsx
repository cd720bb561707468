import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '@/styles/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
  isFilled = false,
}: IconProps): ReactNode {
  const colorValue = useUnistyles().theme.colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
