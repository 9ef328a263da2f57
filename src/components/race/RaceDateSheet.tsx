import { type ReactElement, useState } from 'react';

import { runTrackingAction } from '../../actions/runTrackingAction';
import { useToday } from '../../hooks/core/useToday';
import { formatRaceDate, formatWeekdayDate } from '../../lib/dates/formatDate';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';
import { setRaceDate } from '../../store/trackingActions';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { type DayMark, MonthCalendar } from '../ui/MonthCalendar';
import { SheetContent } from '../ui/SheetContent';

const TITLE = 'Correct the date';
const SELECTED_MARK: DayMark = { background: 'primary', foreground: 'on-primary', description: 'selected' };
const LISTED_MARK: DayMark = { background: 'accent-tint', foreground: 'accent', description: 'listed date' };

interface RaceDateSheetProps {
  view: TrackedRaceView;
  isOpen: boolean;
  onClose: () => void;
}

export function RaceDateSheet({ view, isOpen, onClose }: RaceDateSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} label={TITLE}>
      <RaceDateForm view={view} onClose={onClose} />
    </BottomSheet>
  );
}

function RaceDateForm({ view, onClose }: Omit<RaceDateSheetProps, 'isOpen'>): ReactElement {
  const { race, catalogRace, trackedRace, result } = view;
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(race.date);

  function saveDate(date: string | undefined): void {
    onClose();
    const message = `Race date set to ${formatWeekdayDate(date ?? catalogRace.date, today)}`;
    runTrackingAction(() => setRaceDate(race.id, date), message);
  }

  function getDayMark(date: string): DayMark | undefined {
    if (date === selectedDate) return SELECTED_MARK;
    return date === catalogRace.date ? LISTED_MARK : undefined;
  }

  return (
    <SheetContent
      title={TITLE}
      description={`We list ${formatRaceDate(catalogRace, today)}. Your countdown, fit and plan follow the date you pick.`}
      footer={
        <Button
          label={`Save ${formatWeekdayDate(selectedDate, today)}`}
          flex={1}
          onPress={() => saveDate(selectedDate)}
        />
      }
    >
      <MonthCalendar
        initialDate={race.date}
        maxDate={result ? today : undefined}
        getDayMark={getDayMark}
        onSelectDate={setSelectedDate}
      />
      {trackedRace.dateOverride !== undefined && (
        <Button label="Go back to the listed date" variant="ghost" onPress={() => saveDate(undefined)} />
      )}
    </SheetContent>
  );
}
