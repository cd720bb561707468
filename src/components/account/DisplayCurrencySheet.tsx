import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet, type SheetProps, SheetTitle } from '@/components/ui/Sheet';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import type { FiatCurrency } from '@/services/api/schema';
import { changeDisplayPreferences } from '@/stores/preferences-store';

export function DisplayCurrencySheet({ isOpen, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation('account');
  const { currency: selectedCurrency, availableCurrencies } = useDisplayCurrency();

  const selectCurrency = (displayCurrency: FiatCurrency): void => {
    changeDisplayPreferences({ displayCurrency });
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetTitle title={t('displayCurrency')} />
      <View role="radiogroup" aria-label={t('displayCurrency')}>
        {availableCurrencies.map((currency) => (
          <OptionRow
            key={currency}
            label={t(`currencies.${currency}`)}
            detail={currency}
            isSelected={currency === selectedCurrency}
            onPress={() => selectCurrency(currency)}
          />
        ))}
      </View>
    </Sheet>
  );
}
