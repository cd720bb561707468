import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'isInvalid' | 'trailing'> {
  /** A unit or short remark at the trailing edge. */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const trailing = suffix !== undefined && (
    <Text size="xs" color="textMuted" align="right">
      {suffix}
    </Text>
  );
  return (
    <Field label={label} error={error} hint={hint}>
      <Input label={label} isInvalid={error !== undefined} trailing={trailing} {...inputProps} />
    </Field>
  );
}
