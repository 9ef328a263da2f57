import type { ReactElement } from 'react';
import { type FieldPathByValue, type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>, Output>, 'control' | 'name' | 'rules'>;

/** A TextField whose text and error belong to a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output = Values>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, rules, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
