import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  /** The control or value at the trailing edge. */
  children?: ReactNode;
}

export function SettingsRow({
  icon,
  label,
  detail,
  isDestructive = false,
  children,
}: SettingsRowProps): ReactNode {
  return (
    <Row gap="sm" style={styles.row}>
      <Icon icon={icon} color={isDestructive ? 'negative' : 'textMuted'} />
      <View style={styles.texts}>
        <Text font="medium" color={isDestructive ? 'negative' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text size="xs" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: 56 },
  texts: { flex: 1, paddingVertical: theme.spacing.xs },
}));
