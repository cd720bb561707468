import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
}

/** One choice in a picker sheet. */
export function OptionRow({
  label,
  detail,
  role = 'radio',
  isSelected,
  onPress,
  leading,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <Row gap="sm" style={styles.row}>
        {leading}
        <Text size="md" font="medium" color={isSelected ? 'accent' : 'text'} style={styles.label}>
          {label}
        </Text>
        {isSelected && <Icon icon={Check} size={18} color="accent" />}
        <Text color="textMuted">{detail}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.sizes.control },
  label: { flex: 1 },
}));
