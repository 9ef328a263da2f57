import { type ReactElement, useState } from 'react';
import { XStack } from 'tamagui';

import { useToday } from '../../hooks/core/useToday';
import { addCalendarMonths } from '../../lib/dates/calendarDate';
import { type DateSelection, describeSelection, extendSelection } from '../../lib/search/dateSelection';
import type { SearchFilters } from '../../lib/search/searchFilters';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { type DayMark, MonthCalendar } from '../ui/MonthCalendar';
import { SheetContent } from '../ui/SheetContent';

const PRESET_MONTH_COUNTS = [3, 6, 18];

function getSelectionMark({ start, end = start }: DateSelection, date: string): DayMark | undefined {
  if (date < start || date > end) return undefined;
  if (date === start || date === end)
    return { background: 'primary', foreground: 'on-primary', description: 'selected' };
  return { background: 'accent-tint', foreground: 'accent', description: 'selected' };
}

interface DateWindowFormProps {
  dateWindow: SearchFilters['dateWindow'];
  onApply: (dateWindow: SearchFilters['dateWindow']) => void;
}

export function DateWindowForm({ dateWindow, onApply }: DateWindowFormProps): ReactElement {
  const today = useToday();
  const [selection, setSelection] = useState<DateSelection | undefined>(dateWindow);

  const applySelection = (): void =>
    onApply(selection && { start: selection.start, end: selection.end ?? selection.start });
  const footer = (
    <>
      <Button label="Reset" variant="soft" flex={1} onPress={() => onApply(undefined)} />
      <Button label="Apply dates" flex={2} onPress={applySelection} />
    </>
  );
  return (
    <SheetContent title="Dates" description={describeSelection(selection, today)} footer={footer}>
      <XStack role="radiogroup" aria-label="Quick choices" flexWrap="wrap" columnGap="sm" marginVertical={-space.sm}>
        {PRESET_MONTH_COUNTS.map((monthCount) => {
          const end = addCalendarMonths(today, monthCount);
          return (
            <Chip
              key={monthCount}
              role="radio"
              label={`${monthCount} months`}
              isSelected={selection?.start === today && selection.end === end}
              onPress={() => setSelection({ start: today, end })}
            />
          );
        })}
      </XStack>
      <MonthCalendar
        initialDate={dateWindow?.start ?? today}
        minDate={today}
        getDayMark={(date) => selection && getSelectionMark(selection, date)}
        onSelectDate={(date) => setSelection((previous) => extendSelection(previous, date))}
      />
    </SheetContent>
  );
}
