import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useField } from 'formik';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet, SheetTitle } from '@/components/ui/Sheet';
import { MIN_BUY_DATE } from '@/domain/holding-form';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { formatCalendarDate, parseCalendarDate, toCalendarDate } from '@/utils/calendar-date';

/** Android's date picker is a system dialog. That of iOS is a view, which a sheet presents. */
export function BuyDateField(): ReactNode {
  const { t } = useTranslation('portfolio');
  const { theme, rt } = useUnistyles();
  const [{ value }, { error }, { setValue }] = useField<string>('buyDate');
  const sheet = useDisclosure();

  const pickerProps = {
    value: parseCalendarDate(value),
    minimumDate: parseCalendarDate(MIN_BUY_DATE),
    maximumDate: new Date(),
    onValueChange: (_event: unknown, date: Date) => void setValue(toCalendarDate(date)),
  };
  const openPicker =
    Platform.OS === 'android' ? () => DateTimePickerAndroid.open(pickerProps) : sheet.open;

  return (
    <>
      <SelectField
        label={t('form.buyDate')}
        valueText={formatCalendarDate(value)}
        icon={Calendar}
        error={error}
        onPress={openPicker}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close}>
        <SheetTitle title={t('form.buyDate')} />
        <DateTimePicker
          display="inline"
          themeVariant={rt.themeName}
          accentColor={theme.colors.accent}
          style={{ alignSelf: 'center' }}
          {...pickerProps}
        />
        <Button label={t('form.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
