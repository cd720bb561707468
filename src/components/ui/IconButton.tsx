import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Draws the square behind the buttons of a tab's header. */
  isRaised?: boolean;
}

export function IconButton({
  label,
  onPress,
  isRaised = false,
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <View style={styles.surface(isRaised)}>
        <Icon {...iconProps} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: (isRaised: boolean) => ({
    width: 40,
    height: 40,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.card,
    backgroundColor: isRaised ? theme.colors.raised : 'transparent',
  }),
}));
