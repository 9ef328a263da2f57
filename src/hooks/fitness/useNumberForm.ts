import { type Control, useForm, useWatch } from 'react-hook-form';

import {
  type FormTexts,
  getInitialTexts,
  hasUnsavedText,
  type NumberEdit,
  type NumberFormDefinition,
  readNumberForm,
} from '../../lib/forms/numberForm';

export interface NumberForm {
  control: Control<FormTexts>;
  texts: FormTexts;
  /** The fields that are valid as typed so far. */
  edits: NumberEdit[];
  isValid: boolean;
  hasUnsavedText: boolean;
  setText: (name: string, text: string) => void;
  /** Calls `onValid`, or else shows each error beside its field and focuses the first. */
  submit: (onValid: (edits: NumberEdit[]) => void) => void;
}

export function useNumberForm(definition: NumberFormDefinition): NumberForm {
  const { control, handleSubmit, setValue, clearErrors } = useForm<FormTexts>({
    defaultValues: getInitialTexts(definition.inputs),
    resolver: (values) => {
      const errors = Object.entries(readNumberForm(definition, values).errorByName);
      if (errors.length === 0) return { values, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(errors.map(([name, message]) => [name, { type: 'validate', message }])),
      };
    },
  });
  const texts = useWatch({ control, compute: (values: FormTexts) => values });
  const { edits, errorByName } = readNumberForm(definition, texts);

  return {
    control,
    texts,
    edits,
    isValid: Object.keys(errorByName).length === 0,
    hasUnsavedText: hasUnsavedText(definition.inputs, texts),
    setText: (name, text) => {
      setValue(name, text);
      clearErrors();
    },
    submit: (onValid) => void handleSubmit((values) => onValid(readNumberForm(definition, values).edits))(),
  };
}
