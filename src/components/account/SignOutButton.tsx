import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { useUnsentWriteCount } from '@/hooks/portfolio/useUnsentWriteCount';
import { SettingsButton } from './SettingsButton';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const unsentWriteCount = useUnsentWriteCount();
  const dialog = useDisclosure();
  return (
    <>
      <SettingsButton
        icon={LogOut}
        label={t('signOut.label')}
        hasChevron={false}
        onPress={unsentWriteCount > 0 ? dialog.open : signOut}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('signOut.title')}
        message={t('signOut.unsentWrites', { count: unsentWriteCount })}
        confirmLabel={t('signOut.label')}
        onConfirm={signOut}
        onCancel={dialog.close}
      />
    </>
  );
}
