import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { useCoin } from '@/hooks/market/useCoins';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';
import { CoinLogo } from './CoinLogo';
import { type CoinChoiceProps, CoinPickerSheet } from './CoinPickerSheet';
import { CoinPrice } from './CoinPrice';

export function CoinField({
  error,
  ...choiceProps
}: CoinChoiceProps & { error?: string }): ReactNode {
  const { t } = useTranslation('market');
  const picker = useDisclosure();
  const { coinId, allowsAnyCoin } = choiceProps;
  const coin = useCoin(coinId);
  const emptyText = t(allowsAnyCoin ? 'coinField.anyCoin' : 'coinField.placeholder');
  return (
    <>
      <SelectField
        label={t('coinField.label')}
        valueText={coin?.name ?? coinId ?? emptyText}
        isPlaceholder={coinId === null && !allowsAnyCoin}
        error={error}
        leading={coin && <CoinLogo coin={coin} size={24} />}
        trailing={coin && <CurrentPrice coin={coin} />}
        onPress={picker.open}
      />
      <CoinPickerSheet isOpen={picker.isOpen} onClose={picker.close} {...choiceProps} />
    </>
  );
}

function CurrentPrice({ coin }: { coin: Coin }): ReactNode {
  return <CoinPrice coin={useLiveCoin(coin)} size="xs" color="textMuted" />;
}
