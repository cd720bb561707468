import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { useCoin } from '@/hooks/market/useCoins';
import type { AlertEvent } from '@/services/api/schema';

export function EventActions({ event }: { event: AlertEvent }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const subjectButton = useSubjectButton(event);
  const nextAlertButton = {
    label: t('event.nextAlert'),
    onPress: () =>
      navigation.navigate('AlertForm', { type: event.type, coinId: event.coinId ?? undefined }),
  };
  return subjectButton ? (
    <ButtonPair secondary={subjectButton} primary={nextAlertButton} />
  ) : (
    <Button {...nextAlertButton} />
  );
}

/** Returns the button that opens the event's story, transfer or coin, if it has one. */
function useSubjectButton({ storyId, whaleTransferId, coinId }: AlertEvent): ButtonProps | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const coin = useCoin(coinId);
  if (storyId !== null) {
    return {
      label: t('event.openStory'),
      onPress: () => navigation.navigate('Story', { storyId }),
    };
  }
  if (whaleTransferId !== null) {
    return {
      label: t('event.openTransfer'),
      onPress: () => navigation.navigate('WhaleFeed', { transferId: whaleTransferId }),
    };
  }
  if (coin === undefined) {
    return null;
  }
  return {
    label: t('event.viewCoin', { name: coin.name }),
    onPress: () => navigation.navigate('CoinDetail', { coinId: coin.id }),
  };
}
