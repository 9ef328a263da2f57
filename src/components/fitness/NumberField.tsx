import type { ReactElement } from 'react';

import type { NumberForm } from '../../hooks/fitness/useNumberForm';
import type { InputField } from '../../lib/forms/InputField';
import { FormTextField } from '../ui/FormTextField';

interface NumberFieldProps {
  form: NumberForm;
  input: { name: string; field: InputField; storedValue?: number };
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  placeholder?: string;
}

export function NumberField({ form, input, ...textProps }: NumberFieldProps): ReactElement {
  const { name, field, storedValue } = input;
  return (
    <FormTextField
      control={form.control}
      name={name}
      // Typing in one field can settle the error of another, such as that of an empty form.
      rules={{ deps: Object.keys(form.texts) }}
      unit={field.unit || undefined}
      keyboardType={field.keyboardType}
      mask={field.mask}
      selectTextOnFocus={storedValue !== undefined}
      isNumeral
      {...textProps}
    />
  );
}
