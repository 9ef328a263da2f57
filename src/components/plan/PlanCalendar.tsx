import { type ReactElement, useState } from 'react';
import { XStack, YStack } from 'tamagui';

import { useToday } from '../../hooks/core/useToday';
import { useActiveRaces } from '../../hooks/tracking/useTrackedRaces';
import { toCalendarMonth } from '../../lib/dates/calendarDate';
import { isRaceDay, SCHEDULE_ENTRY_LABELS } from '../../lib/plan/describeSchedule';
import { findBlockOnDate } from '../../lib/plan/planBlocks';
import type { ScheduleEntry } from '../../lib/plan/seasonSchedule';
import { isUpcoming } from '../../lib/tracking/trackedRaceView';
import { toneColors } from '../../theme/palettes';
import { type DayMark, MonthCalendar } from '../ui/MonthCalendar';
import { Text } from '../ui/Text';
import { PlanEntryList } from './PlanEntryList';
import { ENTRY_APPEARANCE } from './entryAppearance';

const KEY_RACE_MARK: DayMark = { background: 'text', foreground: 'background', description: 'Peak or focus race' };
const OTHER_RACE_MARK: DayMark = { background: 'accent', foreground: 'background', description: 'Other race' };

function buildBlockMark(kind: ScheduleEntry['kind']): DayMark {
  return { ...toneColors[ENTRY_APPEARANCE[kind].tone], description: SCHEDULE_ENTRY_LABELS[kind] };
}

const LEGEND_MARKS = [...(['build', 'taper', 'recovery'] as const).map(buildBlockMark), KEY_RACE_MARK, OTHER_RACE_MARK];

export function PlanCalendar({ entries }: { entries: ScheduleEntry[] }): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(toCalendarMonth(today));
  const upcomingViews = useActiveRaces().filter(isUpcoming);
  const monthEntries = entries.filter(
    ({ start, end }) => toCalendarMonth(start) <= month && month <= toCalendarMonth(end),
  );

  function getDayMark(date: string): DayMark | undefined {
    const entry = findBlockOnDate(entries, date);
    if (entry && isRaceDay(entry)) {
      return { ...KEY_RACE_MARK, description: `${SCHEDULE_ENTRY_LABELS[entry.kind]}, ${entry.race.name}` };
    }
    const otherRace = upcomingViews.find(({ race }) => race.date === date)?.race;
    if (otherRace) return { ...OTHER_RACE_MARK, description: otherRace.name };
    return entry && buildBlockMark(entry.kind);
  }

  return (
    <>
      <YStack paddingHorizontal="gutter" paddingBottom="lg" gap="md">
        <MonthCalendar
          initialDate={today}
          getDayMark={getDayMark}
          onMonthChange={({ dateString }) => setMonth(toCalendarMonth(dateString))}
        />
        <XStack columnGap="lg" rowGap="xs" flexWrap="wrap">
          {LEGEND_MARKS.map((mark) => (
            <LegendItem key={mark.description} mark={mark} />
          ))}
        </XStack>
      </YStack>
      <PlanEntryList entries={monthEntries} />
    </>
  );
}

function LegendItem({ mark: { background, foreground, description } }: { mark: DayMark }): ReactElement {
  return (
    <XStack alignItems="center" gap="xs">
      <YStack
        width={14}
        height={14}
        borderRadius="xs"
        borderWidth={1}
        borderColor={foreground}
        backgroundColor={background}
      />
      <Text variant="caption" color="text-secondary">
        {description}
      </Text>
    </XStack>
  );
}
