import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet, SheetTitle } from '@/components/ui/Sheet';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { PairForm } from './PairForm';

export function AddPairButton(): ReactNode {
  const { t } = useTranslation('market');
  const sheet = useDisclosure();
  const isSignedIn = useIsSignedIn();
  const openSheet = useSignedInAction(sheet.open, () => ({ reason: 'watchlist' }));
  return (
    <>
      <IconButton isRaised icon={Plus} label={t('pair.title')} onPress={openSheet} />
      <Sheet isOpen={sheet.isOpen && isSignedIn} onClose={sheet.close}>
        <SheetTitle title={t('pair.title')} />
        <PairForm onDone={sheet.close} />
      </Sheet>
    </>
  );
}
