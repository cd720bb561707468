import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/hooks/app/useRuntime';
import { showSnackbar } from '@/stores/snackbar-store';

export function useSignOut(): () => void {
  const { t } = useTranslation('account');
  const { sessionManager } = useRuntime();
  const { mutate } = useMutation({
    mutationFn: () => sessionManager.signOut(),
    onSuccess: () => showSnackbar({ message: t('signOut.done') }),
    onError: () => showSnackbar({ message: t('signOut.failed') }),
  });
  return mutate;
}
