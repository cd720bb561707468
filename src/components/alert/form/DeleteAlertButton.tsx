import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { useDeleteAlert } from '@/hooks/alert/useAlertMutations';
import { getErrorMessage } from '@/services/api/api-error';
import { showSnackbar } from '@/stores/snackbar-store';
import { playSuccessHaptic } from '@/utils/haptics';

export function DeleteAlertButton({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { setSubmitting } = useFormikContext();
  const deleteAlert = useDeleteAlert(alertId);

  const deleteAndClose = async (): Promise<void> => {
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
    <DeleteButton
      label={t('form.delete.action')}
      confirmation={{
        title: t('form.delete.title'),
        message: t('form.delete.message'),
        confirmLabel: t('form.delete.confirm'),
      }}
      onDelete={() => void deleteAndClose()}
    />
  );
}
