import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteAlert } from '@/hooks/alert/useAlertMutations';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { getErrorMessage } from '@/services/api/api-error';
import { showSnackbar } from '@/stores/snackbar-store';
import { playSuccessHaptic } from '@/utils/haptics';

export function DeleteAlertButton({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { setSubmitting } = useFormikContext();
  const dialog = useDisclosure();
  const deleteAlert = useDeleteAlert(alertId);

  const openDialog = (): void => {
    Keyboard.dismiss();
    dialog.open();
  };

  const confirmDeletion = async (): Promise<void> => {
    dialog.close();
    // A submitting form shows its progress, and may close with unsaved changes.
    setSubmitting(true);
    try {
      await deleteAlert();
    } catch (error) {
      setSubmitting(false);
      showSnackbar({ message: getErrorMessage(error) });
      return;
    }
    playSuccessHaptic();
    showSnackbar({ message: t('form.delete.done') });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <>
      <IconButton
        icon={Trash}
        color="negative"
        label={t('form.delete.action')}
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('form.delete.title')}
        message={t('form.delete.message')}
        confirmLabel={t('form.delete.confirm')}
        onConfirm={() => void confirmDeletion()}
        onCancel={dialog.close}
      />
    </>
  );
}
