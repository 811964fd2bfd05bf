/** A text or password field bound to one string value of a react-hook-form form. */

import type { JSX } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { getNameLength } from '../../core/operation';
import { PasswordField, TextField, type TextFieldProps } from '../common';

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'counter' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  isPassword?: boolean;
  /** Shows a character counter. Longer text is not truncated: the form's schema rejects it. */
  counterLimit?: number;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  isPassword = false,
  counterLimit,
  error,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values, Output>): JSX.Element {
  const Field = isPassword ? PasswordField : TextField;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <Field
          ref={ref}
          value={value}
          error={fieldState.error?.message ?? error}
          counter={counterLimit ? `${getNameLength(value)}/${counterLimit}` : undefined}
          // Without this, the keyboard closes and reopens when Return moves to the next field.
          submitBehavior={fieldProps.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
          onBlur={onBlur}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          {...fieldProps}
        />
      )}
    />
  );
}
