import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  label: string;
  confirmation: { title: string; message: string; confirmLabel: string };
  onDelete: () => void;
}

/** The button in a form's header that calls `onDelete` after a confirmation. */
export function DeleteButton({ label, confirmation, onDelete }: DeleteButtonProps): ReactNode {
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
      <IconButton icon={Trash} color="negative" label={label} onPress={openDialog} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onConfirm={confirmDeletion}
        onCancel={dialog.close}
        {...confirmation}
      />
    </>
  );
}
