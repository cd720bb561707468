import type { BigSource } from 'big.js';
import { useField } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '@/components/ui/Chip';
import { FormikTextField } from '@/components/ui/FormikTextField';
import { Row } from '@/components/ui/Row';
import type { TextFieldProps } from '@/components/ui/TextField';
import { formatDecimalInput } from '@/utils/decimal-input';
import { playSelectionHaptic } from '@/utils/haptics';

const MAX_INPUT_LENGTH = 50;

interface PresetFieldProps extends TextFieldProps {
  name: 'threshold' | 'windowHours';
  presets: { label: string; value: BigSource }[];
}

/** A number field with chips that fill it in. */
export function PresetField({ presets, ...fieldProps }: PresetFieldProps): ReactNode {
  const [{ value: text }, , { setValue }] = useField<string>(fieldProps.name);

  const selectPreset = (value: BigSource): void => {
    playSelectionHaptic();
    void setValue(formatDecimalInput(value));
  };

  return (
    <View style={styles.field}>
      <FormikTextField
        font="mono"
        inputMode="decimal"
        maxLength={MAX_INPUT_LENGTH}
        {...fieldProps}
      />
      <Row wraps>
        {presets.map(({ label, value }) => (
          <Chip
            key={label}
            label={label}
            isSelected={text === formatDecimalInput(value)}
            onPress={() => selectPreset(value)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.spacing.xxs },
}));
