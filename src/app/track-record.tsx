import type { ReactElement } from 'react';

import { EmptyTrackRecord } from '../components/results/EmptyTrackRecord';
import { LockedTrackRecord } from '../components/results/LockedTrackRecord';
import { TrackRecordReport } from '../components/results/TrackRecordReport';
import { BackBar } from '../components/ui/BackBar';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useTier } from '../hooks/billing/useTier';
import { useTrackRecord } from '../hooks/results/useTrackRecord';

export default function TrackRecordRoute(): ReactElement {
  const trackRecord = useTrackRecord();
  const isLocked = useTier() === 'free';
  const report = trackRecord.scoredCount > 0 ? <TrackRecordReport /> : <EmptyTrackRecord trackRecord={trackRecord} />;
  return (
    <Screen header={<BackBar />}>
      <ScreenHeader isBelowBackBar overline="Predicted against actual" title="Track record" />
      {isLocked ? <LockedTrackRecord /> : report}
    </Screen>
  );
}
