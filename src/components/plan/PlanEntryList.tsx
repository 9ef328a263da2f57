import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { openTarget } from '../../actions/navigation';
import { useToday } from '../../hooks/core/useToday';
import { describeScheduleEntry, isRaceDay } from '../../lib/plan/describeSchedule';
import { countBlockDays } from '../../lib/plan/planBlocks';
import type { ScheduleEntry } from '../../lib/plan/seasonSchedule';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ENTRY_APPEARANCE } from './entryAppearance';

const MARKER_WIDTH = 16;

/** One row per block and race day. A race day opens the race's target. */
export function PlanEntryList({ entries }: { entries: ScheduleEntry[] }): ReactElement {
  return (
    <YStack>
      {entries.map((entry) => (
        <PlanEntryRow key={`${entry.kind} ${entry.start}`} entry={entry} />
      ))}
    </YStack>
  );
}

function PlanEntryRow({ entry }: { entry: ScheduleEntry }): ReactElement {
  const text = describeScheduleEntry(entry, useToday());
  const { icon, color } = ENTRY_APPEARANCE[entry.kind];
  if (isRaceDay(entry)) {
    return (
      <YStack backgroundColor="inset">
        <ListRow
          {...text}
          titleVariant="heading"
          leading={<Icon name={icon} size={MARKER_WIDTH} />}
          actionIcon="chevron-right"
          accessibilityLabel={`Race-day target for ${text.title}, ${text.caption}`}
          onPress={() => openTarget(entry.race.id)}
        />
      </YStack>
    );
  }

  const dayCount = countBlockDays(entry);
  const marker = (
    <XStack width={MARKER_WIDTH} alignSelf="stretch" justifyContent="center">
      <YStack width={6} borderRadius="full" backgroundColor={color} />
    </XStack>
  );
  const length = <Figure value={String(dayCount)} unit={dayCount === 1 ? 'day' : 'days'} variant="subtitle" />;
  return <ListRow {...text} titleVariant="heading" leading={marker} trailing={length} />;
}
