import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import { useTrackedRace } from '../../hooks/tracking/useTrackedRaces';
import type { SeasonSchedule } from '../../lib/plan/seasonSchedule';
import { Divider } from '../ui/Divider';
import { SegmentedControl } from '../ui/SegmentedControl';
import { PeakTargetCard } from './PeakTargetCard';
import { PlanCalendar } from './PlanCalendar';
import { PlanEntryList } from './PlanEntryList';
import { PlanTimeline } from './PlanTimeline';

const LAYOUT_OPTIONS = [
  { value: 'blocks', label: 'Blocks' },
  { value: 'calendar', label: 'Calendar' },
] as const;

/** The plan as a timeline and list or as a calendar, above the peak race's target. */
export function PlanSchedule({ schedule: { entries, peakRace } }: { schedule: SeasonSchedule }): ReactElement {
  const [layout, setLayout] = useState<'blocks' | 'calendar'>('blocks');
  const peakView = useTrackedRace(peakRace.id);
  return (
    <>
      <YStack paddingHorizontal="gutter" paddingTop="lg">
        <SegmentedControl label="Show the plan as" options={LAYOUT_OPTIONS} value={layout} onChange={setLayout} />
      </YStack>
      {layout === 'calendar' ? (
        <PlanCalendar entries={entries} />
      ) : (
        <>
          <PlanTimeline entries={entries} />
          <PlanEntryList entries={entries} />
        </>
      )}
      <Divider />
      {peakView?.isActive && (
        <YStack paddingHorizontal="gutter" paddingTop="lg">
          <PeakTargetCard view={peakView} />
        </YStack>
      )}
    </>
  );
}
