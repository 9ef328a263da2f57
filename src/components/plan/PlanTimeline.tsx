import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { useToday } from '../../hooks/core/useToday';
import { formatShortDate } from '../../lib/dates/formatDate';
import { isRaceDay, SCHEDULE_ENTRY_LABELS } from '../../lib/plan/describeSchedule';
import { countBlockDays } from '../../lib/plan/planBlocks';
import type { ScheduleEntry } from '../../lib/plan/seasonSchedule';
import { formatCount } from '../../lib/units/decimal';
import { Text } from '../ui/Text';
import { ENTRY_APPEARANCE } from './entryAppearance';

const BLOCK_HEIGHT = 14;
const RACE_DAY_HEIGHT = 26;
const MIN_ENTRY_WIDTH = 4;

function summarizeEntry(entry: ScheduleEntry): string {
  const label = SCHEDULE_ENTRY_LABELS[entry.kind];
  return isRaceDay(entry) ? label : `${label} ${formatCount(countBlockDays(entry), 'day')}`;
}

/** The plan to scale, with a taller mark on each race day. */
export function PlanTimeline({ entries }: { entries: ScheduleEntry[] }): ReactElement {
  const today = useToday();
  const endDate = entries.at(-1)?.end ?? today;
  return (
    <YStack paddingHorizontal="gutter" paddingVertical="md" gap="xxs">
      <XStack
        accessible
        role="img"
        aria-label={`Timeline: ${entries.map(summarizeEntry).join(', ')}`}
        height={RACE_DAY_HEIGHT}
        alignItems="center"
        gap="xxs"
      >
        {entries.map((entry) => (
          <YStack
            key={`${entry.kind} ${entry.start}`}
            flex={isRaceDay(entry) ? undefined : countBlockDays(entry)}
            minWidth={MIN_ENTRY_WIDTH}
            height={isRaceDay(entry) ? RACE_DAY_HEIGHT : BLOCK_HEIGHT}
            borderRadius="xs"
            backgroundColor={ENTRY_APPEARANCE[entry.kind].color}
          />
        ))}
      </XStack>
      <XStack aria-hidden justifyContent="space-between">
        <Text variant="small" color="text-secondary">
          Today
        </Text>
        <Text variant="small" color="text-secondary">
          {formatShortDate(endDate, today)}
        </Text>
      </XStack>
    </YStack>
  );
}
