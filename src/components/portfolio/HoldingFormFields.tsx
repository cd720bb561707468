import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CoinField } from '@/components/market/CoinField';
import { FormikTextField } from '@/components/ui/FormikTextField';
import { type HoldingFormValues, MAX_NOTE_LENGTH } from '@/domain/holding-form';
import { useCoin } from '@/hooks/market/useCoins';
import { BuyCurrencyField } from './BuyCurrencyField';
import { BuyDateField } from './BuyDateField';
import { CurrentPriceChip } from './CurrentPriceChip';
import { HoldingPreview } from './HoldingPreview';

const NOTE_COUNTER_MIN_LENGTH = 400;

export function HoldingFormFields(): ReactNode {
  const { t } = useTranslation('portfolio');
  const { values, errors, touched, setFieldValue } = useFormikContext<HoldingFormValues>();
  const coin = useCoin(values.coinId);
  const noteLength = values.note.trim().length;
  const noteCounter = t('form.noteCounter', { length: noteLength, max: MAX_NOTE_LENGTH });
  return (
    <>
      <CoinField
        coinId={values.coinId || null}
        error={touched.coinId ? errors.coinId : undefined}
        onChange={(coinId) => void setFieldValue('coinId', coinId)}
      />
      <FormikTextField
        name="quantity"
        label={t('form.quantity')}
        suffix={coin?.symbol}
        font="mono"
        inputMode="decimal"
      />
      <View style={styles.priceSection}>
        <View style={styles.priceRow}>
          <View style={styles.price}>
            <FormikTextField
              name="avgBuyPrice"
              label={t('form.avgBuyPrice')}
              font="mono"
              inputMode="decimal"
            />
          </View>
          <View style={styles.currency}>
            <BuyCurrencyField />
          </View>
        </View>
        <CurrentPriceChip coin={coin} />
      </View>
      <BuyDateField />
      <FormikTextField
        multiline
        scrollEnabled={false}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        hint={noteLength >= NOTE_COUNTER_MIN_LENGTH ? noteCounter : undefined}
        error={errors.note}
      />
      <HoldingPreview coin={coin} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  priceSection: { gap: theme.spacing.xxs },
  priceRow: { flexDirection: 'row', gap: theme.spacing.xs },
  price: { flex: 1 },
  currency: { minWidth: 112 },
}));
