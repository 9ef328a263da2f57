import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import { ResultSheet } from '../../components/results/ResultSheet';
import { CompletedRaceList } from '../../components/tracking/CompletedRaceList';
import { UpcomingRaceList } from '../../components/tracking/UpcomingRaceList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { TrackedRaceView } from '../../lib/tracking/trackedRaceView';

const SEGMENTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'completed', label: 'Completed' },
] as const;

export default function RacesRoute(): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('upcoming');
  const [resultView, setResultView] = useState<TrackedRaceView>();
  return (
    <Screen isTab isScrollable={false} header={<ScreenHeader overline="Races" title="Your season" />}>
      <YStack paddingHorizontal="gutter" paddingVertical="md">
        <SegmentedControl label="Races" options={SEGMENTS} value={segment} onChange={setSegment} />
      </YStack>
      {segment === 'upcoming' ? (
        <UpcomingRaceList onLogResult={setResultView} />
      ) : (
        <CompletedRaceList onEditResult={setResultView} onShowUpcoming={() => setSegment('upcoming')} />
      )}
      <ResultSheet view={resultView} onClose={() => setResultView(undefined)} onSaved={() => setSegment('completed')} />
    </Screen>
  );
}
