import type { ReactElement } from 'react';

import type { NumberForm } from '../../hooks/fitness/useNumberForm';
import { formatWeekRange } from '../../lib/dates/formatDate';
import type { NumberInput } from '../../lib/forms/numberForm';
import { FieldGrid } from './FieldGrid';
import { NumberField } from './NumberField';

export function WeekFields({ form, inputs }: { form: NumberForm; inputs: NumberInput[] }): ReactElement {
  return (
    <FieldGrid>
      {inputs.flatMap((input) =>
        input.weekStart === undefined
          ? []
          : [<NumberField key={input.name} form={form} input={input} label={formatWeekRange(input.weekStart)} />],
      )}
    </FieldGrid>
  );
}
