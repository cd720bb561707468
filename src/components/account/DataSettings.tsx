import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useExportData } from '@/hooks/account/useAccountData';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { SettingsButton } from './SettingsButton';
import { SignOutButton } from './SignOutButton';

export function DataSettings(): ReactNode {
  const { t } = useTranslation(['account', 'legal']);
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const exportData = useExportData();
  return (
    <>
      <SectionHeader title={t('data.title')} />
      <ListCard>
        {isSignedIn && (
          <SettingsButton
            icon={Download}
            label={t('data.export')}
            isLoading={exportData.isPending}
            onPress={exportData.mutate}
          />
        )}
        <SettingsButton
          icon={Shield}
          label={t('legal:title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        {isSignedIn && <SignOutButton />}
        {isSignedIn && (
          <SettingsButton
            icon={Trash}
            label={t('deletion.action')}
            isDestructive
            hasChevron={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListCard>
    </>
  );
}
