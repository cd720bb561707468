import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { type Tone, tones } from '@/styles/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Has square corners, for a notice that spans the screen. */
  isFullWidth?: boolean;
}

export function Notice({
  message,
  tone = 'warning',
  icon,
  action,
  isFullWidth = false,
}: NoticeProps): ReactNode {
  const { foreground } = tones[tone];
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <Row gap="sm" style={styles.notice(tone, isFullWidth)}>
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      <Text role="alert" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton color={foreground} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: Tone, isFullWidth: boolean) => ({
    paddingHorizontal: isFullWidth ? theme.spacing.gutter : theme.spacing.sm,
    borderRadius: isFullWidth ? 0 : theme.radii.card,
    backgroundColor: theme.colors[tones[tone].background],
  }),
  message: { flex: 1, paddingVertical: 10 },
}));
