import { useField } from 'formik';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { forwardRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';
import { Dropdown, type DropdownInputProps } from 'react-native-paper-dropdown';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { InputFrame } from '@/components/ui/InputFrame';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import type { FiatCurrency } from '@/services/api/schema';

export function BuyCurrencyField(): ReactNode {
  const { t } = useTranslation('portfolio');
  const { colors } = useUnistyles().theme;
  const [{ value }, , { setValue }] = useField<string>('buyCurrency');
  const { availableCurrencies } = useDisplayCurrency();
  // A holding keeps its currency even while that currency's rate is unknown.
  const currencies = [...new Set([...availableCurrencies, value])];
  return (
    <Field label={t('form.currency')}>
      <Dropdown
        hideMenuHeader
        // Edge to edge, Android's measurement of the anchor already includes the status bar.
        statusBarHeight={0}
        value={value}
        options={currencies.map((currency) => ({ label: currency, value: currency }))}
        onSelect={(currency = value) => void setValue(currency)}
        menuContentStyle={{ backgroundColor: colors.raised, overflow: 'hidden' }}
        Touchable={DropdownButton}
        CustomDropdownInput={DropdownValue}
      />
    </Field>
  );
}

// The library's `Touchable` prop accepts only a `forwardRef` component.
const DropdownButton = forwardRef<View, Omit<PressableProps, 'style'>>(
  function DropdownButton(props, ref) {
    const { t } = useTranslation(['portfolio', 'common']);
    const [{ value }] = useField<FiatCurrency>('buyCurrency');
    const label = t('common:fieldValue', { label: t('form.currency'), value });
    return (
      <View ref={ref}>
        <Touchable aria-label={label} {...props} />
      </View>
    );
  },
);

function DropdownValue({ selectedLabel }: DropdownInputProps): ReactElement {
  return (
    <InputFrame>
      <Text size="md" font="medium" style={styles.value}>
        {selectedLabel}
      </Text>
      <Icon icon={ChevronDown} size={18} color="textMuted" />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1 },
});
