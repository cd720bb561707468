import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  onPress: () => void;
  isPlaceholder?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A field whose value is chosen elsewhere, in a sheet or a picker that `onPress` opens. */
export function SelectField({
  valueText,
  onPress,
  isPlaceholder = false,
  icon = ChevronDown,
  leading,
  trailing,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('fieldValue', { label: fieldProps.label, value: valueText })}
        onPress={() => onPress()}
      >
        <InputFrame isInvalid={fieldProps.error !== undefined}>
          {leading}
          <Text
            size="md"
            font="medium"
            color={isPlaceholder ? 'textMuted' : 'text'}
            numberOfLines={1}
            style={styles.value}
          >
            {valueText}
          </Text>
          {trailing}
          <Icon icon={icon} size={18} color="textMuted" />
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
