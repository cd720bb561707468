import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Portal } from 'react-native-paper';
import { StyleSheet } from 'react-native-unistyles';
import { radii, spacing } from '@/styles/tokens';
import { ButtonPair } from './ButtonPair';
import { Card } from './Card';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  if (!isOpen) {
    return null;
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('close')}
        contentContainerStyle={{ margin: spacing.xl, borderRadius: radii.sheet }}
      >
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text role="heading" size="lg" font="semibold">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <ButtonPair
            secondary={{ label: cancelLabel ?? t('cancel'), onPress: onCancel }}
            primary={{ label: confirmLabel, variant: 'danger', onPress: onConfirm }}
          />
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create((theme) => ({
  dialog: {
    borderRadius: theme.radii.sheet,
    borderColor: theme.colors.borderStrong,
    backgroundColor: theme.colors.surface,
  },
}));
