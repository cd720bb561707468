import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { useAddHolding } from '@/hooks/portfolio/useAddHolding';

export function CoinActions({ coinId }: { coinId: string }): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const addHolding = useAddHolding(coinId);
  const createAlert = useSignedInAction(
    () => navigation.navigate('AlertForm', { coinId }),
    () => ({ reason: 'alert' }),
  );
  return (
    <ButtonPair
      secondary={{ icon: Plus, label: t('detail.addHolding'), onPress: addHolding }}
      primary={{ icon: BellPlus, label: t('detail.createAlert'), onPress: createAlert }}
    />
  );
}
