import type { ComponentProps, ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextFieldRow } from './TextFieldRow';

type FormTextFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof TextFieldRow>,
  'value' | 'error'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns the error message for `text`, or undefined if it is valid. */
  validateText?: (text: string, values: Values) => string | undefined;
};

/** A `TextFieldRow` bound to one field of a form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validateText,
  ...rowProps
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });
  return (
    <TextFieldRow
      {...rowProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
