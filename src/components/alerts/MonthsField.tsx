import type { ReactElement } from 'react';

import { MONTHS } from '../../lib/alerts/alertDraft';
import { formatMonth } from '../../lib/alerts/describeAlert';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';

interface MonthsFieldProps {
  /** From 1 to 12. Empty matches any month. */
  value: number[];
  onChange: (months: number[]) => void;
}

export function MonthsField({ value, onChange }: MonthsFieldProps): ReactElement {
  function toggleMonth(month: number): void {
    onChange(value.includes(month) ? value.filter((other) => other !== month) : [...value, month]);
  }

  return (
    <ChipGroup title="When do you want to race?" label="Months" role="group">
      <Chip role="checkbox" label="Any month" isSelected={value.length === 0} onPress={() => onChange([])} />
      {MONTHS.map((month) => (
        <Chip
          key={month}
          role="checkbox"
          label={formatMonth(month)}
          isSelected={value.includes(month)}
          onPress={() => toggleMonth(month)}
        />
      ))}
    </ChipGroup>
  );
}
