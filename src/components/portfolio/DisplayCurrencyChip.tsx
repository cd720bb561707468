import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayCurrencySheet } from '@/components/account/DisplayCurrencySheet';
import { Chip } from '@/components/ui/Chip';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';

export const DisplayCurrencyChip = memo(function DisplayCurrencyChip(): ReactNode {
  const { t } = useTranslation('portfolio');
  const { currency } = useDisplayCurrency();
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={currency}
        accessibilityLabel={t('summary.displayCurrency', { currency })}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <DisplayCurrencySheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
});
