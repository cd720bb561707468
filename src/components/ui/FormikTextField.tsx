import { useField } from 'formik';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** A text field bound to the Formik value `name`. Its error shows after a blur or a submit. */
export function FormikTextField({ name, ...props }: TextFieldProps & { name: string }): ReactNode {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      {...props}
    />
  );
}
