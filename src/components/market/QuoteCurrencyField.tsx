import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import type { QuoteCurrency } from '@/services/api/schema';

const COLLAPSED_CURRENCY_COUNT = 4;

interface QuoteCurrencyFieldProps {
  currencies: QuoteCurrency[];
  value: QuoteCurrency;
  onChange: (currency: QuoteCurrency) => void;
}

export function QuoteCurrencyField({
  currencies,
  value,
  onChange,
}: QuoteCurrencyFieldProps): ReactNode {
  const { t } = useTranslation('market');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCurrencies = currencies.filter(
    (currency, index) => isExpanded || index < COLLAPSED_CURRENCY_COUNT || currency === value,
  );
  return (
    <Field label={t('pair.quoteCurrency')} hint={value === 'USD' ? t('pair.usdHint') : undefined}>
      <Row wraps role="radiogroup" aria-label={t('pair.quoteCurrency')}>
        {shownCurrencies.map((currency) => (
          <Chip
            key={currency}
            role="radio"
            label={currency}
            isSelected={currency === value}
            onPress={() => onChange(currency)}
          />
        ))}
        {shownCurrencies.length < currencies.length && (
          <Chip
            label={t('pair.more')}
            accessibilityLabel={t('pair.moreCurrencies')}
            trailingIcon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Field>
  );
}
