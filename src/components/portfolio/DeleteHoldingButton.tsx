import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/hooks/app/useDisclosure';

export function DeleteHoldingButton({ onDelete }: { onDelete: () => void }): ReactNode {
  const { t } = useTranslation('portfolio');
  const dialog = useDisclosure();

  const openDialog = (): void => {
    Keyboard.dismiss();
    dialog.open();
  };

  const confirmDeletion = (): void => {
    dialog.close();
    onDelete();
  };

  return (
    <>
      <IconButton icon={Trash2} color="negative" label={t('delete.action')} onPress={openDialog} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={confirmDeletion}
        onCancel={dialog.close}
      />
    </>
  );
}
