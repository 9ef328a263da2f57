import type { ReactElement } from 'react';

import { EmptyTrackRecord } from '../components/results/EmptyTrackRecord';
import { TrackRecordReport } from '../components/results/TrackRecordReport';
import { BackBar } from '../components/ui/BackBar';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useTrackRecord } from '../hooks/useTrackRecord';

export default function TrackRecordRoute(): ReactElement {
  const trackRecord = useTrackRecord();
  return (
    <Screen header={<BackBar />}>
      <ScreenHeader isBelowBackBar overline="Predicted against actual" title="Track record" />
      {trackRecord.scoredCount > 0 ? <TrackRecordReport /> : <EmptyTrackRecord trackRecord={trackRecord} />}
    </Screen>
  );
}
